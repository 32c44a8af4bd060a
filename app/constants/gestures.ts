/** The platforms' longest interval between the taps of a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;
