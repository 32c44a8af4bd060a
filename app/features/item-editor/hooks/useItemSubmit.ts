import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Item } from '@app/domain/item';
import { type ItemFormValues, toItemFields } from '@app/domain/itemForm';
import type { ItemTransition } from '@app/domain/itemTransitions';
import { getFieldErrors } from '@app/domain/operationError';
import type { Space } from '@app/domain/space';
import type { FieldErrors } from '@app/domain/validation';
import { useDisposalPrompt } from '@app/hooks/useDisposalPrompt';
import { useSpaces } from '@app/hooks/useSpaces';
import { useWriteErrorToast } from '@app/hooks/useWriteErrorToast';
import type { EndpointError } from '@app/redux/api';
import { useSaveItemMutation } from '@app/redux/endpoints/items';

type Options = {
  itemId: string;
  getValues(): ItemFormValues;
  waitForPhoto(): Promise<void>;
  onInvalid(errors: FieldErrors): void;
};

type SubmitStatus = 'editing' | 'saving' | 'saved';

type SaveListener = (toastMessage: string, savedItem: Item) => void;

type ItemSubmit = {
  submitStatus: SubmitStatus;
  submitForm(onSaved: SaveListener): Promise<void>;
};

/** Names the space of a new item, because the screen under the editor may not show it. */
function describeSave(
  { updatedItem, statusChange }: ItemTransition,
  spaces: Space[],
): string {
  const isNewItem = statusChange?.fromStatus === null;
  const space = spaces.find(({ id }) => id === updatedItem.spaceId);
  return isNewItem && space
    ? `“${updatedItem.name}” added to ${space.name}`
    : `“${updatedItem.name}” saved`;
}

export function useItemSubmit({
  itemId,
  getValues,
  waitForPhoto,
  onInvalid,
}: Options): ItemSubmit {
  const navigation = useNavigation();
  const spaces = useSpaces();
  const promptDisposal = useDisposalPrompt();
  const showWriteError = useWriteErrorToast();
  const [saveItem] = useSaveItemMutation();
  const [submitStatus, setSubmitStatus] = useState<SubmitStatus>('editing');

  function reportError(error: EndpointError): void {
    const fieldErrors = getFieldErrors(error);
    if (fieldErrors) {
      onInvalid(fieldErrors);
    } else {
      showWriteError(error);
    }
  }

  async function submitForm(onSaved: SaveListener): Promise<void> {
    setSubmitStatus('saving');
    await waitForPhoto();
    // The user can discard the form during a slow resize.
    if (!navigation.isFocused()) {
      setSubmitStatus('editing');
      return;
    }
    const result = await saveItem({
      itemId,
      fields: toItemFields(getValues()),
    });
    if (result.error) {
      setSubmitStatus('editing');
      reportError(result.error);
      return;
    }
    setSubmitStatus('saved');
    const { updatedItem, statusChange } = result.data;
    const message = describeSave(result.data, spaces);
    const isDisposal = statusChange?.toStatus === 'organized';
    onSaved(
      isDisposal ? await promptDisposal([itemId], message) : message,
      updatedItem,
    );
  }

  return { submitStatus, submitForm };
}
