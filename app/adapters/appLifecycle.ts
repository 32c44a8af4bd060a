import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, Unsubscribe } from '@app/services/systemServices';

function subscribeToStates(
  states: AppStateStatus[],
  listener: () => void,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (states.includes(state)) {
      listener();
    }
  });
  return () => subscription.remove();
}

export const appLifecycle: AppLifecycle = {
  onForeground: listener => subscribeToStates(['active'], listener),
  // iOS can kill an inactive app from the app switcher before it reports `background`.
  onBackground: listener =>
    subscribeToStates(['inactive', 'background'], listener),
};
