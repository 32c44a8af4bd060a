import { type Dispatch, type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { StatusControl } from '@app/components/StatusControl';
import { useContentMargin } from '@app/components/useContentMargin';
import { DOUBLE_TAP_TIMEOUT_MS } from '@app/constants/gestures';
import {
  type BatchAction,
  type BatchFields,
  type BatchPhoto,
  findNextUnnamedPhoto,
  type PhotoBatch,
} from '@app/domain/photoBatch';

import type { PhotoImports } from '../hooks/usePhotoImports';
import { ImportStatus } from './ImportStatus';
import { NameField } from './NameField';
import { PhotoPreview } from './PhotoPreview';
import { ThumbnailStrip } from './ThumbnailStrip';

// With less height above the keyboard, the thumbnails are hidden to leave room for the photo.
const COMPACT_HEIGHT = 330;
// Keeps the form clear of the bottom safe area while the keyboard is closed.
const MAX_PREVIEW_HEIGHT_RATIO = 0.45;

type Props = {
  batch: PhotoBatch;
  photo: BatchPhoto;
  imports: PhotoImports;
  isFinishing: boolean;
  dispatch: Dispatch<BatchAction>;
  onSubmit(): void;
};

export function NamingStep({
  batch,
  photo,
  imports,
  isFinishing,
  dispatch,
  onSubmit,
}: Props): ReactElement {
  const { photos } = batch;
  const marginHorizontal = useContentMargin();
  const maxHeight = useSafeAreaFrame().height * MAX_PREVIEW_HEIGHT_RATIO;
  const [isCompact, setIsCompact] = useState(false);
  const isRemovalLockedRef = useRef(false);

  function editFields(patch: Partial<BatchFields>): void {
    const fields = { ...photo.fields, ...patch };
    dispatch({ type: 'edited', id: photo.id, fields });
  }

  async function removePhoto(): Promise<void> {
    // The second tap of a double tap would remove the next photo.
    if (isRemovalLockedRef.current) {
      return;
    }
    isRemovalLockedRef.current = true;
    setTimeout(() => {
      isRemovalLockedRef.current = false;
    }, DOUBLE_TAP_TIMEOUT_MS);
    dispatch({ type: 'removed', id: photo.id });
    await imports.discardPhotos([photo.id]);
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={[styles.step, isFinishing && styles.disabled]}
    >
      <ScrollView
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="always"
        onLayout={({ nativeEvent }) =>
          setIsCompact(nativeEvent.layout.height < COMPACT_HEIGHT)
        }
        contentContainerStyle={styles.content}
      >
        <View style={[styles.preview, { marginHorizontal, maxHeight }]}>
          <PhotoPreview
            photo={photo}
            positionText={`${photos.indexOf(photo) + 1} of ${photos.length}`}
            isCompact={isCompact}
            onOpenCamera={() => dispatch({ type: 'selected', id: null })}
            onRemove={removePhoto}
          />
        </View>
        <ImportStatus
          photos={photos}
          imports={imports}
          style={{ marginHorizontal }}
        />
        {!isCompact && <ThumbnailStrip batch={batch} dispatch={dispatch} />}
        <View style={[styles.form, { marginHorizontal }]}>
          <NameField
            photo={photo}
            submitLabel={
              findNextUnnamedPhoto(photos, photo.id) ? 'Next' : 'Finish'
            }
            isBusy={isFinishing}
            onChangeName={name => editFields({ name })}
            onSubmit={onSubmit}
          />
          <StatusControl
            value={photo.fields.status}
            onChange={status => editFields({ status })}
          />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  disabled: { pointerEvents: 'none' },
  content: { flexGrow: 1, gap: 10, paddingTop: 2, paddingBottom: 8 },
  preview: { flexGrow: 1 },
  form: { gap: 8 },
});
