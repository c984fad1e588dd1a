import { StackActions } from '@react-navigation/native';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { OperationType } from '../../types/api';
import type { StackRoutes } from '../../types/navigation';
import { ServerButton } from '../ServerButton';

type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

const REPEAT_ACTIONS: Record<OperationType, { label: string; routes: StackRoute[] }> = {
  verify: { label: 'Verify another', routes: [{ name: 'Verify' }] },
  recognize: {
    label: 'Recognize another',
    routes: [{ name: 'Recognize' }, { name: 'Camera', params: { returnRouteName: 'Recognize' } }],
  },
  analyze: { label: 'Analyze another', routes: [{ name: 'Analyze' }] },
  liveness: { label: 'Check another', routes: [{ name: 'Liveness' }] },
  wink: { label: 'Capture another', routes: [{ name: 'Wink' }] },
};

/** Starts a new check of the same type directly above the tabs, which keep their state. */
export function RepeatCheckButton({ type }: { type: OperationType }) {
  const navigation = useStackNavigation();
  const { label, routes } = REPEAT_ACTIONS[type];

  function startCheck() {
    navigation.popToTop();
    routes.forEach(({ name, params }) => navigation.dispatch(StackActions.push(name, params)));
  }

  return <ServerButton label={label} onPress={startCheck} />;
}
