import { guestsNeedingPhoto, needingPhoto } from '@chapter/domain/photos/queue';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { searchPnms } from '@chapter/domain/search/pnms';
import { useMemo, useRef, useState } from 'react';
import { useRow, useRowsBy, useTable } from '@/data/hooks';
import { haptic } from '@/device/haptics';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { IconButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { QueryField } from '@/ui/QueryField';
import { Row } from '@/ui/Row';
import type { SearchHandle } from '@/ui/SearchField';
import { PnmAvatar } from './PnmAvatar';
import { usePhotoSources } from './use-photo-sources';
import { useSavePhoto } from './use-save-photo';

/** For whoever follows behind the door with a camera. A row leaves once it has a photo. */
export function PhotoQueue({ params }: ScreenProps<'PhotoQueue'>) {
  const { navigate } = useNavigator();
  const { toast } = useFeedback();
  const { take, choose, camera } = usePhotoSources();
  const savePhoto = useSavePhoto();
  const [query, setQuery] = useState('');
  const field = useRef<SearchHandle>(null);
  const event = useRow('events', params.eventId);
  const checkIns = useRowsBy('attendance', 'eventId', event?.id);
  const pnms = useTable('pnms');
  const waiting = useMemo(
    () => (event ? guestsNeedingPhoto(pnms, checkIns) : needingPhoto([...pnms.values()])),
    [event, pnms, checkIns],
  );
  const shown = useMemo(() => (query ? searchPnms(waiting, query) : waiting), [waiting, query]);

  const saveFor = (pnm: Pnm) => async (photo: string) => {
    await savePhoto(pnm.id, photo);
    haptic('success');
    field.current?.replace('');
    toast(`Photo of ${fullName(pnm)} saved`, { undo: () => savePhoto(pnm.id, null) });
  };

  return (
    <Page
      title="Needs a photo"
      subtitle={[event?.title, `${waiting.length} to go`].filter(Boolean).join(' · ')}
      scroll={false}
      toolbar={<QueryField ref={field} onSearch={setQuery} placeholder="Find a PNM" />}
    >
      <List
        items={shown}
        query={query}
        keyOf={({ id }) => id}
        gap="sm"
        renderItem={(pnm) => (
          <Row
            card
            compact
            title={fullName(pnm)}
            subtitle={[pnm.pnmNumber && `#${pnm.pnmNumber}`, pnm.hometown]
              .filter(Boolean)
              .join(' · ')}
            leading={<PnmAvatar pnm={pnm} />}
            onPress={() => navigate('Pnm', { id: pnm.id })}
            trailing={
              <>
                <IconButton
                  icon="images-outline"
                  label={`Choose a photo of ${fullName(pnm)}`}
                  onPress={() => choose(saveFor(pnm))}
                />
                <IconButton
                  icon="camera"
                  variant="primary"
                  label={`Take a photo of ${fullName(pnm)}`}
                  onPress={() => take(fullName(pnm), saveFor(pnm))}
                />
              </>
            }
          />
        )}
        empty={
          waiting.length > 0 ? (
            <EmptyState
              icon="search-outline"
              title="No match"
              message="They may have a photo already. Try fewer letters."
            />
          ) : (
            <EmptyState
              icon="camera-outline"
              title="Nobody needs a photo"
              message={`PNMs with no photo appear here as they ${event ? 'check in' : 'are added'}.`}
            />
          )
        }
      />
      {camera}
    </Page>
  );
}
