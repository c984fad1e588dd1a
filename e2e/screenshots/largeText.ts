import { createRequire } from 'node:module';
import type { TextVariant } from '../../src/config/theme';

// The app is a CommonJS package, whose named exports Node cannot import.
const { getMaxFontScale, MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, typography } = createRequire(
  import.meta.url,
)('../../src/config/theme');

function formatRule(variant: TextVariant, scale: number, ancestorSelector = ''): string {
  const { fontSize, lineHeight } = typography[variant];
  return `${ancestorSelector} [style*="Inter"][style*="font-size: ${fontSize}px"] {
    font-size: ${fontSize * scale}px !important;
    line-height: ${lineHeight * scale}px !important;
  }`;
}

const variants = Object.keys(typography) as TextVariant[];

/**
 * Approximates a phone's 200% text size. react-native-web has no font scale and drops
 * `maxFontSizeMultiplier` and `allowFontScaling`, so these rules repeat the components' limits.
 */
export const LARGE_TEXT_CSS = [
  ...variants.map(variant => formatRule(variant, getMaxFontScale(variant))),
  formatRule('micro', MAX_COMPACT_FONT_SCALE, ':is([role=tablist], [role=meter], h1)'),
  formatRule('label', MAX_COMPACT_FONT_SCALE, 'h1 + button'),
  formatRule('caption', MAX_COMPACT_FONT_SCALE, '[role=meter]'),
  formatRule('display', 1, '[role=meter]'),
  // Face labels, initials and ordinal badges.
  ...variants.map(variant => formatRule(variant, 1, ':is([role=img], [aria-hidden=true])')),
  // ScoreBars scales its column widths too.
  formatRule('caption', 1, '[aria-valuetext]'),
  `input, [aria-valuetext] > [style*="Inter"] { zoom: ${MAX_FONT_SCALE} }`,
].join('\n');
