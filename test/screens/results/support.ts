import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { Operation } from '../../../src/types/api';
import { createFakes, type Fakes } from '../../createFakes';
import {
  buildRecognizedFace,
  buildRecognizeOperation,
  buildVerifyOperation,
} from '../../factories';
import { renderApp } from '../../renderApp';
import { fillField, pressButtons, waitUntilSettled } from '../../screenActions';

function listRows() {
  return within(screen.getByTestId('history-list')).queryAllByLabelText(/ · \d\d:\d\d$/);
}

export function listRowOutcomes(): string[] {
  return listRows().map(row => row.props.accessibilityLabel.split(',')[0]);
}

export async function openFirstRow(): Promise<void> {
  fireEvent.press(listRows()[0]);
  await waitUntilSettled();
}

export async function refreshHistory(): Promise<void> {
  const { refreshControl } = screen.getByTestId('history-list').props;
  act(() => void refreshControl.props.onRefresh());
  await waitUntilSettled();
}

export async function renamePerson(name: string) {
  await pressButtons('Rename');
  await fillField('Name', name);
  await pressButtons('Save');
}

/** Launches the app, or restarts it when `fakes` was used before. */
export async function openHistory(operations: Operation[] = [], fakes = createFakes()) {
  fakes.account.operations.push(...operations);
  const app = await renderApp({ fakes });
  await pressButtons('History');
  return app;
}

export async function openResult(operation: Operation, fakes = createFakes()) {
  const app = await openHistory([operation], fakes);
  await openFirstRow();
  return app;
}

export async function restartAppOffline(fakes: Fakes) {
  fakes.device.setOnline(false);
  return openHistory([], fakes);
}

/** Enrols Ana Test and builds a recognition of her. */
export function buildEnrolledMatch({ account }: Fakes) {
  const { id: personId, faces } = account.addPerson({ name: 'Ana Test', faceCount: 1 });
  const face = buildRecognizedFace({ personId, enrolledImageRef: faces[0].imageRef });
  return buildRecognizeOperation({ faces: [face] });
}

export const OPERATION_DATA = /operation-\d|image-\d/;

/** Every key, value, path and file content on the phone. */
export function readDeviceData({ device }: Fakes): string {
  return JSON.stringify([...device.storage, ...device.storedFiles]);
}

export async function openMatchedPerson() {
  const fakes = createFakes();
  await openResult(buildEnrolledMatch(fakes), fakes);
  await pressButtons(/^Ana Test, 75%/);
  expect(readDeviceData(fakes)).toContain('Ana Test');
  return fakes;
}

export function buildVerifications(count: number) {
  return Array.from({ length: count }, () => buildVerifyOperation());
}
