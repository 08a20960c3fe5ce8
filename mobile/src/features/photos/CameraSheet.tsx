import { Suspense, useRef, useState } from 'react';
import { Viewfinder } from '@/device/camera';
import type { Shutter } from '@/device/VisionViewfinder';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { Loading } from '@/ui/Loading';
import { Sheet } from '@/ui/Sheet';

interface CameraSheetProps {
  title: string;
  /** Gets the file's URI, or null if no photo was taken. */
  onDone(uri: string | null): void;
}

export function CameraSheet({ title, onDone }: CameraSheetProps) {
  const { attempt, fail } = useFeedback();
  const shutter = useRef<Shutter>(null);
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [ready, setReady] = useState(false);
  const shoot = () => attempt(async () => onDone((await shutter.current?.shoot()) ?? null));
  const flip = () => setFacing(facing === 'back' ? 'front' : 'back');

  return (
    <Sheet
      visible
      title={title}
      scroll={false}
      onClose={() => onDone(null)}
      actions={
        <>
          <Button label="Flip" icon="camera-reverse-outline" variant="outline" onPress={flip} />
          <Button label="Take photo" icon="camera" grow disabled={!ready} onPress={shoot} />
        </>
      }
    >
      <Suspense fallback={<Loading message="Starting the camera" />}>
        {Viewfinder && (
          <Viewfinder ref={shutter} facing={facing} onReady={() => setReady(true)} onError={fail} />
        )}
      </Suspense>
    </Sheet>
  );
}
