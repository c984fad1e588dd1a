import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PersonSummary } from './api';

export type TabRoutes = {
  Home: undefined;
  People: undefined;
  History: undefined;
  Settings: undefined;
};

/** The Camera screen returns its photo to the screen below it by merging in `photoUri`. */
interface PhotoParams {
  photoUri?: string;
}

export type PhotoRouteName = 'AddFace' | 'Verify' | 'Recognize' | 'Analyze';

export type PhotoRoutes = Record<PhotoRouteName, PhotoParams>;

export type StackRoutes = {
  SignIn: undefined;
  Register: undefined;
  ResetRequest: { email: string };
  ResetConfirm: { email: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PersonDetail: { personId: string };
  AddFace: PhotoParams & { personId: string; personName: string };
  Verify: (PhotoParams & { person?: PersonSummary }) | undefined;
  Recognize: PhotoParams | undefined;
  Analyze: PhotoParams | undefined;
  Camera: { returnRouteName: PhotoRouteName };
  Liveness: undefined;
  Wink: undefined;
  /** `isNew` is set when the check has just run, and absent when it opens from history. */
  Result: { operationId: string; isNew?: boolean };
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export type StackScreenProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  RouteName
>;
