import { copyText } from '@/device/clipboard';
import { openUrl } from '@/device/open-url';
import { shareText } from '@/device/share';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { Inline } from '@/ui/Layout';
import { Text } from '@/ui/Text';

export function FormLink({ link }: { link: string }) {
  const { attempt, toast } = useFeedback();
  const small = { variant: 'outline', small: true, grow: true } as const;

  async function share() {
    if ((await shareText(link)) === 'copied') toast('Link copied');
  }

  return (
    <>
      <Text variant="secondary" selectable>
        {link}
      </Text>
      <Inline wrap>
        <Button
          {...small}
          label="Copy"
          spokenLabel="Copy link"
          icon="copy-outline"
          onPress={() => attempt(() => copyText(link), 'Link copied')}
        />
        <Button
          {...small}
          label="Share"
          spokenLabel="Share link"
          icon="share-outline"
          onPress={() => attempt(share)}
        />
        <Button
          {...small}
          label="Open"
          spokenLabel="Open link"
          icon="open-outline"
          onPress={() => attempt(() => openUrl(link))}
        />
      </Inline>
    </>
  );
}
