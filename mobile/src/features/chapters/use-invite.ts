import { useChapter } from '@/data/hooks';
import { copyText } from '@/device/clipboard';
import { shareText } from '@/device/share';
import { useFeedback } from '@/ui/feedback';
import { usePublicUrl } from '../forms/use-public-url';

export function useInvite() {
  const { name, inviteCode: code } = useChapter();
  const { attempt, toast } = useFeedback();
  const link = `${usePublicUrl()}/app/join/${code}`;
  return {
    code,
    link,
    copyCode: () => attempt(() => copyText(code), 'Code copied'),
    copyLink: () => attempt(() => copyText(link), 'Link copied'),
    share: () =>
      attempt(async () => {
        const outcome = await shareText(`Join ${name} for recruitment with code ${code}: ${link}`);
        if (outcome === 'copied') toast('Invitation copied');
      }),
  };
}
