import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import type { PersonSummary } from '../../types/api';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';

/** The content of an image slot that holds an enrolled person in place of a photo. */
export function EnrolledPersonPreview({ person }: { person: PersonSummary }) {
  return (
    <View style={styles.preview}>
      <Avatar name={person.name} imageRef={person.thumbnailImageId} size={2 * sizes.avatar} />
      <AppText variant="bodyStrong" isCentered numberOfLines={2} style={styles.name}>
        {person.name}
      </AppText>
      <AppText variant="caption" tone="secondary">
        Enrolled
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'stretch',
    alignItems: 'center',
    padding: spacing.md,
    paddingTop: sizes.touchTarget,
  },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
});
