import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../config/theme';
import { getInitials } from '../utils/getInitials';
import { AppText } from './AppText';
import { CachedImage } from './CachedImage';

interface AvatarProps {
  name: string;
  imageRef: string | null | undefined;
  size?: number;
}

/** A person's round thumbnail, or their initials when there is none. */
export function Avatar({ name, imageRef, size = sizes.avatar }: AvatarProps) {
  const initials = (
    <AppText variant={size > sizes.avatar ? 'display' : 'bodyStrong'} allowFontScaling={false}>
      {getInitials(name)}
    </AppText>
  );
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {imageRef ? (
        <CachedImage
          imageRef={imageRef}
          variant="thumbnail"
          fallback={initials}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        initials
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
