import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../config/theme';

/** The floating tab bar's distance from the bottom edge, and the padding that clears it. */
export function useTabBarLayout() {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, spacing.md) + spacing.xs;
  return { bottomOffset, contentPaddingBottom: bottomOffset + sizes.tabBar + spacing.lg };
}
