import {
  MAX_OFFLINE_OPERATION_COUNT,
  mergeFirstPage,
  upsertOperation,
} from '../../../src/services/history/offlineHistory';
import {
  buildIdentity,
  buildRecognizedFace,
  buildRecognizeOperation,
  buildVerifyOperation,
} from '../../factories';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;

function buildNewestFirst(count: number) {
  return Array.from({ length: count }, () => buildVerifyOperation()).reverse();
}

const [first, second, third, fourth] = buildNewestFirst(4);

test('a first page drops the entries missing from its interval and keeps older ones', () => {
  const page = { items: [first, third], nextCursor: 'cursor' };
  expect(mergeFirstPage([second, third, fourth], page)).toEqual([first, third, fourth]);
});

test('a first page that is also the last replaces every entry', () => {
  expect(mergeFirstPage([first, second], { items: [first], nextCursor: null })).toEqual([first]);
});

test('an upserted operation keeps the order newest first', () => {
  expect(upsertOperation([first, third], second)).toEqual([first, second, third]);
});

test('an upserted operation replaces the entry with its id', () => {
  const updated = { ...second, inputImageRefs: [] };
  expect(upsertOperation([first, second], updated)).toEqual([first, updated]);
});

test('the oldest entry leaves a full history', () => {
  const operations = buildNewestFirst(MAX_OFFLINE_OPERATION_COUNT + 1);
  expect(upsertOperation(operations.slice(1), operations[0])).toEqual(operations.slice(0, -1));
});

test('the largest possible entries fit in one Android storage value', () => {
  const name = '김'.repeat(60);
  const faces = Array(10).fill(buildRecognizedFace({ name, alternative: buildIdentity({ name }) }));
  const items = Array(MAX_OFFLINE_OPERATION_COUNT).fill(buildRecognizeOperation({ faces }));

  const operations = mergeFirstPage([], { items, nextCursor: null });

  const storedValue = JSON.stringify({ operations: JSON.stringify(operations) });
  expect(Buffer.byteLength(storedValue)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});
