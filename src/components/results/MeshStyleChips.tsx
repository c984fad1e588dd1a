import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MeshStyle } from '../../services/overlays/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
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
  onRetry(): void;
}

export function MeshStyleChips({
  value,
  onChange,
  isMeshUnavailable,
  onRetry,
}: MeshStyleChipsProps) {
  const isOnline = useIsOnline();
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
        <View style={styles.row}>
          <AppText variant="caption" tone="secondary" isCentered>
            {isOnline ? 'Couldn’t load the mesh' : 'Mesh not available offline'}
          </AppText>
          {isOnline && <Button variant="link" icon="rotate-cw" label="Retry" onPress={onRetry} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
