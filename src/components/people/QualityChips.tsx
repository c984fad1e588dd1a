import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Schemas } from '../../types/api';
import { AppText } from '../AppText';
import { STATUS_CHIP_HEIGHT, StatusChip } from '../photos/StatusChip';
import { Skeleton } from '../Skeleton';

type QualityWarning = Schemas['QualityWarning'];

const WARNING_TEXTS: Record<QualityWarning, { label: string; advice: string }> = {
  blurred: { label: 'Blurry', advice: 'Hold the phone still.' },
  underexposed: { label: 'Too dark', advice: 'Move to brighter light.' },
  overexposed: { label: 'Too bright', advice: 'Move out of harsh light.' },
  turned: { label: 'Head turned', advice: 'Ask them to face the camera.' },
};

const CRITERIA: { passLabel: string; failures: QualityWarning[] }[] = [
  { passLabel: 'Sharp', failures: ['blurred'] },
  { passLabel: 'Well lit', failures: ['underexposed', 'overexposed'] },
  { passLabel: 'Facing forward', failures: ['turned'] },
];

export function QualityChips({ warnings }: { warnings: QualityWarning[] }) {
  const advice = warnings.map(warning => WARNING_TEXTS[warning].advice).join(' ');
  useAnnouncement(`One face found. ${advice}`);

  return (
    <>
      <View style={styles.row}>
        {CRITERIA.map(({ passLabel, failures }) => {
          const failure = failures.find(warning => warnings.includes(warning));
          return (
            <StatusChip
              key={passLabel}
              isWarning={failure !== undefined}
              label={failure ? WARNING_TEXTS[failure].label : passLabel}
            />
          );
        })}
      </View>
      {warnings.length > 0 && (
        <AppText variant="caption" tone="secondary">
          You can save this photo, but a better one matches more reliably. {advice}
        </AppText>
      )}
    </>
  );
}

export function QualityChipsSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Looking for a face" style={styles.row}>
      {CRITERIA.map(({ passLabel }) => (
        <Skeleton
          key={passLabel}
          width={88}
          height={STATUS_CHIP_HEIGHT}
          borderRadius={radii.pill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
