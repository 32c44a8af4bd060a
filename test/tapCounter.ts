// submitEditing is a tap on the keyboard's return key.
const TAP_EVENT_NAMES = ['press', 'longPress', 'submitEditing'];

let tapCount = 0;

export function recordEvent(eventName: string) {
  if (TAP_EVENT_NAMES.includes(eventName)) {
    tapCount += 1;
  }
}

/** Returns the number of taps that `performActions` fires through `userActions`. */
export async function countTaps(performActions: () => Promise<unknown>) {
  const initialTapCount = tapCount;
  await performActions();
  return tapCount - initialTapCount;
}
