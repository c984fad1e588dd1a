import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddFaceScreen } from '../screens/AddFaceScreen';
import { AnalyzeScreen } from '../screens/AnalyzeScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { LivenessScreen } from '../screens/LivenessScreen';
import { PersonDetailScreen } from '../screens/PersonDetailScreen';
import { RecognizeScreen } from '../screens/RecognizeScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { VerifyScreen } from '../screens/VerifyScreen';
import { WinkScreen } from '../screens/WinkScreen';
import { accountApi } from '../store/api/accountApi';
import type { StackRoutes } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function SignedInNavigator() {
  // Keeps the cached settings and thresholds current.
  accountApi.endpoints.getAccount.useQuerySubscription(undefined, { refetchOnFocus: true });

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PersonDetail" component={PersonDetailScreen} />
      <Stack.Screen name="AddFace" component={AddFaceScreen} />
      <Stack.Screen name="Verify" component={VerifyScreen} />
      <Stack.Screen name="Recognize" component={RecognizeScreen} />
      <Stack.Screen name="Analyze" component={AnalyzeScreen} />
      <Stack.Screen name="Result" component={ResultScreen} />
      <Stack.Group screenOptions={{ animation: 'fade' }}>
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="Liveness" component={LivenessScreen} />
        <Stack.Screen name="Wink" component={WinkScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
