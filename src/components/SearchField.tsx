import type { StyleProp, ViewStyle } from 'react-native';
import { MAX_NAME_LENGTH } from '../config/limits';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

/** `maxLength` counts UTF-16 units, and a code point takes up to two. */
const MAX_SEARCH_LENGTH = 2 * MAX_NAME_LENGTH;

interface SearchFieldProps {
  value: string;
  onChangeText(value: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ value, onChangeText, style }: SearchFieldProps) {
  return (
    <InputBox
      aria-label="Search by name"
      placeholder="Search names"
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      value={value}
      onChangeText={onChangeText}
      boxStyle={style}
      leading={<Icon name="search" size={18} tone="tertiary" />}
      trailing={
        value !== '' && (
          <IconButton icon="x" label="Clear search" onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
