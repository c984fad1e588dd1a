import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { MeshStyle } from '../../services/overlays/types';
import { AppText } from '../AppText';
import { FilterChip } from '../FilterChip';

const OPTIONS: { meshStyle: MeshStyle; label: string }[] = [
  { meshStyle: 'photo', label: 'Photo' },
  { meshStyle: 'mesh', label: 'Mesh' },
  { meshStyle: 'wireframe', label: 'Wireframe' },
];

interface MeshStyleChipsProps {
  value: MeshStyle;
  onChange(meshStyle: MeshStyle): void;
  isMeshUnavailable: boolean;
}

export function MeshStyleChips({ value, onChange, isMeshUnavailable }: MeshStyleChipsProps) {
  return (
    <>
      <View role="radiogroup" aria-label="Overlay" style={styles.row}>
        {OPTIONS.map(({ meshStyle, label }) => (
          <FilterChip
            key={meshStyle}
            label={label}
            isSelected={meshStyle === value}
            onPress={() => onChange(meshStyle)}
          />
        ))}
      </View>
      {isMeshUnavailable && value !== 'photo' && (
        <AppText variant="caption" tone="secondary" isCentered>
          Mesh not available offline
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
