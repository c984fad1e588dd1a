import { describe, expect } from 'vitest';
import { expectError } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';
import { advanceClock, runInParallel } from '../support/timing.js';

const { it } = await startTestServer();

async function createPeople(client, names: string[]) {
  for (const name of names) {
    await client.post('/people', { name });
    advanceClock(1);
  }
}

async function listNames(client, query = {}): Promise<string[]> {
  const { items, nextCursor } = (await client.get('/people', query)).body;
  const laterNames = nextCursor ? await listNames(client, { ...query, cursor: nextCursor }) : [];
  return [...items.map(person => person.name), ...laterNames];
}

describe('creating and renaming', () => {
  it('creates a person with a normalised name and no faces', async ({ client }) => {
    expect(await client.post('/people', { name: '  Zoe\u0308  Test ' })).toMatchObject({
      status: 201,
      body: { name: 'Zoë Test', nameLower: 'zoë test', faceCount: 0, thumbnailImageId: null },
    });
  });

  it.for([`<b>Zoë & 김민준</b> '); --`, '007', '1e3', 'true', 'null', '[1]', 'Test, Ana', 'A+B'])(
    'stores and finds %j as text',
    async (name, { client }) => {
      await createPeople(client, [name]);
      expect(await listNames(client, { search: name })).toEqual([name]);
    },
  );

  it('rejects a blank name', async ({ client }) => {
    expectError(await client.post('/people', { name: '  ' }), 400, 'VALIDATION_FAILED');
  });

  it('rejects a name that is taken in another case', async ({ client }) => {
    await createPeople(client, ['Иван']);
    expectError(await client.post('/people', { name: 'иВАН' }), 409, 'NAME_TAKEN');
  });

  it('creates one person from simultaneous retries', async ({ client }) => {
    const retryingClient = client.withIdempotencyKey();
    const responses = await runInParallel(3, () => retryingClient.post('/people', { name: 'Ana' }));

    expect(responses.map(response => response.status)).toEqual([201, 201, 201]);
    expect(await listNames(client)).toEqual(['Ana']);
  });

  it('rejects an idempotency key that created another person', async ({ client }) => {
    const retryingClient = client.withIdempotencyKey();
    await retryingClient.post('/people', { name: 'Ana' });
    expectError(await retryingClient.post('/people', { name: 'Ben' }), 400, 'VALIDATION_FAILED');
  });

  it("changes the case of a person's own name", async ({ client }) => {
    const { id } = await client.enrollPerson('ana');
    expect((await client.patch(`/people/${id}`, { name: 'Ana' })).body.name).toBe('Ana');
  });

  it("rejects a rename to another person's name", async ({ client }) => {
    await createPeople(client, ['Ana']);
    const { id } = await client.enrollPerson('Ben');
    expectError(await client.patch(`/people/${id}`, { name: 'ANA' }), 409, 'NAME_TAKEN');
  });
});

describe('listing', () => {
  const NAMES = ['Zoe', 'Ana Test', 'Émile', 'anatole', '100%', 'Diana'];

  it('pages alphabetically, ignoring case and accents', async ({ client }) => {
    await createPeople(client, NAMES);
    expect(await listNames(client, { limit: 2 })).toEqual([
      '100%',
      'Ana Test',
      'anatole',
      'Diana',
      'Émile',
      'Zoe',
    ]);
  });

  it('pages newest first', async ({ client }) => {
    await createPeople(client, NAMES);
    expect(await listNames(client, { sort: 'newest', limit: 4 })).toEqual(NAMES.toReversed());
  });

  it.for([
    ['ANA', ['Ana Test', 'anatole']],
    ['ana t', ['Ana Test']],
    ['emi', ['Émile']],
    ['100%', ['100%']],
    ['test', []],
    ['%', []],
    ['_', []],
  ])('searches for the prefix %j', async ([search, expectedNames], { client }) => {
    await createPeople(client, NAMES);
    expect(await listNames(client, { search })).toEqual(expectedNames);
  });

  it('lists everyone for an empty search', async ({ client }) => {
    await createPeople(client, NAMES);
    expect(await listNames(client, { search: '' })).toHaveLength(NAMES.length);
  });

  it('rejects a malformed cursor', async ({ client }) => {
    expectError(await client.get('/people', { cursor: 'page-2' }), 400, 'VALIDATION_FAILED');
  });
});
