import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildTrackedFrame } from '../../factories';
import type { FakeApi } from '../../fakeApi';
import { openScreen, pressButtons } from '../../screenActions';
import { findPrompt, findResultScreen, setAppState, streamFrames } from './support';

const TURN_PROMPT = /turn .* (left|right)$/i;
const OPPOSITE_SIDES = { left: 'right', right: 'left' } as const;
const NOSE_OFFSETS = { left: 0.3, center: 0, right: -0.3 };

function setPose(api: FakeApi, pose: keyof typeof NOSE_OFFSETS): void {
  api.setResults('trackFace', buildTrackedFrame({ noseOffsetRatio: NOSE_OFFSETS[pose] }));
}

async function readDirection() {
  const prompt = await findPrompt(TURN_PROMPT);
  return prompt.props.children.endsWith('left') ? 'left' : 'right';
}

/** Makes the three turns that the screen asks for, and returns their directions. */
async function followPrompts(api: FakeApi): Promise<string[]> {
  const directions = [];
  for (const step of [1, 2, 3]) {
    const direction = await readDirection();
    directions.push(direction);
    setPose(api, direction);
    if (step < 3) {
      await findPrompt('Look straight ahead');
      setPose(api, 'center');
    }
  }
  return directions;
}

test('three turns submit the photo, five frames and the prompted directions', async () => {
  const { api } = await openScreen(['Liveness']);

  const directions = await followPrompts(api);
  await findResultScreen();

  expect(api.getRequests('checkLiveness').map(request => request.body)).toEqual([
    {
      image: expect.stringMatching(/\/photo\.jpg$/),
      challengeDirections: directions,
      challengeFrames: Array(5).fill(expect.stringMatching(/\/frame-\d+\.jpg$/)),
    },
  ]);
});

test('the frontal photo is resized to 1280 px', async () => {
  const { device } = await openScreen(['Liveness']);

  await readDirection();

  expect(device.resizeRequests).toMatchObject([{ maxSide: 1280 }]);
});

test('no photo or frame is left on the phone after the check', async () => {
  const { api, device } = await openScreen(['Liveness']);

  await followPrompts(api);
  await findResultScreen();

  expect(device.temporaryFiles.size).toBe(0);
});

test('each of the five prompts gives a haptic', async () => {
  const { api, device } = await openScreen(['Liveness']);

  await followPrompts(api);

  expect(device.haptics).toEqual(Array(5).fill('selection'));
});

test('the screen reader announces the turn', async () => {
  await openScreen(['Liveness']);

  const direction = await readDirection();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `Turn your head ${direction}. Step 1 of 3`,
  );
});

describe('the arrow', () => {
  function findArrow(side: string) {
    const layout = { x: 0, y: 100, width: 390, height: 500 };
    fireEvent(screen.getByTestId('face-guide'), 'layout', { nativeEvent: { layout } });
    return screen.findByTestId(`turn-arrow-${side}`, { includeHiddenElements: true });
  }

  test('points to the prompted side in the mirrored front preview', async () => {
    await openScreen(['Liveness']);

    expect(await findArrow(await readDirection())).toBeOnTheScreen();
  });

  test('points to the opposite side in the back preview', async () => {
    await openScreen(['Liveness', 'Switch to back camera']);

    expect(await findArrow(OPPOSITE_SIDES[await readDirection()])).toBeOnTheScreen();
  });
});

test('a wrong turn explains the restart', async () => {
  const { api } = await openScreen(['Liveness']);

  setPose(api, OPPOSITE_SIDES[await readDirection()]);

  expect(await findPrompt('That was the other way')).toBeOnTheScreen();
});

test('a face that never turns is submitted after 15 s with no frames', async () => {
  const { api } = await openScreen(['Liveness']);
  await readDirection();

  await streamFrames(15_500);

  expect(api.getRequests('checkLiveness').map(request => request.body)).toEqual([
    { image: expect.any(String), challengeDirections: Array(3).fill(expect.any(String)) },
  ]);
});

test('a dark face gets a hint and is never submitted', async () => {
  const { api } = await openScreen(['Liveness'], fakes =>
    fakes.api.setResults('trackFace', buildTrackedFrame({ meanLuminance: 15 })),
  );

  await streamFrames(17_000);

  expect(screen.getByText('Find more light')).toBeOnTheScreen();
  expect(api.getRequests('checkLiveness')).toEqual([]);
});

test('slow tracking stops the check and submits nothing', async () => {
  const { api } = await openScreen(['Liveness']);
  await readDirection();

  api.setDelay('trackFace', 1000);
  await streamFrames(17_000);

  expect(screen.getByText(/connection was too slow/)).toBeOnTheScreen();
  expect(api.getRequests('checkLiveness')).toEqual([]);
});

test('leaving the app stops the check and submits nothing', async () => {
  const { api } = await openScreen(['Liveness']);
  await readDirection();

  await setAppState('background');
  await setAppState('active');
  await streamFrames(17_000);

  expect(screen.getByText(/You left the app/)).toBeOnTheScreen();
  expect(api.getRequests('checkLiveness')).toEqual([]);
});

test('a check that stopped offline can be tried again after reconnection', async () => {
  const { api, device } = await openScreen(['Liveness']);
  await readDirection();
  device.setOnline(false);
  await findPrompt(/connection was lost/);

  device.setOnline(true);
  await pressButtons('Try again');
  await followPrompts(api);

  expect(await findResultScreen()).toBeOnTheScreen();
});

test('Retry after a server error sends the same files with the same idempotency key', async () => {
  const { api } = await openScreen(['Liveness']);
  api.failNext('checkLiveness');
  await followPrompts(api);

  await pressButtons('Retry');
  await findResultScreen();

  const [first, second] = api.getRequests('checkLiveness');
  expect(second).toMatchObject({ body: first!.body, idempotencyKey: first!.idempotencyKey });
});
