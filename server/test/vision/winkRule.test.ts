import { describe, expect, it } from 'vitest';
import { calculateEyeAspectRatio } from '../../src/vision/eyes/eyeAspectRatio.js';
import { applyWinkRule } from '../../src/vision/eyes/winkRule.js';

describe('calculateEyeAspectRatio', () => {
  it('divides the two lid distances by twice the corner distance', () => {
    const points = [
      [0, 0],
      [5, -2],
      [14, -2],
      [20, 0],
      [14, 1],
      [8, 2],
    ].map(([x, y]) => ({ x, y }));

    expect(calculateEyeAspectRatio(points)).toBeCloseTo((5 + 3) / (2 * 20), 10);
  });
});

describe('applyWinkRule', () => {
  it.each([
    { earLeft: 0.199, earRight: 0.251, eye: 'left' },
    { earLeft: 0.251, earRight: 0.199, eye: 'right' },
  ])('confirms a $eye wink just inside both thresholds', ({ eye, ...ratios }) => {
    expect(applyWinkRule(ratios)).toMatchObject({ ...ratios, eye, confirmed: true });
  });

  it.each([
    { name: 'two open eyes', earLeft: 0.3, earRight: 0.32 },
    { name: 'a blink', earLeft: 0.05, earRight: 0.08 },
    { name: 'a closed eye at exactly 0.20', earLeft: 0.2, earRight: 0.35 },
    { name: 'an open eye at exactly 0.25', earLeft: 0.05, earRight: 0.25 },
  ])('does not confirm $name', ratios => {
    expect(applyWinkRule(ratios).confirmed).toBe(false);
  });

  it('has a confidence of 50 at a threshold', () => {
    expect(applyWinkRule({ earLeft: 0.2, earRight: 0.35 }).confidence).toBe(50);
  });

  it('takes the confidence of a wink from the eye that is nearer its threshold', () => {
    expect(applyWinkRule({ earLeft: 0.02, earRight: 0.35 }).confidence).toBeGreaterThan(95);
    expect(applyWinkRule({ earLeft: 0.02, earRight: 0.252 }).confidence).toBeLessThan(60);
    expect(applyWinkRule({ earLeft: 0.198, earRight: 0.35 }).confidence).toBeLessThan(60);
  });

  it('is confident that two wide-open eyes are not a wink', () => {
    expect(applyWinkRule({ earLeft: 0.34, earRight: 0.35 }).confidence).toBeGreaterThan(95);
  });
});
