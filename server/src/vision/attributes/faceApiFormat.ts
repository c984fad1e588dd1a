import type { TensorFormat } from '../sampling.js';

/** Input of the age_gender and face_expression models. */
export const FACE_API_FORMAT: TensorFormat = {
  width: 112,
  height: 112,
  channelOrder: 'rgb',
  mean: [122.782, 117.001, 104.298],
  scale: 1 / 255,
  antialias: true,
};
