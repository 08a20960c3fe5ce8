import { bidColumns } from '@chapter/domain/bids/board';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useCallback, useMemo, useState } from 'react';
import { useCan, useChapter, useRow, useRows } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Inline, Stack } from '@/ui/Layout';
import { Page } from '@/ui/Page';
import { QueryField } from '@/ui/QueryField';
import { Text } from '@/ui/Text';
import { MoveBidSheet } from '../MoveBidSheet';
import { useBidMoves } from '../use-bid-moves';
import { Columns } from './Columns';

export function BidBoard() {
  const { navigate } = useNavigator();
  const { bidStages } = useChapter();
  const pnms = useRows('pnms');
  const canMove = useCan('moveBids');
  const canEditStages = useCan('manageChapter');
  const moves = useBidMoves();
  const [query, setQuery] = useState('');
  const [withCut, setWithCut] = useState(false);
  const [tappedId, setTappedId] = useState<string>();
  const tapped = useRow('pnms', tappedId);
  const columns = useMemo(
    () => bidColumns(bidStages, pnms, { query, withCut, moving: moves.moving }),
    [bidStages, pnms, query, withCut, moves.moving],
  );
  const openProfile = useCallback(({ id }: Pnm) => navigate('Pnm', { id }), [navigate]);
  const openSheet = useCallback(({ id }: Pnm) => setTappedId(id), []);

  const actions = canEditStages && (
    <IconButton
      icon="options-outline"
      label="Edit bid stages"
      onPress={() => navigate('BidStages')}
    />
  );
  if (pnms.length === 0) {
    return (
      <Page title="Bids" actions={actions}>
        <EmptyState
          icon="ribbon-outline"
          title="No PNMs yet"
          message="Each PNM who is added gets a card on this board."
        />
      </Page>
    );
  }

  const toolbar = (
    <>
      <Inline>
        <Stack grow>
          <QueryField placeholder="Search PNMs" onSearch={setQuery} />
        </Stack>
        <Chip label="Show cut" selected={withCut} onPress={() => setWithCut(!withCut)} />
      </Inline>
      {query ? (
        // On a phone, the matches may be in a column that is off the screen.
        <Text variant="meta">{describeMatches(columns)}</Text>
      ) : (
        canMove && <Text variant="meta">Drag a card by its handle, or tap it to move it.</Text>
      )}
    </>
  );

  return (
    <Page title="Bids" actions={actions} toolbar={toolbar} scroll={false} fullWidth>
      <Columns
        columns={columns}
        query={query}
        onOpen={canMove ? openSheet : openProfile}
        onMove={canMove ? moves.move : undefined}
      />
      {tapped && (
        <MoveBidSheet
          pnm={tapped}
          moves={moves}
          more={[
            { label: 'Open profile', icon: 'person-outline', onPress: () => openProfile(tapped) },
          ]}
          onClose={() => setTappedId(undefined)}
        />
      )}
    </Page>
  );
}

function describeMatches(columns: ReturnType<typeof bidColumns>): string {
  const found = columns.filter(({ pnms }) => pnms.length > 0);
  return found.map(({ stage, pnms }) => `${pnms.length} in ${stage}`).join(', ') || 'No matches';
}
