import { ActivityIndicator } from 'react-native';
import { useToneColor } from './InverseContext';

export function Spinner() {
  return <ActivityIndicator aria-label="Loading" color={useToneColor('primary')} />;
}
