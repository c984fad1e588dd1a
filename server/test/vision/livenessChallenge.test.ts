import { describe, expect, it } from 'vitest';
import { isChallengePassed } from '../../src/vision/liveness/challenge.js';
import {
  MAX_CENTER_NOSE_OFFSET,
  MIN_TURN_NOSE_OFFSET,
} from '../../src/vision/liveness/thresholds.js';
import type { Side } from '../../src/vision/types.js';

const DIRECTIONS: Side[] = ['left', 'left', 'right'];
const FRAME_INDICES = [0, 1, 2, 3, 4];

function createFace(noseOffsetRatio: number) {
  return { noseOffsetRatio, embedding: Float32Array.of(1, 0) };
}

const frontalFace = createFace(0);
const passingFaces = [0.3, 0, 0.3, 0, -0.3].map(createFace);

describe('isChallengePassed', () => {
  it('passes turns that follow the directions', () => {
    expect(isChallengePassed(frontalFace, DIRECTIONS, passingFaces)).toBe(true);
  });

  it('passes offsets exactly at the thresholds', () => {
    const faces = passingFaces
      .with(0, createFace(MIN_TURN_NOSE_OFFSET))
      .with(1, createFace(MAX_CENTER_NOSE_OFFSET));

    expect(isChallengePassed(frontalFace, DIRECTIONS, faces)).toBe(true);
  });

  it('measures offsets from the frontal frame', () => {
    const faces = [0.4, 0.15, 0.4, 0.15, -0.1].map(createFace);

    expect(isChallengePassed(createFace(0.15), DIRECTIONS, faces)).toBe(true);
  });

  it.each([
    ['a turn that is too small', passingFaces.with(0, createFace(MIN_TURN_NOSE_OFFSET - 0.01))],
    ['a turn the wrong way', passingFaces.with(4, createFace(0.3))],
    ['no return to the centre', passingFaces.with(1, createFace(MAX_CENTER_NOSE_OFFSET + 0.01))],
    ['a missing last frame', passingFaces.slice(0, 4)],
    ['an extra frame', [...passingFaces, frontalFace]],
  ])('fails %s', (_, faces) => {
    expect(isChallengePassed(frontalFace, DIRECTIONS, faces)).toBe(false);
  });

  it.each(FRAME_INDICES)('fails another person in frame %i', index => {
    const stranger = { ...passingFaces[index], embedding: Float32Array.of(0, 1) };

    expect(isChallengePassed(frontalFace, DIRECTIONS, passingFaces.with(index, stranger))).toBe(
      false,
    );
  });

  it('fails directions that are all to one side', () => {
    const faces = passingFaces.with(4, createFace(0.3));

    expect(isChallengePassed(frontalFace, ['left', 'left', 'left'], faces)).toBe(false);
  });

  it('fails fewer than three directions', () => {
    expect(isChallengePassed(frontalFace, ['left', 'right'], passingFaces.slice(2))).toBe(false);
  });
});
