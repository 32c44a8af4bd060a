import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@app/components/Button';
import { HeaderButton } from '@app/components/HeaderButton';
import { ListSection } from '@app/components/ListSection';
import { useOverlays } from '@app/components/overlays/OverlayContext';
import { ScreenHeader } from '@app/components/ScreenHeader';
import type { Item, ItemFields } from '@app/domain/item';
import type { ItemDraft } from '@app/domain/itemDraft';
import type { FieldErrors } from '@app/domain/validation';
import { useDiscardGuard } from '@app/hooks/useDiscardGuard';

import { findFirstInvalidField } from '../fieldErrorMessages';
import { useDraftCleanup } from '../hooks/useDraftCleanup';
import { useDraftPhoto } from '../hooks/useDraftPhoto';
import { useItemForm } from '../hooks/useItemForm';
import { useItemSubmit } from '../hooks/useItemSubmit';
import { useSpaceCreation } from '../hooks/useSpaceCreation';
import { DetailsSection } from './DetailsSection';
import { FormScrollView } from './FormScrollView';
import { FormTextField } from './FormTextField';
import { PhotoField } from './PhotoField';
import { PurchaseDateField } from './PurchaseDateField';
import { SpaceField } from './SpaceField';
import { StatusField } from './StatusField';

type Props = {
  itemId: string;
  isNewItem: boolean;
  initialFields: ItemFields;
  /** Unsaved values to restore over `initialFields`. */
  draft: ItemDraft | null;
  onAddAnother(savedItem: Item): void;
};

export function ItemForm({
  itemId,
  isNewItem,
  initialFields,
  draft,
  onAddAnother,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { showToast, showRootToast } = useOverlays();
  const form = useItemForm(initialFields, draft);
  const { isAdding, addPhoto, waitForPhoto } = useDraftPhoto(itemId, form);
  const openSpaceEditor = useSpaceCreation(form);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const { submitStatus, submitForm } = useItemSubmit({
    itemId,
    getValues: form.getValues,
    waitForPhoto,
    onInvalid: showErrors,
  });
  const closeScreen = useDiscardGuard(
    (form.hasChanges || isAdding) && submitStatus !== 'saved',
  );
  useDraftCleanup(itemId, waitForPhoto);

  function showErrors(errors: FieldErrors): void {
    form.setErrors(errors);
    setInvalidSubmitCount(count => count + 1);
    // spaceId is empty only while no space exists.
    if (findFirstInvalidField(errors) === 'spaceId') {
      openSpaceEditor();
    }
  }

  function saveAndClose(): void {
    submitForm(message => {
      showRootToast({ message });
      closeScreen();
    });
  }

  function saveAndAddAnother(): void {
    submitForm((message, savedItem) => {
      showToast({ message });
      onAddAnother(savedItem);
    });
  }

  const isSubmitting = submitStatus !== 'editing';
  return (
    <FormScrollView invalidSubmitCount={invalidSubmitCount}>
      <ScreenHeader
        title={isNewItem ? 'New Item' : 'Edit Item'}
        left={<HeaderButton label="Cancel" onPress={navigation.goBack} />}
        right={
          <HeaderButton
            label="Save"
            isPrimary
            isDisabled={isSubmitting}
            onPress={saveAndClose}
          />
        }
      />
      <PhotoField
        photoPath={form.values.photoPath}
        isAdding={isAdding}
        onAdd={addPhoto}
        onRemove={() => form.updateValues({ photoPath: null })}
      />
      <ListSection>
        <FormTextField
          form={form}
          fieldName="name"
          label="Name"
          placeholder="What is it?"
          autoFocus={initialFields.name === '' && !draft}
          returnKeyType="done"
        />
        <SpaceField form={form} onCreateSpace={openSpaceEditor} />
        <PurchaseDateField form={form} />
      </ListSection>
      <StatusField form={form} />
      <DetailsSection form={form} />
      {isNewItem && (
        <Button
          label="Save and add another"
          variant="secondary"
          isDisabled={isSubmitting}
          onPress={saveAndAddAnother}
        />
      )}
    </FormScrollView>
  );
}
