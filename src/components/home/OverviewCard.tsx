import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, typography } from '../../config/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePeopleOverview } from '../../hooks/usePeopleOverview';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { formatInteger } from '../../utils/formatCount';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { AddPersonSheet } from '../people/AddPersonSheet';
import { PressableSurface } from '../PressableSurface';
import { RetryNotice } from '../RetryNotice';
import { Skeleton } from '../Skeleton';

export function OverviewCard({ onRetry }: { onRetry(): void }) {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const addSheet = useDisclosure();
  const { personCount, faceCount, todayOperationCount, newestPeople, isFetching, error } =
    usePeopleOverview();

  return (
    <Card style={styles.card}>
      <View style={styles.counts}>
        <CountColumn label="People" count={personCount} isLoading={isFetching} />
        <CountColumn label="Faces" count={faceCount} isLoading={isFetching} />
        <CountColumn label="Today" count={todayOperationCount} isLoading={isFetching} />
      </View>
      <View style={[styles.peopleRow, newestPeople.length > 0 && styles.singleLine]}>
        <IconButton icon="plus" label="Add person" onPress={addSheet.open} isDisabled={!isOnline} />
        {newestPeople.map(({ id, name, thumbnailImageId }) => (
          <PressableSurface
            key={id}
            hasPhoto
            label={name}
            onPress={() => navigation.navigate('PersonDetail', { personId: id })}
            style={styles.avatar}
          >
            <Avatar name={name} imageRef={thumbnailImageId} />
          </PressableSurface>
        ))}
        {personCount === 0 && newestPeople.length === 0 && (
          <AppText variant="detail" tone="secondary" style={styles.hint}>
            Enrol your first person
          </AppText>
        )}
      </View>
      {isOnline && <RetryNotice error={error} onRetry={onRetry} />}
      <AddPersonSheet isOpen={addSheet.isOpen} onClose={addSheet.close} />
    </Card>
  );
}

interface CountFigureProps {
  label: string;
  count: number | undefined;
  isLoading: boolean;
}

function CountColumn({ label, count, isLoading }: CountFigureProps) {
  const text = count === undefined ? '–' : formatInteger(count);
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`} style={styles.count}>
      {count === undefined && isLoading ? (
        <Skeleton width={56} height={typography.display.lineHeight} />
      ) : (
        <AppText variant="display" isTabular>
          {text}
        </AppText>
      )}
      <AppText variant="caption" tone="secondary" style={styles.countLabel}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  count: { flexGrow: 1 },
  countLabel: { minWidth: 80 },
  peopleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Avatars that do not fit wrap to a second line, which is clipped.
  singleLine: { height: sizes.avatar, flexWrap: 'wrap', overflow: 'hidden' },
  avatar: { borderRadius: radii.pill },
  hint: { flex: 1, marginLeft: spacing.xs },
});
