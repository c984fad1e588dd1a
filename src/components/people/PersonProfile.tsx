import { StyleSheet, View } from 'react-native';
import { MAX_FACES_PER_PERSON } from '../../config/limits';
import { radii, sizes, spacing } from '../../config/theme';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { Person } from '../../types/api';
import { formatDate } from '../../utils/formatDates';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { ServerButton } from '../ServerButton';
import { Skeleton } from '../Skeleton';

const AVATAR_SIZE = 96;
const MAX_DISPLAY_NAME_LENGTH = 30;

export function PersonProfile({ person }: { person: Person }) {
  const navigation = useStackNavigation();
  const { id, name, thumbnailImageId, faceCount, createdAt } = person;

  return (
    <View style={styles.profile}>
      <Avatar name={name} imageRef={thumbnailImageId} size={AVATAR_SIZE} />
      <AppText
        role="heading"
        variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
        isCentered
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText variant="detail" tone="secondary" isCentered>
        {faceCount} of {MAX_FACES_PER_PERSON} photos · added {formatDate(createdAt)}
      </AppText>
      {faceCount > 0 && (
        <ServerButton
          isCompact
          variant="secondary"
          icon="arrow-left-right"
          label="Verify this person"
          onPress={() => navigation.navigate('Verify', { person: { id, name, thumbnailImageId } })}
          style={styles.shortcut}
        />
      )}
    </View>
  );
}

export function PersonProfileSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.profile}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radii.pill} />
      <Skeleton width={160} height={34} />
      <Skeleton width={220} height={20} />
      <View style={styles.shortcut}>
        <Skeleton width={176} height={sizes.touchTarget} borderRadius={radii.pill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  name: { alignSelf: 'stretch' },
  shortcut: { maxWidth: '100%', marginTop: spacing.xs },
});
