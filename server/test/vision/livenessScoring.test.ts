import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import fittedCalibration from '../../src/vision/liveness/calibration.json' with { type: 'json' };
import { scoreWithConfidence } from '../../src/vision/liveness/confidence.js';
import { mapCues, type ChallengeOutcome, type Cue } from '../../src/vision/liveness/scoring.js';

/** The fitted operating points, with each cue's log-odds as its only feature. */
const calibration = { ...fittedCalibration, cues: mapCues(() => ({ weights: [1], bias: 0 })) };

const arbitraryLogOdds = fc.record(
  mapCues(() => fc.integer({ min: -100, max: 100 }).map(value => value / 10)),
);
const arbitraryOutcome = fc.constantFrom('absent', 'passed', 'failed');

function scoreLogOdds(logOdds: Partial<Record<Cue, number>>, outcome: ChallengeOutcome) {
  return scoreWithConfidence(
    mapCues(cue => [logOdds[cue] ?? 0]),
    outcome,
    calibration,
  );
}

describe('the liveness score', () => {
  it('is the rounded weighted mean of the returned sub-scores', () => {
    fc.assert(
      fc.property(arbitraryLogOdds, arbitraryOutcome, (logOdds, outcome) => {
        const { score, subScores } = scoreLogOdds(logOdds, outcome);
        const { texture, color, frequency, model } = subScores;

        expect(score).toBe(
          Math.round((25 * texture + 15 * color + 20 * frequency + 40 * model) / 100),
        );
      }),
      { numRuns: 5000 },
    );
  });

  it('is live from 70 upwards', () => {
    const results = Array.from({ length: 200 }, (_, index) =>
      scoreLogOdds({ model: index / 10 - 10 }, 'absent'),
    );

    expect(results.findLast(({ verdict }) => verdict === 'spoof').score).toBe(69);
    expect(results.find(({ verdict }) => verdict === 'live').score).toBe(70);
  });

  it('maps neutral evidence to a sub-score of 70', () => {
    expect(scoreLogOdds({}, 'absent').subScores).toMatchObject({
      texture: 70,
      color: 70,
      frequency: 70,
    });
  });

  it('accepts neutral evidence only with a passed challenge', () => {
    expect(scoreLogOdds({}, 'absent').verdict).toBe('spoof');
    expect(scoreLogOdds({}, 'passed').verdict).toBe('live');
  });

  it('raises only the model sub-score for a passed challenge', () => {
    const { model, ...classicalSubScores } = scoreLogOdds({}, 'absent').subScores;

    const { subScores } = scoreLogOdds({}, 'passed');

    expect(subScores.model).toBeGreaterThan(model);
    expect(subScores).toMatchObject(classicalSubScores);
  });

  it('is a spoof on clear passive evidence, even with a passed challenge', () => {
    expect(scoreLogOdds({ model: -4 }, 'passed').verdict).toBe('spoof');
  });

  it('is a spoof with a model sub-score of 0 whenever the challenge failed', () => {
    fc.assert(
      fc.property(arbitraryLogOdds, logOdds => {
        expect(scoreLogOdds(logOdds, 'failed')).toMatchObject({
          verdict: 'spoof',
          subScores: { model: 0 },
        });
      }),
    );
  });
});

describe('the liveness confidence', () => {
  it.each([
    { verdict: 'live', outcome: 'absent', weakLogOdds: 2, strongLogOdds: 6 },
    { verdict: 'live', outcome: 'passed', weakLogOdds: 0, strongLogOdds: 6 },
    { verdict: 'spoof', outcome: 'absent', weakLogOdds: -1, strongLogOdds: -6 },
    { verdict: 'spoof', outcome: 'failed', weakLogOdds: 2, strongLogOdds: -2 },
  ] as const)(
    'of a $verdict verdict grows with the evidence when the challenge is $outcome',
    ({ verdict, outcome, weakLogOdds, strongLogOdds }) => {
      const weakResult = scoreLogOdds({ model: weakLogOdds }, outcome);
      const strongResult = scoreLogOdds({ model: strongLogOdds }, outcome);

      expect([weakResult.verdict, strongResult.verdict]).toEqual([verdict, verdict]);
      expect(strongResult.confidence).toBeGreaterThan(weakResult.confidence);
    },
  );

  it('of a spoof verdict is higher after a failed challenge', () => {
    const stillResult = scoreLogOdds({ model: -2 }, 'absent');

    expect(scoreLogOdds({ model: -2 }, 'failed').confidence).toBeGreaterThan(
      stillResult.confidence,
    );
  });
});
