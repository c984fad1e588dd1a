import { fireEvent, screen } from '@testing-library/react-native';
import { pressButtons, waitUntilSettled } from '../../screenActions';
import { buildVerifications, openFirstRow, openHistory, refreshHistory } from '../results/support';

function getLoadedCount(): number {
  return screen.getByTestId('history-list').props.data.length;
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await waitUntilSettled();
}

test('a refresh requests no later page again', async () => {
  const { api } = await openHistory(buildVerifications(120));
  await scrollToEnd();
  await scrollToEnd();
  expect(getLoadedCount()).toBe(120);

  await refreshHistory();

  expect(api.getRequests('listOperations').filter(({ query }) => query.cursor)).toHaveLength(2);
});

test('Retry loads the page that failed', async () => {
  const { api } = await openHistory(buildVerifications(60));
  api.failNext('listOperations');
  await scrollToEnd();

  await pressButtons('Retry');

  expect(getLoadedCount()).toBe(60);
});

test('deleting an entry keeps the loaded pages', async () => {
  await openHistory(buildVerifications(60));
  await scrollToEnd();
  await openFirstRow();

  await pressButtons('Delete result', 'Delete');

  expect(getLoadedCount()).toBe(59);
});

test('a page that arrives after a deletion does not restore the entry', async () => {
  const { api } = await openHistory(buildVerifications(60));
  const [firstEntry] = screen.getByTestId('history-list').props.data;
  const releaseResponse = api.deferNext('listOperations');
  await scrollToEnd();
  await openFirstRow();
  await pressButtons('Delete result', 'Delete');

  releaseResponse();
  await waitUntilSettled();

  expect(screen.getByTestId('history-list').props.data[0].id).not.toBe(firstEntry.id);
});
