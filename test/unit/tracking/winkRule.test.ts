import {
  applyWinkRule,
  INITIAL_WINK_RULE_STATE,
  type EyeRatios,
} from '../../../src/services/tracking/winkRule';
import { thresholds } from './streamFrames';

const OPEN = { earLeft: 0.3, earRight: 0.3 };
const BLINK = { earLeft: 0.1, earRight: 0.1 };
const LEFT_WINK = { earLeft: 0.1, earRight: 0.3 };
const RIGHT_WINK = { earLeft: 0.3, earRight: 0.1 };

function getTriggerTimes(frames: (EyeRatios | null)[], intervalMs = 100): number[] {
  let state = INITIAL_WINK_RULE_STATE;
  return frames.flatMap((ratios, index) => {
    const capturedAt = index * intervalMs;
    state = applyWinkRule(state, { capturedAt, ratios }, thresholds);
    return state.isTriggered ? [capturedAt] : [];
  });
}

test.each([
  ['left', LEFT_WINK],
  ['right', RIGHT_WINK],
])('a %s wink triggers on its second frame', (_eye, wink) => {
  expect(getTriggerTimes([OPEN, wink, wink])).toEqual([200]);
});

test.each([
  ['a blink', BLINK],
  ['open eyes', OPEN],
  ['a closing eye at exactly 0.20', { earLeft: 0.2, earRight: 0.3 }],
  ['the other eye at exactly 0.25', { earLeft: 0.1, earRight: 0.25 }],
])('the rule ignores %s', (_description, ratios) => {
  expect(getTriggerTimes([ratios, ratios, ratios])).toEqual([]);
});

test.each([
  ['open eyes', OPEN],
  ['a blink', BLINK],
  ['no measurement', null],
  ['the other eye closed', RIGHT_WINK],
])('a frame with %s resets the count', (_description, ratios) => {
  expect(getTriggerTimes([LEFT_WINK, ratios, LEFT_WINK, LEFT_WINK])).toEqual([300]);
});

test('frames 500 ms apart are consecutive', () => {
  expect(getTriggerTimes([LEFT_WINK, LEFT_WINK], 500)).toEqual([500]);
});

test('a gap over 500 ms resets the count', () => {
  expect(getTriggerTimes([LEFT_WINK, LEFT_WINK, LEFT_WINK], 501)).toEqual([]);
});

test('frames in the 2 s after a capture are not counted', () => {
  expect(getTriggerTimes(Array(25).fill(LEFT_WINK))).toEqual([100, 2200]);
});
