import { deletePnm } from '@chapter/domain/pnms/endpoints';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { useCan, useClient, useRow } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { IconButton } from '@/ui/IconButton';
import { Stack } from '@/ui/Layout';
import { Page } from '@/ui/Page';
import { PnmAttendance } from '../../attendance/PnmAttendance';
import { PnmBid } from '../../bids/PnmBid';
import { PnmThreadLink } from '../../chat/PnmThreadLink';
import { SuggestedInterests } from '../../interests/SuggestedInterests';
import { PnmMatches } from '../../matching/PnmMatches';
import { NoteComposer } from '../../notes/NoteComposer';
import { RecentNotes } from '../../notes/RecentNotes';
import { AvoidPairing } from '../../pairing/AvoidPairing';
import { PnmSummary } from '../../ranking/PnmSummary';
import { LinkedTasks } from '../../tasks/LinkedTasks';
import { PnmVotes } from '../../votes/PnmVotes';
import { About } from './About';
import { MissingPnm } from './MissingPnm';
import { ProfileCard } from './ProfileCard';
import { useJumps } from './use-jumps';

const PARTS = ['Notes', 'About', 'Matches', 'Progress'] as const;

interface PnmPageProps {
  /** May be the id of a profile that was merged into another. */
  id: string;
  /** Leaves the page of a PNM who has been deleted. */
  onGone(): void;
}

export function PnmPage({ id, onGone }: PnmPageProps) {
  const pnm = useRow('pnms', id);
  const { navigate } = useNavigator();
  const manages = useCan('managePnms');
  const { scrollRef, links, part } = useJumps(PARTS);
  if (!pnm) return <MissingPnm id={id} onLeave={onGone} />;

  return (
    <Page
      title={fullName(pnm)}
      scrollRef={scrollRef}
      toolbar={links}
      actions={
        manages && (
          <IconButton
            icon="create-outline"
            label="Edit PNM"
            onPress={() => navigate('EditPnm', { id: pnm.id })}
          />
        )
      }
    >
      <Stack gap="lg" {...part('Notes')}>
        <ProfileCard pnm={pnm} />
        <Card>
          <NoteComposer pnm={pnm} />
        </Card>
        <RecentNotes pnm={pnm} />
        <PnmThreadLink pnm={pnm} />
      </Stack>
      <Stack gap="lg" {...part('About')}>
        <About pnm={pnm} />
        <SuggestedInterests pnm={pnm} />
      </Stack>
      <Stack gap="lg" {...part('Matches')}>
        <PnmMatches pnm={pnm} />
        <AvoidPairing pnm={pnm} />
      </Stack>
      <Stack gap="lg" {...part('Progress')}>
        <LinkedTasks pnmId={pnm.id} />
        <PnmAttendance pnm={pnm} />
        <PnmSummary pnm={pnm} />
        <PnmVotes pnm={pnm} />
        <PnmBid pnm={pnm} />
        {manages && <DeleteButton pnm={pnm} onDeleted={onGone} />}
      </Stack>
    </Page>
  );
}

function DeleteButton({ pnm, onDeleted }: { pnm: Pnm; onDeleted(): void }) {
  const client = useClient();
  const { confirm, attempt } = useFeedback();

  async function remove() {
    const sure = await confirm({
      title: `Delete ${fullName(pnm)}?`,
      message:
        'Their notes, ballots, check-ins and chat thread go too, and this can’t be undone. To keep their history, move them to Cut.',
      action: 'Delete',
      danger: true,
    });
    const work = () => client.call(deletePnm, { params: { id: pnm.id } });
    if (sure && (await attempt(work, `Deleted ${fullName(pnm)}`))) onDeleted();
  }

  return <Button label="Delete PNM" variant="danger" icon="trash-outline" onPress={remove} />;
}
