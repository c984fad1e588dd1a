import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, typography } from '../../config/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePeopleOverview } from '../../hooks/usePeopleOverview';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { formatInteger } from '../../utils/formatCount';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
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
  const addProps = { icon: 'plus', onPress: addSheet.open, isDisabled: !isOnline } as const;

  return (
    <Card style={styles.card}>
      <View style={styles.counts}>
        <CountColumn label="People" count={personCount} isLoading={isFetching} />
        <CountColumn label="Faces" count={faceCount} isLoading={isFetching} />
        <CountColumn label="Today" count={todayOperationCount} isLoading={isFetching} />
      </View>
      <View style={[styles.peopleRow, newestPeople.length > 0 && styles.singleLine]}>
        {personCount === 0 && newestPeople.length === 0 ? (
          <Button
            {...addProps}
            isCompact
            variant="secondary"
            label="Enrol your first person"
            style={styles.firstPerson}
          />
        ) : (
          <IconButton {...addProps} label="Add person" />
        )}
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
        {personCount === undefined && isFetching && newestPeople.length === 0 && (
          <AvatarSkeletons />
        )}
      </View>
      {isOnline && <RetryNotice error={error} onRetry={onRetry} />}
      <AddPersonSheet isOpen={addSheet.isOpen} onClose={addSheet.close} />
    </Card>
  );
}

function AvatarSkeletons() {
  return [0, 1, 2].map(index => (
    <Skeleton key={index} width={sizes.avatar} height={sizes.avatar} borderRadius={radii.pill} />
  ));
}

interface CountColumnProps {
  label: string;
  count: number | undefined;
  isLoading: boolean;
}

function CountColumn({ label, count, isLoading }: CountColumnProps) {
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
  firstPerson: { flex: 1 },
});
