import pLimit from 'p-limit';
import { type Dispatch, useState } from 'react';

import { tryDeletePath } from '@app/db/writes/photoFiles';
import { createId } from '@app/domain/id';
import { toOperationError } from '@app/domain/operationError';
import type { BatchAction, BatchPhoto } from '@app/domain/photoBatch';
import { useWriteErrorToast } from '@app/hooks/useWriteErrorToast';
import type { EndpointError } from '@app/redux/api';
import {
  useDeleteDraftsMutation,
  useSaveDraftPhotoMutation,
} from '@app/redux/endpoints/drafts';
import { useServices } from '@app/services/ServicesContext';

export type PhotoImports = {
  /** One for each photo that failed since `clearErrors`. */
  errors: EndpointError[];
  clearErrors(): void;
  /** Adds a photo to the batch now, and saves it as a draft once its temporary file exists. */
  addPhoto(sourcePath: Promise<string>): void;
  /** Resolves to the `photoPath`, or to null if the photo failed or was discarded. */
  waitForImport(photo: BatchPhoto): Promise<string | null>;
  /** Deletes the drafts and files of the photos, at any stage of their import. `onError` defaults to a toast. */
  discardPhotos(
    ids: string[],
    onError?: (error: EndpointError) => void,
  ): Promise<void>;
};

export function usePhotoImports(
  spaceId: string,
  dispatch: Dispatch<BatchAction>,
): PhotoImports {
  const services = useServices();
  const showWriteError = useWriteErrorToast();
  const [saveDraftPhoto] = useSaveDraftPhotoMutation();
  const [deleteDrafts] = useDeleteDraftsMutation();
  const [errors, setErrors] = useState<EndpointError[]>([]);
  // Only one import is in the write queue at a time, so a save never waits for the rest.
  const [enqueueImport] = useState(() => pLimit(1));
  const [importsById] = useState(new Map<string, Promise<string | null>>());
  const [discardedIds] = useState(new Set<string>());

  function failImport(id: string, error: EndpointError): null {
    if (!discardedIds.has(id)) {
      dispatch({ type: 'removed', id });
      setErrors(previousErrors => [...previousErrors, error]);
    }
    return null;
  }

  async function runImport(
    id: string,
    sourcePath: string,
  ): Promise<string | null> {
    if (discardedIds.has(id)) {
      await tryDeletePath(services, sourcePath);
      return null;
    }
    const { data: photoPath, error } = await saveDraftPhoto({
      draft: { id, source: 'quick_add', spaceId, formJson: null },
      sourcePath,
    });
    if (error) {
      return failImport(id, error);
    }
    dispatch({ type: 'imported', id, photoPath });
    return photoPath;
  }

  function addPhoto(sourcePath: Promise<string>): void {
    const id = createId();
    dispatch({ type: 'added', id });
    const photoImport = sourcePath.then(
      path => enqueueImport(runImport, id, path),
      (exception: unknown) => {
        services.crashReporter.captureException(exception);
        return failImport(id, toOperationError(exception));
      },
    );
    importsById.set(id, photoImport);
  }

  async function waitForImport(photo: BatchPhoto): Promise<string | null> {
    const photoPath = await (importsById.get(photo.id) ?? photo.photoPath);
    return discardedIds.has(photo.id) ? null : photoPath;
  }

  async function discardPhotos(
    ids: string[],
    onError = showWriteError,
  ): Promise<void> {
    ids.forEach(id => discardedIds.add(id));
    // The write queue runs this after the import in progress, so it deletes that draft too.
    const { error } = await deleteDrafts(ids);
    if (error) {
      onError(error);
    }
  }

  return {
    errors,
    clearErrors: () => setErrors([]),
    addPhoto,
    waitForImport,
    discardPhotos,
  };
}
