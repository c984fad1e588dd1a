import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii } from '../../config/theme';
import { MIN_PANEL_HEIGHT } from './CameraPanel';

/** Fills the screen except for the part that the panel always hides, so less video is cropped. */
export function PreviewArea({ children }: { children: ReactNode }) {
  const bottom = useSafeAreaInsets().bottom + MIN_PANEL_HEIGHT - radii.sheet;
  return <View style={[styles.area, { bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
});
