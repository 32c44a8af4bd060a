import { trigger } from 'react-native-haptic-feedback';

import type { HapticFeedback } from '@app/services/systemServices';

export const hapticFeedback: HapticFeedback = {
  playSelection: () => trigger('selection'),
  playImpact: () => trigger('impactMedium'),
};
