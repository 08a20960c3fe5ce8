import { inviteCode } from '@chapter/domain/chapters/invite-code';
import { useChapter, useSession } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';
import { ChapterSetup } from './ChapterSetup';

/** Where an invite link leads. It fills in the code, and leaves the joining to the user. */
export function Join({ params }: ScreenProps<'Join'>) {
  const { phase } = useSession();
  return phase === 'member' ? <AlreadyIn code={params.code} /> : <ChapterSetup params={params} />;
}

function AlreadyIn({ code }: { code: string }) {
  const chapter = useChapter();
  const { backTo } = useNavigator();
  const isOwn = inviteCode.safeParse(code).data === chapter.inviteCode;
  return (
    <Page title="Invitation">
      <EmptyState
        icon="mail-open-outline"
        title={`You're already in ${chapter.name}`}
        message={
          isOwn ? undefined : 'To join another chapter, first leave this one from the More tab.'
        }
      >
        <Button label="Go to Home" onPress={() => backTo('Home')} />
      </EmptyState>
    </Page>
  );
}
