import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import type { CameraViewProps, FlashMode } from '@app/services/photoServices';
import { useServices } from '@app/services/ServicesContext';

const FLASH_OPTIONS: Record<
  FlashMode,
  { label: string; icon: IconName; nextMode: FlashMode }
> = {
  auto: { label: 'Flash: automatic', icon: 'flash-auto', nextMode: 'on' },
  on: { label: 'Flash: on', icon: 'flash', nextMode: 'off' },
  off: { label: 'Flash: off', icon: 'flash-off', nextMode: 'auto' },
};

type Props = Pick<CameraViewProps, 'ref' | 'onReady' | 'onError'>;

export function Viewfinder(cameraProps: Props): ReactElement {
  const { CameraView } = useServices();
  const [flashMode, setFlashMode] = useState<FlashMode>('auto');
  const { label, icon, nextMode } = FLASH_OPTIONS[flashMode];
  return (
    <>
      <CameraView
        {...cameraProps}
        flashMode={flashMode}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.flashButton}>
        <IconButton
          label={label}
          icon={icon}
          onPress={() => setFlashMode(nextMode)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  flashButton: { position: 'absolute', top: 9, right: 9 },
});
