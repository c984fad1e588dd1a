import { createContext, useContext } from 'react';
import { inverseTextColors, textColors, type TextTone } from '../config/theme';

/** True inside a white surface, where text and icons are dark. */
export const InverseContext = createContext(false);

export function useToneColor(tone: TextTone): string {
  return (useContext(InverseContext) ? inverseTextColors : textColors)[tone];
}
