import { DATE_PRESETS, toDayRange, toInterval } from '../../../src/services/history/dateRanges';
import { filterOperations } from '../../../src/services/history/operationFilter';
import { buildRecognizeOperation } from '../../factories';

test.each([
  ['élo', true],
  ['ELODIE', true],
  ['anne', true],
  ["o'n", true],
  ['anne  o', true],
  ['lodie', false],
  ['%', false],
])('searching "Élodie-Anne O’Neil" for "%s" matches: %s', (search, isMatch) => {
  const operation = buildRecognizeOperation({}, { matchedNames: ['Élodie-Anne O’Neil'] });
  expect(filterOperations([operation], { search }).includes(operation)).toBe(isMatch);
});

test.each(['Robert (Bob) Test', 'Robert “Bob” Test', 'Robert/Bob'])(
  'searching %s for "bob" matches',
  name => {
    const operation = buildRecognizeOperation({}, { matchedNames: [name] });

    expect(filterOperations([operation], { search: 'bob' })).toEqual([operation]);
  },
);

test('a day runs from local midnight up to the next one', () => {
  const day = new Date(2027, 2, 28, 15);
  const operations = [
    new Date(2027, 2, 27, 23, 59, 59, 999),
    new Date(2027, 2, 28),
    new Date(2027, 2, 28, 23, 59, 59, 999),
    new Date(2027, 2, 29),
  ].map(date => buildRecognizeOperation({}, { createdAt: date.toISOString() }));

  const matches = filterOperations(operations, toInterval({ firstDay: day, lastDay: day }));

  expect(matches).toEqual(operations.slice(1, 3));
});

test('the last 7 days include today', () => {
  const preset = DATE_PRESETS.find(({ label }) => label === 'Last 7 days')!;
  const today = new Date(2027, 0, 9);

  expect(toDayRange(preset, today)).toEqual({ firstDay: new Date(2027, 0, 3), lastDay: today });
});
