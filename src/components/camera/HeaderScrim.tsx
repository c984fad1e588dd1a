import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { EdgeScrim } from '../EdgeScrim';

const FADE_HEIGHT = 112;

/** Darkens the top of the preview, so that the status bar and the title show on a white wall. */
export function HeaderScrim() {
  const height = useSafeAreaInsets().top + spacing.xl + FADE_HEIGHT;
  return <EdgeScrim edge="top" height={height} fadeHeight={FADE_HEIGHT} opacity={0.7} />;
}
