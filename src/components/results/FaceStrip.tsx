import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import type { FaceSection } from '../../services/results/types';
import { PressableSurface } from '../PressableSurface';
import { FaceThumbnail } from './FaceThumbnail';

const CROP_SIZE = 52;

interface FaceStripProps {
  sections: FaceSection[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function FaceStrip({ sections, selectedIndex, onSelect }: FaceStripProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {sections.map(({ header }, index) => (
        <PressableSurface
          key={index}
          hasPhoto
          role="radio"
          aria-checked={index === selectedIndex}
          label={header.title}
          onPress={() => onSelect(index)}
          style={[styles.option, index === selectedIndex && styles.selected]}
        >
          <FaceThumbnail
            photo={header.thumbnail}
            ordinal={index + 1}
            size={CROP_SIZE}
            borderRadius={radii.image}
          />
        </PressableSurface>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  option: { padding: 2, borderWidth: 2, borderRadius: radii.row, borderColor: colors.transparent },
  selected: { borderColor: colors.primary },
});
