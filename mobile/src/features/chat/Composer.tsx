import { fullName } from '@chapter/domain/pnms/schema';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import * as z from 'zod';
import { messageOf } from '@/data/errors';
import { useClient, useRow, useStored } from '@/data/hooks';
import { Chip } from '@/ui/Chip';
import { ErrorLine } from '@/ui/form/Labelled';
import { MessageBox } from '@/ui/form/MessageBox';
import { IconButton } from '@/ui/IconButton';
import { Inline, Stack } from '@/ui/Layout';
import { useSingleTap } from '@/ui/use-single-tap';
import { MentionOffers } from './MentionOffers';
import { MentionSheet } from './MentionSheet';

const draftSchema = z.object({ text: z.string(), pnmId: z.string().optional() });
const BLANK: z.infer<typeof draftSchema> = { text: '' };

export function Composer({ channelId, onSent }: { channelId: string; onSent: () => void }) {
  const client = useClient();
  const [draft, setDraft] = useStored(`chat.draft.${channelId}`, draftSchema, BLANK);
  const mentioned = useRow('pnms', draft.pnmId);
  const [picking, setPicking] = useState(false);
  const [error, setError] = useState<string>();
  const box = useRef<TextInput>(null);
  // The chip that removes a mention takes the place of the offer, where a double tap would land.
  const changeMention = useSingleTap(setDraft);
  const isBlank = draft.text.trim() === '';

  async function send() {
    if (isBlank) return;
    // Emptied first, so that a second press sends nothing and typing can go straight on.
    setDraft(undefined);
    setError(undefined);
    try {
      await client.queue('sendMessage', {
        channelId,
        text: draft.text,
        mentionPnmId: mentioned?.id,
      });
      onSent();
    } catch (failure) {
      setDraft(draft);
      setError(messageOf(failure));
    }
  }

  return (
    <Stack gap="xs" grow>
      {error ? <ErrorLine message={error} /> : null}
      <MentionOffers
        text={draft.text}
        onPick={({ id }, text) => {
          changeMention({ text, pnmId: id });
          box.current?.focus();
        }}
      />
      {mentioned && (
        <Inline>
          <Chip
            icon="at"
            label={fullName(mentioned)}
            onRemove={() => changeMention({ text: draft.text })}
          />
        </Inline>
      )}
      <Inline gap="xs" align="flex-end">
        <IconButton icon="at" label="Mention a PNM" onPress={() => setPicking(true)} />
        <MessageBox
          ref={box}
          label="Message"
          value={draft.text}
          onChangeText={(text) => setDraft({ ...draft, text })}
          onSend={send}
        />
        <IconButton
          icon="send"
          label="Send"
          variant="primary"
          repeatable
          disabled={isBlank}
          onPress={send}
        />
      </Inline>
      {picking && (
        <MentionSheet
          onPick={(pnmId) => setDraft({ ...draft, pnmId })}
          onClose={() => setPicking(false)}
        />
      )}
    </Stack>
  );
}
