/** An eye is closed when its eye aspect ratio (EAR) is below this value. */
export const MAX_CLOSED_EAR = 0.2;

/** An eye is open when its eye aspect ratio (EAR) is above this value. */
export const MIN_OPEN_EAR = 0.25;
