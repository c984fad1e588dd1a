import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, textColors } from '../../config/theme';
import type { PhotoSlot } from '../../hooks/usePhotoSlot';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { IconButton } from '../IconButton';
import { PressableSurface } from '../PressableSurface';
import { Spinner } from '../Spinner';
import { StatusChip } from './StatusChip';

const LETTERBOX_BLUR_RADIUS = 24;

interface ImageSlotProps {
  /** What the slot holds, in lower case, such as "first photo". */
  contentName: string;
  /** The text of the empty slot. */
  prompt: string;
  slot: PhotoSlot;
  onPress(): void;
  isDisabled: boolean;
  /** Marks this slot as the one that the server refused. */
  errorTitle?: string;
  /** Replaces the plain photo. */
  children?: ReactNode;
  style: StyleProp<ViewStyle>;
}

export function ImageSlot({
  contentName,
  prompt,
  slot,
  onPress,
  isDisabled,
  errorTitle,
  children,
  style,
}: ImageSlotProps) {
  const content =
    children ??
    (slot.photo && (
      <Image
        source={{ uri: slot.photo.uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    ));

  if (slot.isPreparing) {
    return (
      <View style={[styles.surface, style]}>
        <Spinner />
      </View>
    );
  }
  if (!content) {
    return (
      <View style={style}>
        <PressableSurface
          label={`Add ${contentName}`}
          onPress={onPress}
          style={[styles.surface, styles.empty]}
        >
          <IconBadge name="plus" />
          <AppText variant="detail" tone="secondary" isCentered>
            {prompt}
          </AppText>
        </PressableSurface>
      </View>
    );
  }
  return (
    <View style={style}>
      <PressableSurface
        hasPhoto
        label={`Replace ${contentName}`}
        onPress={onPress}
        disabled={isDisabled}
        style={styles.surface}
      >
        {slot.photo && (
          <Image
            source={{ uri: slot.photo.uri }}
            blurRadius={LETTERBOX_BLUR_RADIUS}
            style={styles.letterbox}
          />
        )}
        {content}
      </PressableSurface>
      {errorTitle !== undefined && (
        <View accessible aria-label={`Problem with the ${contentName}`} style={styles.errorFrame}>
          <StatusChip isWarning label={errorTitle} />
        </View>
      )}
      <IconButton
        icon="x"
        label={`Remove ${contentName}`}
        onPress={slot.removePhoto}
        isDisabled={isDisabled}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  letterbox: { position: 'absolute', inset: 0, opacity: 0.4 },
  empty: {
    gap: spacing.sm,
    padding: spacing.md,
    borderStyle: 'dashed',
    borderColor: textColors.disabled,
  },
  errorFrame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
