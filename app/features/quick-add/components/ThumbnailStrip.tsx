import {
  type Dispatch,
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useContentMargin } from '@app/components/useContentMargin';
import type {
  BatchAction,
  BatchPhoto,
  PhotoBatch,
} from '@app/domain/photoBatch';

import { Thumbnail, THUMBNAIL_SIZE } from './Thumbnail';

const PRECEDING_THUMBNAIL_COUNT = 2;

type Props = { batch: PhotoBatch; dispatch: Dispatch<BatchAction> };

/** Keeps the selected photo in view, or the newest if none is selected. */
export function ThumbnailStrip({ batch, dispatch }: Props): ReactElement {
  const { photos, selectedId } = batch;
  const listRef = useRef<FlatList<BatchPhoto>>(null);
  const margin = useContentMargin();
  const isMotionReduced = useReducedMotion();
  const targetIndex =
    selectedId === null
      ? photos.length - 1
      : photos.findIndex(photo => photo.id === selectedId);

  const selectPhoto = useCallback(
    (id: string) => dispatch({ type: 'selected', id }),
    [dispatch],
  );

  const scrollToTarget = useCallback(() => {
    const firstIndex = Math.max(0, targetIndex - PRECEDING_THUMBNAIL_COUNT);
    listRef.current?.scrollToOffset({
      offset: firstIndex * THUMBNAIL_SIZE,
      animated: !isMotionReduced,
    });
  }, [targetIndex, isMotionReduced]);
  useEffect(scrollToTarget, [scrollToTarget]);

  return (
    <View role="radiogroup" aria-label="Photos" style={styles.strip}>
      <FlatList
        ref={listRef}
        horizontal
        data={photos}
        renderItem={({ item: photo, index }) => (
          <Thumbnail
            photo={photo}
            index={index}
            isSelected={photo.id === selectedId}
            onSelect={selectPhoto}
          />
        )}
        getItemLayout={(_photos, index) => ({
          index,
          length: THUMBNAIL_SIZE,
          offset: index * THUMBNAIL_SIZE,
        })}
        windowSize={3}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToTarget}
        contentContainerStyle={{ paddingHorizontal: margin - 2 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: THUMBNAIL_SIZE },
});
