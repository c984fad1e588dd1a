import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';

export function SettingsRow({
  icon,
  ...rowProps
}: ComponentProps<typeof ListRow> & { icon: IconName }) {
  return (
    <ListRow
      {...rowProps}
      leading={
        <View style={styles.icon}>
          <Icon name={icon} tone={rowProps.isDisabled ? 'tertiary' : 'primary'} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingHorizontal: spacing.xs } });
