import { trigger } from 'react-native-haptic-feedback';

import { hapticFeedback } from './hapticFeedback';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['playSelection', 'selection'],
  ['playImpact', 'impactMedium'],
] as const)('maps %s to the feedback type %s', (methodName, expectedType) => {
  hapticFeedback[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
