import { act, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createFakes, type Fakes } from './createFakes';

/** Local noon, so that no test crosses midnight by accident. */
const START_TIME = new Date(2027, 5, 15, 12);

const launchedFakes = new WeakSet<Fakes>();

// Importing this module puts the test file on fake timers, which `findBy…` and `user` advance.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'], now: START_TIME });
});

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function storeSession({ api, account, device }: Fakes): void {
  const current = JSON.stringify(api.createSession(account));
  device.storage.set('persist:session', JSON.stringify({ current }));
}

/**
 * Launches the app. A second call with the same `fakes` is a restart: it ignores `signedIn`, and
 * the app has only what it stored on the device.
 */
export async function renderApp({ fakes = createFakes(), signedIn = true } = {}) {
  if (launchedFakes.has(fakes)) {
    // redux-persist writes on a timer.
    await advanceTime(100);
    screen.unmount();
  } else if (signedIn) {
    storeSession(fakes);
  }
  launchedFakes.add(fakes);

  render(<App platform={fakes.device.platform} apiBaseUrl={fakes.api.baseUrl} />);
  await advanceTime(0);
  return { ...fakes, fakes };
}
