import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii } from '../../config/theme';
import { toPercentagePosition } from '../../services/overlays/boxGeometry';
import { LABEL_METRICS } from '../../services/overlays/labelLayout';
import { CONTRAST_STROKE_COLOR } from '../../services/overlays/strokes';
import type { PositionedLabel } from '../../services/overlays/types';
import type { ImageSize } from '../../types/api';
import { AppText } from '../AppText';
import { InverseContext } from '../InverseContext';

/** The list below the photo repeats each label at the user's text size. */
const textProps = { variant: 'micro', numberOfLines: 1, allowFontScaling: false } as const;

export function FaceLabel({ label, frameSize }: { label: PositionedLabel; frameSize: ImageSize }) {
  const { box, ordinal, name, confidence, isInverse } = label;
  return (
    <View style={[styles.slot, toPercentagePosition(box, frameSize)]}>
      <View style={[styles.pill, !name && styles.disc, isInverse && styles.inverse]}>
        <InverseContext value={isInverse}>
          {ordinal !== undefined && (
            <AppText {...textProps} tone={name ? 'tertiary' : 'primary'} style={styles.number}>
              {ordinal}
            </AppText>
          )}
          {name !== undefined && (
            <AppText {...textProps} style={styles.name}>
              {name}
            </AppText>
          )}
          {confidence !== undefined && (
            <AppText {...textProps} style={styles.number}>
              {confidence}
            </AppText>
          )}
        </InverseContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', alignItems: 'center' },
  pill: {
    height: '100%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: LABEL_METRICS.gap,
    paddingHorizontal: LABEL_METRICS.padding - 1,
    borderWidth: 1,
    borderColor: CONTRAST_STROKE_COLOR,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
  disc: { width: '100%' },
  inverse: { backgroundColor: colors.primary },
  name: { flexShrink: 1, fontFamily: fonts.semiBold },
  number: { flexShrink: 0, fontFamily: fonts.semiBold },
});
