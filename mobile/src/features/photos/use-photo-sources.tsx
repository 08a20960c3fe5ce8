import { useState, type ComponentProps } from 'react';
import { Keyboard } from 'react-native';
import { Viewfinder } from '@/device/camera';
import { openSettings } from '@/device/open-url';
import {
  compressPhoto,
  mayUseCamera,
  pickFromLibrary,
  shootWithSystemCamera,
} from '@/device/photos';
import { useFeedback } from '@/ui/feedback';
import { CameraSheet } from './CameraSheet';

type OnPhoto = (base64: string) => unknown;

/** The camera and the library. Draw `camera` anywhere on the screen. Failures are shown. */
export function usePhotoSources() {
  const { attempt, confirm } = useFeedback();
  const [sheet, setSheet] = useState<ComponentProps<typeof CameraSheet>>();
  const [compressing, setCompressing] = useState(false);

  async function offerSettings() {
    const wanted = await confirm({
      title: 'Camera access is off',
      message: 'Allow it in Settings to take photos. Profiles still save without one.',
      action: 'Open Settings',
      cancel: 'Not now',
    });
    if (wanted) await openSettings?.();
    return null;
  }

  async function shoot(title: string) {
    Keyboard.dismiss();
    if (!(await mayUseCamera())) return offerSettings();
    if (!Viewfinder) return shootWithSystemCamera();
    const uri = await new Promise<string | null>((onDone) => setSheet({ title, onDone }));
    setSheet(undefined);
    return uri;
  }

  const deliver = (picking: Promise<string | null>, onPhoto: OnPhoto) =>
    attempt(async () => {
      const uri = await picking;
      if (!uri) return;
      setCompressing(true);
      await onPhoto(await compressPhoto(uri).finally(() => setCompressing(false)));
    });

  return {
    take: (title: string, onPhoto: OnPhoto) => deliver(shoot(title), onPhoto),
    choose: (onPhoto: OnPhoto) => deliver(pickFromLibrary(), onPhoto),
    compressing,
    camera: sheet && <CameraSheet {...sheet} />,
  };
}
