import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RegisterScreen } from '../screens/RegisterScreen';
import { ResetConfirmScreen } from '../screens/ResetConfirmScreen';
import { ResetRequestScreen } from '../screens/ResetRequestScreen';
import { SignInScreen } from '../screens/SignInScreen';
import type { StackRoutes } from '../types/navigation';

const Stack = createNativeStackNavigator<StackRoutes>();

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ResetRequest" component={ResetRequestScreen} />
      <Stack.Screen name="ResetConfirm" component={ResetConfirmScreen} />
    </Stack.Navigator>
  );
}
