import { fireEvent, screen } from '@testing-library/react-native';
import { startOfTomorrow, subDays } from 'date-fns';
import { ScrollView } from 'react-native';
import { createFakes } from '../../createFakes';
import {
  buildFailedOperation,
  buildLivenessOperation,
  buildRecognizeOperation,
  buildVerifyOperation,
} from '../../factories';
import { advanceTime, renderApp } from '../../renderApp';
import { pressButtons, searchByName, waitUntilSettled } from '../../screenActions';
import {
  buildVerifications,
  listRowOutcomes,
  openFirstRow,
  openHistory,
  refreshHistory,
} from '../results/support';

/** A match today, a recognition yesterday and a liveness check 10 days ago. */
function buildMixedHistory() {
  const buildFields = (daysAgo: number) => ({
    createdAt: subDays(new Date(), daysAgo).toISOString(),
  });
  return [
    buildVerifyOperation(),
    buildRecognizeOperation({}, buildFields(1)),
    buildLivenessOperation({}, buildFields(10)),
  ];
}

test('a new account has nothing to export', async () => {
  await openHistory();

  expect(screen.getByText('No operations yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Export PDF')).toBeDisabled();
});

test('Home shows the three latest entries', async () => {
  const fakes = createFakes();
  fakes.account.operations = [...buildVerifications(3), buildLivenessOperation()];

  await renderApp({ fakes });
  await waitUntilSettled();

  expect(screen.getAllByText(/^(Live|Match)$/).map(text => text.props.children)).toEqual([
    'Live',
    'Match',
    'Match',
  ]);
});

test('entries are grouped by day, newest first', async () => {
  await openHistory(buildMixedHistory());

  expect(screen.getByTestId('history-list')).toHaveTextContent(
    /Today.*Match.*Yesterday.*Ana Test.*Live/,
  );
});

test('a type chip filters the list', async () => {
  await openHistory(buildMixedHistory());

  await pressButtons('Liveness');

  expect(listRowOutcomes()).toEqual(['Live']);
});

test('search finds a matched name', async () => {
  await openHistory(buildMixedHistory());

  await searchByName(' tes');

  expect(listRowOutcomes()).toEqual(['Ana Test']);
});

test('a date preset filters the list', async () => {
  await openHistory(buildMixedHistory());

  await pressButtons('Date range', 'Last 7 days');

  expect(listRowOutcomes()).toEqual(['Match', 'Ana Test']);
});

test('the Today preset moves at midnight', async () => {
  await openHistory([buildVerifyOperation()]);
  await pressButtons('Date range', 'Today');

  jest.setSystemTime(startOfTomorrow());
  await advanceTime(60_000);
  await waitUntilSettled();

  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
});

test('an end date before the start date selects that one day', async () => {
  await openHistory(buildMixedHistory());
  await pressButtons('Date range');

  await pressButtons(/^To /);
  fireEvent(screen.getByTestId('date-picker'), 'pick', subDays(new Date(), 10));
  await pressButtons('Apply');

  expect(listRowOutcomes()).toEqual(['Live']);
});

test('Clear filters restores the list when nothing matches', async () => {
  await openHistory(buildMixedHistory());
  await pressButtons('Wink');

  await pressButtons('Clear filters');

  expect(listRowOutcomes()).toHaveLength(3);
});

test('a failed refresh keeps the entries', async () => {
  const { api } = await openHistory([buildVerifyOperation()]);
  api.isReachable = false;

  await refreshHistory();

  expect(screen.getByText('Can’t reach the server')).toBeOnTheScreen();
  expect(listRowOutcomes()).toEqual(['Match']);
});

test('a pending entry shows its outcome once its Result has loaded it', async () => {
  const pendingOperation = buildFailedOperation({ status: 'pending', errorCode: undefined });
  const { account } = await openHistory([pendingOperation]);
  account.addOperation(buildVerifyOperation({}, { id: pendingOperation.id }));

  await openFirstRow();
  await pressButtons('Back');

  expect(listRowOutcomes()).toEqual(['Match']);
});

test('pressing the selected tab scrolls the list to the top', async () => {
  await openHistory(buildVerifications(20));
  const scrollMock = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await pressButtons('History');

  expect(scrollMock).toHaveBeenCalledWith({ y: 0, animated: true });
});

test('the report holds the entries that the list has not loaded', async () => {
  const { device } = await openHistory(buildVerifications(501));

  await pressButtons('Export PDF');

  expect(device.pdfRequests[0].html.match(/>Match</g)).toHaveLength(501);
});

test('the export shows how many entries it has loaded', async () => {
  const { api } = await openHistory(buildVerifications(501));
  api.setDelay('listOperations', 1000);

  await pressButtons('Export PDF');
  await advanceTime(1000);

  expect(screen.getByText('Loaded 500 of 501 entries')).toBeOnTheScreen();
});

test('more than 5,000 entries ask for a narrower range', async () => {
  const { device } = await openHistory(buildVerifications(5001));

  await pressButtons('Export PDF');

  expect(screen.getByText(/Choose a narrower date range/)).toBeOnTheScreen();
  expect(device.pdfRequests).toEqual([]);
});
