import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

export interface Shutter {
  /** Gives the file's URI. */
  shoot(): Promise<string>;
}

interface ViewfinderProps {
  facing: 'back' | 'front';
  onReady(): void;
  onError(error: Error): void;
  ref: Ref<Shutter>;
}

/** Reach it only through `camera.ts`, and only with the camera permission granted. */
export function VisionViewfinder({ facing, onReady, onError, ref }: ViewfinderProps) {
  const device = useCameraDevice(facing);
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  const [isActive, setActive] = useState(true);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => setActive(state === 'active'));
    return () => listener.remove();
  }, []);

  useImperativeHandle(ref, () => ({
    async shoot() {
      const flashMode = device?.hasFlash ? 'auto' : 'off';
      const { filePath } = await output.capturePhotoToFile({ flashMode }, {});
      return `file://${filePath}`;
    },
  }));

  if (!device) return null;
  return (
    <Camera
      {...{ device, isActive, onError }}
      outputs={[output]}
      onStarted={onReady}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
