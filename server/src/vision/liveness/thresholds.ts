/** The verdict is live when the integer score is at least this value. */
export const MIN_LIVENESS_SCORE = 70;

/** Minimum difference in `noseOffsetRatio` between a turn frame and the frontal frame. */
export const MIN_TURN_NOSE_OFFSET = 0.2;

/** Maximum difference in `noseOffsetRatio` between a centre frame and the frontal frame. */
export const MAX_CENTER_NOSE_OFFSET = 0.1;
