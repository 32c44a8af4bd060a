import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

const removeSubscription = jest.fn();
const addEventListener = jest
  .spyOn(AppState, 'addEventListener')
  .mockReturnValue({ remove: removeSubscription });

beforeEach(() => jest.clearAllMocks());

it.each([
  ['onForeground', 1, 'active'],
  ['onForeground', 0, 'inactive'],
  ['onForeground', 0, 'background'],
  ['onBackground', 0, 'active'],
  ['onBackground', 1, 'inactive'],
  ['onBackground', 1, 'background'],
] as const)(
  'calls an %s listener %i times for the state %s',
  (methodName, expectedCallCount, state) => {
    const listener = jest.fn();
    appLifecycle[methodName](listener);
    const [, emitState] = addEventListener.mock.calls[0];

    emitState(state);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('removes the subscription on unsubscribe', () => {
  const unsubscribe = appLifecycle.onForeground(jest.fn());

  unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
