import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ConfirmationOptions } from '@app/services/DialogPresenter';
import { useServices } from '@app/services/ServicesContext';

const DEFAULT_CONFIRMATION: ConfirmationOptions = {
  title: 'Discard your changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen is removed with unsaved changes: by Cancel, the back
 * button or a swipe. Returns a function that closes the screen without asking.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  confirmation: ConfirmationOptions = DEFAULT_CONFIRMATION,
  onDiscard?: () => Promise<unknown>,
): () => void {
  const navigation = useNavigation();
  const { dialogPresenter } = useServices();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isClosing, async ({ data }) => {
    if (await dialogPresenter.requestConfirmation(confirmation)) {
      await onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  // In an effect, because the guard is lifted only after a render.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
