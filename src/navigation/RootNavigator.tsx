import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { colors } from '../config/theme';
import { AccountContext } from '../hooks/useAccount';
import { useDeviceListeners } from '../hooks/useDeviceListeners';
import { useStoreSelector } from '../store/hooks';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};

export function RootNavigator() {
  const account = useStoreSelector(state => state.session.current?.account);
  useDeviceListeners();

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
