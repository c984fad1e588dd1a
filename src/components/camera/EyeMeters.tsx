import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../config/theme';
import { useAccount } from '../../hooks/useAccount';
import type { CameraFacing } from '../../platform/types';
import type { EyeRatios } from '../../services/tracking/winkRule';
import { formatEar, getEyeStateLabel } from '../../services/results/formatMetrics';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

/** The eye aspect ratio of a wide-open eye. */
const FULL_SCALE_EAR = 0.4;

/** The meters stay small under large text, so that the face and the prompt both fit. */
const captionProps = { variant: 'caption', maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;

/** Each meter is on the side where the preview shows that eye. */
export function EyeMeters({ ratios, facing }: { ratios: EyeRatios | null; facing: CameraFacing }) {
  return (
    <View style={[styles.row, facing === 'back' && styles.reversed]}>
      <EyeMeter label="Left eye" ear={ratios?.earLeft} />
      <EyeMeter label="Right eye" ear={ratios?.earRight} />
    </View>
  );
}

function EyeMeter({ label, ear }: { label: string; ear?: number }) {
  const { thresholds } = useAccount();
  const hasValue = ear !== undefined;
  return (
    <Card accessible role="meter" style={styles.meter}>
      <AppText {...captionProps} tone="secondary">
        {label}
      </AppText>
      <View style={styles.reading}>
        <AppText
          variant="display"
          tone={hasValue ? 'primary' : 'tertiary'}
          isTabular
          allowFontScaling={false}
        >
          {hasValue ? formatEar(ear, thresholds) : '–'}
        </AppText>
        {hasValue && <AppText {...captionProps}>{getEyeStateLabel(ear, thresholds)}</AppText>}
      </View>
      <ProgressBar fraction={Math.min(1, (ear ?? 0) / FULL_SCALE_EAR)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  reversed: { flexDirection: 'row-reverse' },
  meter: { flex: 1, gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: spacing.md },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
