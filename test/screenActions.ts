import { screen, userEvent } from '@testing-library/react-native';
import { createFakes, type Fakes } from './createFakes';
import { advanceTime, renderApp } from './renderApp';

const SETTLE_STEP_MS = 20;

export const user = userEvent.setup({ advanceTimers: advanceTime });

/** Lets requests finish, then the effects and the requests that their responses start. */
export async function waitUntilSettled(): Promise<void> {
  await advanceTime(SETTLE_STEP_MS);
  await advanceTime(SETTLE_STEP_MS);
  await advanceTime(SETTLE_STEP_MS);
}

/** Also finds radio buttons, such as filter chips. */
export function findButton(name: string | RegExp) {
  return screen.findByRole(/^(button|radio)$/, { name });
}

/** Presses the named buttons in order, waiting for each to appear. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await user.press(await findButton(name));
    await waitUntilSettled();
  }
}

export async function fillField(label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

/** Types a search, and waits for its debounce and its response. */
export async function searchByName(text: string): Promise<void> {
  await fillField('Search by name', text);
  await advanceTime(500);
  await waitUntilSettled();
}

/** Launches the app and presses `buttonNames` in order, starting on Home. */
export async function openScreen(buttonNames: string[], arrangeFakes?: (fakes: Fakes) => void) {
  const fakes = createFakes();
  arrangeFakes?.(fakes);
  const app = await renderApp({ fakes });
  await pressButtons(...buttonNames);
  return app;
}
