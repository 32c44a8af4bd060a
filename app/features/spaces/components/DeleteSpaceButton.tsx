import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { ListSection } from '@app/components/ListSection';
import { useOverlays } from '@app/components/overlays/OverlayContext';
import { pluralize } from '@app/domain/formatting';
import type { Space } from '@app/domain/space';
import { useSpaces } from '@app/hooks/useSpaces';
import { useWriteErrorToast } from '@app/hooks/useWriteErrorToast';
import {
  useDeleteSpaceMutation,
  useLazyCountSpaceContentsQuery,
  useMergeSpacesMutation,
} from '@app/redux/endpoints/spaces';
import { useServices } from '@app/services/ServicesContext';

import { type DeleteSpaceChoice, DeleteSpaceSheet } from './DeleteSpaceSheet';

type Props = { space: Space; onDeleted(): void };

export function DeleteSpaceButton({ space, onDeleted }: Props): ReactElement {
  const { dialogPresenter } = useServices();
  const { showRootToast, showSheet } = useOverlays();
  const showWriteError = useWriteErrorToast();
  const otherSpaces = useSpaces().filter(({ id }) => id !== space.id);
  const [countSpaceContents] = useLazyCountSpaceContentsQuery();
  const [deleteSpace, deletion] = useDeleteSpaceMutation();
  const [mergeSpaces, merge] = useMergeSpacesMutation();

  function confirmDeletion(itemCount: number): Promise<boolean> {
    return dialogPresenter.requestConfirmation({
      title: `Delete “${space.name}”?`,
      message:
        itemCount === 0
          ? 'There’s nothing in this space.'
          : `Its ${pluralize(itemCount, 'item')} will be deleted too, with any photos. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  async function promptChoice(
    itemCount: number,
  ): Promise<DeleteSpaceChoice | undefined> {
    if (itemCount > 0 && otherSpaces.length > 0) {
      const choice = await showSheet<DeleteSpaceChoice>(closeSheet => (
        <DeleteSpaceSheet
          space={space}
          itemCount={itemCount}
          otherSpaces={otherSpaces}
          onSelect={closeSheet}
        />
      ));
      if (choice?.type !== 'delete_items') {
        return choice;
      }
    }
    return (await confirmDeletion(itemCount))
      ? { type: 'delete_items' }
      : undefined;
  }

  async function handlePress(): Promise<void> {
    const contents = await countSpaceContents(space.id);
    if (contents.error || contents.data === undefined) {
      showWriteError(contents.error ?? {});
      return;
    }
    const choice = await promptChoice(contents.data);
    if (!choice) {
      return;
    }
    const { error } = await (choice.type === 'move_items'
      ? mergeSpaces({
          sourceSpaceId: space.id,
          targetSpaceId: choice.targetSpaceId,
        })
      : deleteSpace(space.id));
    if (error) {
      showWriteError(error);
    } else {
      showRootToast({
        message:
          choice.type === 'move_items'
            ? `“${space.name}” deleted, ${pluralize(contents.data, 'item')} moved`
            : `“${space.name}” deleted`,
      });
      onDeleted();
    }
  }

  return (
    <ListSection>
      <Button
        label="Delete space"
        variant="destructive"
        isBusy={deletion.isLoading || merge.isLoading}
        onPress={handlePress}
      />
    </ListSection>
  );
}
