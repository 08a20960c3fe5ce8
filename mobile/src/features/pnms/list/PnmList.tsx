import type { Pnm } from '@chapter/domain/pnms/schema';
import { useCallback, useEffect, useRef, useState } from 'react';
import * as z from 'zod';
import { useStored } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Fab } from '@/ui/Fab';
import { formatCount, plural } from '@/ui/format';
import { IconButton } from '@/ui/IconButton';
import { Inline, Stack } from '@/ui/Layout';
import { List, type ListHandle } from '@/ui/List';
import { Page } from '@/ui/Page';
import { QueryField } from '@/ui/QueryField';
import { FaceGrid } from '../../photos/FaceGrid';
import { PasteSelectSheet } from '../PasteSelectSheet';
import { BulkBar } from './BulkBar';
import { FilterBar } from './FilterBar';
import { ListedPnm } from './ListedPnm';
import { ListMenu } from './ListMenu';
import { NoMatches, NoPnmsYet } from './NobodyListed';
import { useChoices, useListing } from './use-listing';
import { useSelection } from './use-selection';

const flag = z.boolean();
const idOf = ({ id }: Pnm) => id;

interface PnmListProps {
  stage?: string;
  openId?: string;
  onOpen(pnm: Pnm): void;
}

export function PnmList({ stage, openId, onOpen }: PnmListProps) {
  const { navigate } = useNavigator();
  const [query, setQuery] = useState('');
  const [pasting, setPasting] = useState(false);
  const [faces, setFaces] = useStored('pnm-faces', flag, false);
  const chooser = useChoices(stage);
  const { shown, hiddenCut, total } = useListing(chooser, query);
  const selection = useSelection();
  const { add, active: selecting, allowed: manages } = selection;
  const startWith = useCallback(({ id }: Pnm) => add([id]), [add]);
  const list = useTopOnChange(JSON.stringify([chooser.sort, { ...chooser.choices, withCut: 0 }]));

  function selectPasted(ids: string[]) {
    selection.stop();
    add(ids);
    chooser.reset({ pasted: new Set(ids) });
  }

  const toolbar = total > 0 && (
    <>
      <Inline gap="xs">
        <Stack grow>
          <QueryField placeholder="Search PNMs" onSearch={setQuery} />
        </Stack>
        {!selecting && (
          <IconButton
            icon={faces ? 'list' : 'grid-outline'}
            label={faces ? 'Show as a list' : 'Show faces'}
            onPress={() => setFaces(!faces)}
          />
        )}
      </Inline>
      <FilterBar chooser={chooser} />
    </>
  );
  const empty =
    total === 0 ? (
      <NoPnmsYet />
    ) : (
      <NoMatches query={query} chooser={chooser} matchesCut={hiddenCut > 0} />
    );

  return (
    <Page
      title="PNMs"
      subtitle={
        total === 0
          ? undefined
          : shown.length === total
            ? `${formatCount(total)} in all`
            : `${formatCount(shown.length)} of ${formatCount(total)}`
      }
      scroll={false}
      actions={
        manages && (
          <ListMenu shown={shown} onSelect={() => add([])} onPaste={() => setPasting(true)} />
        )
      }
      toolbar={toolbar}
      fab={manages && !selecting && <Fab label="Add PNM" onPress={() => navigate('AddPnm')} />}
      footer={
        selecting && (
          <BulkBar
            pnms={selection.pnms}
            onSelectAll={() => add(shown.map(idOf))}
            onClose={selection.stop}
          />
        )
      }
    >
      {faces && !selecting && total > 0 ? (
        <FaceGrid pnms={shown} query={query} empty={empty} onOpen={onOpen} />
      ) : (
        <List
          ref={list}
          query={query}
          items={shown}
          keyOf={idOf}
          renderItem={(pnm) => (
            <ListedPnm
              pnm={pnm}
              ranked={chooser.sort === 'aiRank'}
              open={pnm.id === openId}
              checked={selecting ? selection.ids.has(pnm.id) : undefined}
              onPress={selecting ? selection.toggle : onOpen}
              onLongPress={manages ? startWith : undefined}
            />
          )}
          empty={empty}
          footer={
            hiddenCut > 0 && (
              <Button
                label={`Show ${plural(hiddenCut, 'cut PNM')}`}
                variant="quiet"
                onPress={() => chooser.change({ withCut: true })}
              />
            )
          }
        />
      )}
      {pasting && <PasteSelectSheet onSelect={selectPasted} onClose={() => setPasting(false)} />}
    </Page>
  );
}

/** Returns the list to its top for new filters, but not when the screen is merely uncovered. */
function useTopOnChange(question: string) {
  const list = useRef<ListHandle<Pnm>>(null);
  const answered = useRef(question);
  useEffect(() => {
    if (answered.current !== question) list.current?.scrollToOffset({ offset: 0, animated: false });
    answered.current = question;
  }, [question]);
  return list;
}
