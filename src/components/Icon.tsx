import { Lucide, type LucideIconName } from '@react-native-vector-icons/lucide/static';
import type { TextTone } from '../config/theme';
import { useToneColor } from './InverseContext';

export type IconName = LucideIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

export function Icon({ name, size = 20, tone = 'primary' }: IconProps) {
  return <Lucide aria-hidden name={name} size={size} color={useToneColor(tone)} />;
}
