import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCan } from '@/data/hooks';
import { Avatar } from '@/ui/Avatar';
import { useFeedback } from '@/ui/feedback';
import { Sheet } from '@/ui/Sheet';
import { Tap } from '@/ui/Tap';
import { PhotoButton } from './PhotoButton';
import { usePhoto } from './use-photo';
import { useSavePhoto } from './use-save-photo';

/** The photo on a PNM's page. Everyone can enlarge it, and execs can change it. */
export function PnmPhoto({ pnm, size = 96 }: { pnm: Pnm; size?: number }) {
  const { attempt, confirm } = useFeedback();
  const mayChange = useCan('managePnms');
  const savePhoto = useSavePhoto();
  const [viewing, setViewing] = useState(false);
  const face = { name: fullName(pnm), source: usePhoto(pnm, 'thumbnail'), size };
  const view = () => setViewing(true);

  async function change(photo: string | null) {
    const removal = { title: 'Remove this photo?', action: 'Remove', danger: true };
    if (!photo && !(await confirm(removal))) return;
    await attempt(() => savePhoto(pnm.id, photo), photo ? 'Photo saved' : 'Photo removed');
  }

  return (
    <>
      {mayChange ? (
        <PhotoButton {...face} hasPhoto={pnm.photoUrl !== null} onChange={change} onView={view} />
      ) : pnm.photoUrl ? (
        <Tap label="View photo" onPress={view}>
          <Avatar {...face} />
        </Tap>
      ) : (
        <Avatar {...face} />
      )}
      <Sheet visible={viewing} title={face.name} centered onClose={() => setViewing(false)}>
        <Enlarged pnm={pnm} thumbnail={face.source} />
      </Sheet>
    </>
  );
}

function Enlarged({ pnm, thumbnail }: { pnm: Pnm; thumbnail: { uri: string } | null }) {
  const source = usePhoto(pnm, 'full') ?? thumbnail;
  const alt = `Photo of ${fullName(pnm)}`;
  return <Image {...{ source, alt }} contentFit="contain" style={styles.enlarged} />;
}

const styles = StyleSheet.create({ enlarged: { width: '100%', aspectRatio: 3 / 4 } });
