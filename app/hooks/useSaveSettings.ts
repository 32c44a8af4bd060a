import type { Settings } from '@app/domain/settings';
import { useUpdateSettingsMutation } from '@app/redux/endpoints/settings';

import { useWriteErrorToast } from './useWriteErrorToast';

/** Returns a function that saves `patch`, shows a failure, and resolves to whether it succeeded. */
export function useSaveSettings(): (
  patch: Partial<Settings>,
) => Promise<boolean> {
  const [updateSettings] = useUpdateSettingsMutation();
  const showWriteError = useWriteErrorToast();
  return async patch => {
    const { error } = await updateSettings(patch);
    if (error) {
      showWriteError(error);
    }
    return !error;
  };
}
