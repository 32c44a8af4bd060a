import { type ReactElement, useReducer } from 'react';

import { HeaderButton } from '@app/components/HeaderButton';
import type { ItemDraft } from '@app/domain/itemDraft';
import { createPhotoBatch, reducePhotoBatch } from '@app/domain/photoBatch';
import type { Space } from '@app/domain/space';
import { useSettings } from '@app/hooks/useSettings';
import { ThemeProvider } from '@app/theme/ThemeProvider';

import { useBatchSaves } from '../hooks/useBatchSaves';
import { useLibraryPicker } from '../hooks/useLibraryPicker';
import { usePhotoImports } from '../hooks/usePhotoImports';
import { CameraStep } from './CameraStep';
import { NamingStep } from './NamingStep';
import { QuickAddHeader } from './QuickAddHeader';

type Props = { space: Space; initialDrafts: ItemDraft[] };

export function QuickAddSteps({ space, initialDrafts }: Props): ReactElement {
  const { accentHex } = useSettings();
  const [batch, dispatch] = useReducer(
    reducePhotoBatch,
    initialDrafts,
    createPhotoBatch,
  );
  const { photos, selectedId } = batch;
  const imports = usePhotoImports(space.id, dispatch);
  const saves = useBatchSaves({ space, photos, imports, dispatch });
  const libraryPicker = useLibraryPicker(sourcePaths => {
    sourcePaths.forEach(path => imports.addPhoto(Promise.resolve(path)));
    dispatch({ type: 'naming_started' });
  });
  const selectedPhoto = photos.find(photo => photo.id === selectedId);

  if (!selectedPhoto) {
    return (
      <ThemeProvider theme="dark" accentHex={accentHex}>
        <QuickAddHeader spaceName={space.name} />
        <CameraStep
          batch={batch}
          imports={imports}
          libraryPicker={libraryPicker}
          dispatch={dispatch}
        />
      </ThemeProvider>
    );
  }
  return (
    <>
      <QuickAddHeader
        spaceName={space.name}
        right={
          <HeaderButton
            label="Done"
            isPrimary
            isDisabled={saves.isFinishing}
            onPress={saves.finishBatch}
          />
        }
      />
      <NamingStep
        batch={batch}
        photo={selectedPhoto}
        imports={imports}
        isFinishing={saves.isFinishing}
        dispatch={dispatch}
        onSubmit={() => saves.submitPhoto(selectedPhoto)}
      />
    </>
  );
}
