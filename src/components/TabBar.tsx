import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, MAX_COMPACT_FONT_SCALE, radii, shadows, sizes, spacing } from '../config/theme';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { usePlatform } from '../platform/PlatformContext';
import type { TabRoutes } from '../types/navigation';
import { AppText } from './AppText';
import { EdgeScrim } from './EdgeScrim';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'house',
  People: 'users',
  History: 'history',
  Settings: 'settings',
};

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { haptics } = usePlatform();
  const { bottomOffset, contentPaddingBottom } = useTabBarLayout();

  function selectTab({ key, name }: { key: string; name: string }) {
    haptics.triggerHaptic('selection');
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <>
      <EdgeScrim edge="bottom" height={contentPaddingBottom} fadeHeight={sizes.tabBar} />
      <View role="tablist" style={[styles.capsule, { bottom: bottomOffset }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'primary' : 'tertiary';
          return (
            <PressableSurface
              key={route.key}
              // VoiceOver has no trait for the tab role, and would announce plain text.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={isSelected}
              label={route.name}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[route.name as keyof TabRoutes]} size={22} tone={tone} />
              <AppText
                variant="micro"
                tone={tone}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                numberOfLines={1}
              >
                {route.name}
              </AppText>
            </PressableSurface>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    width: 320,
    maxWidth: '90%',
    height: sizes.tabBar,
    alignSelf: 'center',
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.control,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
  },
});
