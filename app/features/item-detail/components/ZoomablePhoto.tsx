import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  ResumableZoom,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';

import { ItemPhoto } from '@app/components/ItemPhoto';
import type { Item } from '@app/domain/item';

const MAX_ZOOM_SCALE = 4;

type Props = { item: Item; onSwipeDown(): void };

export function ZoomablePhoto({ item, onSwipeDown }: Props): ReactElement {
  const frame = useSafeAreaFrame();
  // Panning stops at the edges of the view, so the view takes the photo's shape once it loads.
  const [aspectRatio, setAspectRatio] = useState(frame.width / frame.height);

  function handleSwipe(direction: SwipeDirection): void {
    'worklet';
    if (direction === 'down') {
      scheduleOnRN(onSwipeDown);
    }
  }

  return (
    <ResumableZoom
      extendGestures
      maxScale={MAX_ZOOM_SCALE}
      onSwipe={handleSwipe}
    >
      <ItemPhoto
        photoPath={item.photoPath}
        label={`Photo of ${item.name}`}
        contentFit="contain"
        placeholderSize={64}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={[styles.photo, fitContainer(aspectRatio, frame)]}
      />
    </ResumableZoom>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: 'transparent' },
});
