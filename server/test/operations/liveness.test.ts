import { describe, expect } from 'vitest';
import { createChallengeFrames, createHeadFrame } from '../fixtures/headTurn.js';
import { createPrintFrame } from '../fixtures/print.js';
import { expectError } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';

const { it } = await startTestServer();

const challengeDirections = ['left', 'right', 'left'];
const image = await createHeadFrame('center');
const challengeFrames = await createChallengeFrames(challengeDirections);

const checkLiveness = (client, fields = {}) =>
  client.upload('/liveness', { image, challengeDirections, challengeFrames, ...fields });

describe('liveness', () => {
  it('names the enrolled person when live', async ({ client }) => {
    await client.enrollPerson('Ana', image);
    expect((await checkLiveness(client)).body).toMatchObject({
      matchedNames: ['Ana'],
      resultJson: { verdict: 'live', challengePassed: true, identity: { name: 'Ana' } },
    });
  });

  it('gives a live stranger an identity with no name', async ({ client }) => {
    expect((await checkLiveness(client)).body.resultJson.identity).toEqual({ confidence: 0 });
  });

  it('stores the frontal frame, and no other frame or embedding', async ({ client, listFiles }) => {
    const { body } = await checkLiveness(client);
    expect(listFiles()).toEqual([body.inputImageRefs[0]]);
    expect(body.resultJson).not.toHaveProperty('embedding');
  });

  it('names nobody for a print of an enrolled person', async ({ client }) => {
    const print = await createPrintFrame();
    await client.enrollPerson('Ana', print);
    const { body } = await checkLiveness(client, {
      image: print,
      challengeFrames: Array(5).fill(print),
    });

    expect(body).toMatchObject({ matchedNames: [], resultJson: { verdict: 'spoof' } });
    expect(body.resultJson).not.toHaveProperty('identity');
  });

  it.for([0, 1])('fails a challenge with %i frames', async (frameCount, { client }) => {
    const { body } = await checkLiveness(client, {
      challengeFrames: challengeFrames.slice(0, frameCount),
    });
    expect(body.resultJson).toMatchObject({ verdict: 'spoof', challengePassed: false });
  });

  it('scores a still image without a challenge', async ({ client }) => {
    const { body } = await client.upload('/liveness', { image });
    expect(body.resultJson.challengePassed).toBeNull();
  });

  it.for([[[]], [['left', 'right']], [['left', 'left', 'left']]])(
    'rejects frames with the directions %j',
    async ([directions], { client }) => {
      expectError(
        await checkLiveness(client, { challengeDirections: directions }),
        400,
        'VALIDATION_FAILED',
      );
    },
  );
});
