import { ActivityIndicator } from 'react-native';
import { useToneColor } from './InverseContext';

export function Spinner() {
  return (
    <ActivityIndicator accessible accessibilityLabel="Loading" color={useToneColor('primary')} />
  );
}
