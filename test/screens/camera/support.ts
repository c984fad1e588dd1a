import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { advanceTime } from '../../renderApp';

const RENDER_INTERVAL_MS = 250;

beforeEach(() => jest.clearAllMocks());

/** Waits longer than `findByText`, because a prompt can follow seconds of frames. */
export function findPrompt(text: string | RegExp) {
  return screen.findByText(text, {}, { timeout: 5000 });
}

export function findResultScreen() {
  return findPrompt('Export PNG');
}

/** Advances in steps, because React runs no effect until one `advanceTime` call has ended. */
export async function streamFrames(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += RENDER_INTERVAL_MS) {
    await advanceTime(RENDER_INTERVAL_MS);
  }
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([type, listener]) => type === 'change' && listener(status)));
}
