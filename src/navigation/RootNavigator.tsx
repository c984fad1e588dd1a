import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { OFFLINE_MESSAGE } from '../components/OfflineBanner';
import { colors } from '../config/theme';
import { AccountContext } from '../hooks/useAccount';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useDeviceListeners } from '../hooks/useDeviceListeners';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStoreSelector } from '../store/hooks';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};

export function RootNavigator() {
  const account = useStoreSelector(state => state.session.current?.account);
  const isOnline = useIsOnline();
  useDeviceListeners();
  // Every mounted screen has its own banner, so the announcement is made here, once.
  useAnnouncement(isOnline ? undefined : OFFLINE_MESSAGE);

  return (
    <NavigationContainer theme={navigationTheme}>
      {account ? (
        <AccountContext value={account}>
          <SignedInNavigator />
        </AccountContext>
      ) : (
        <SignedOutNavigator />
      )}
    </NavigationContainer>
  );
}
