import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import type { PhotoSource } from '../../hooks/usePhotoSources';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { PressableSurface } from '../PressableSurface';

interface PhotoSourceSheetProps {
  sources: PhotoSource[];
  isOpen: boolean;
  onClose(): void;
}

export function PhotoSourceSheet({ sources, isOpen, onClose }: PhotoSourceSheetProps) {
  const { closeAndDeferAction, runDeferredAction } = useDeferredAction(onClose);
  return (
    <BottomSheet title="Add a photo" isOpen={isOpen} onClose={onClose} onClosed={runDeferredAction}>
      <View style={styles.sources}>
        {sources.map(({ icon, label, onSelect }) => (
          <PressableSurface
            key={label}
            label={label}
            onPress={() => closeAndDeferAction(onSelect)}
            style={styles.source}
          >
            <Icon name={icon} size={26} />
            <AppText variant="bodyStrong" isCentered style={styles.label}>
              {label}
            </AppText>
          </PressableSurface>
        ))}
      </View>
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  source: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  label: { minWidth: 140 },
});
