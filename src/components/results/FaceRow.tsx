import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { FaceBlock } from '../../services/results/types';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableSurface } from '../PressableSurface';
import { FaceThumbnail } from './FaceThumbnail';

/** One face of a result. It opens the person when the face belongs to one. */
export function FaceRow({
  thumbnail,
  ordinal,
  title,
  subtitle,
  confidence,
  personId,
  isAlternative,
}: FaceBlock) {
  const navigation = useStackNavigation();
  const label = [title, confidence && `${confidence} confidence`, subtitle]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      <FaceThumbnail
        photo={thumbnail}
        ordinal={ordinal}
        size={sizes.avatar}
        borderRadius={radii.pill}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" style={styles.name}>
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {subtitle}
        </AppText>
      </View>
      {confidence !== undefined && (
        <AppText variant="bodyStrong" isTabular>
          {confidence}
        </AppText>
      )}
    </>
  );

  return (
    <View style={!isAlternative && styles.divided}>
      {personId === undefined ? (
        <View accessible role="group" aria-label={label} style={styles.row}>
          {content}
        </View>
      ) : (
        <PressableSurface
          label={label}
          onPress={() => navigation.navigate('PersonDetail', { personId })}
          style={styles.row}
        >
          {content}
          {confidence === undefined && <Icon name="chevron-right" size={18} tone="tertiary" />}
        </PressableSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divided: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: -spacing.sm,
    padding: spacing.sm - 1,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  texts: { flex: 1, marginLeft: spacing.xs },
  name: { textAlign: 'left' },
});
