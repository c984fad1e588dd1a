import type { Schemas } from '../http/types.js';
import { MAX_CLOSED_EAR, MIN_OPEN_EAR } from '../vision/eyes/thresholds.js';
import {
  MAX_CENTER_NOSE_OFFSET,
  MIN_LIVENESS_SCORE,
  MIN_TURN_NOSE_OFFSET,
} from '../vision/liveness/thresholds.js';
import { MAX_MATCH_DISTANCE } from '../vision/matching.js';
import type { AccountRow } from './AccountRepository.js';

const THRESHOLDS: Schemas['Thresholds'] = {
  maxMatchDistance: MAX_MATCH_DISTANCE,
  minLivenessScore: MIN_LIVENESS_SCORE,
  maxClosedEar: MAX_CLOSED_EAR,
  minOpenEar: MIN_OPEN_EAR,
  minTurnNoseOffset: MIN_TURN_NOSE_OFFSET,
  maxCenterNoseOffset: MAX_CENTER_NOSE_OFFSET,
};

export function toAccountResponse(account: AccountRow): Schemas['Account'] {
  return {
    id: account.id,
    email: account.email,
    createdAt: account.createdAt.toISOString(),
    winkEnabled: account.winkEnabled,
    thresholds: THRESHOLDS,
  };
}
