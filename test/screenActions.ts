import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

const user = userEvent.setup({ advanceTimers: advanceTime });

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Presses the named buttons in order, waiting for each to appear. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await user.press(await findButton(name));
    await advanceTime(0);
  }
}

export async function fillField(label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}
