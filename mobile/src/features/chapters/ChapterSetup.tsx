import { Refusal } from '@chapter/domain/api/refusal';
import { joinChapter } from '@chapter/domain/chapters/endpoints';
import { chapterFields } from '@chapter/domain/chapters/schema';
import { useState } from 'react';
import { useClient, useSession } from '@/data/hooks';
import { Entrance } from '@/features/accounts/Entrance';
import { useSignOut } from '@/features/accounts/use-sign-out';
import { holdLink, openOnArrival } from '@/navigation/held-link';
import { Button } from '@/ui/Button';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Stack } from '@/ui/Layout';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { ChapterFields } from './ChapterFields';

const WAYS = [
  { value: 'join', label: 'Join a chapter' },
  { value: 'create', label: 'Start a chapter' },
] as const;

/** From June on, a chapter is getting ready for the fall; from December on, for the spring. */
function comingTerm(today: Date): string {
  const month = today.getMonth();
  if (month === 11) return `Spring ${today.getFullYear() + 1}`;
  return `${month < 5 ? 'Spring' : 'Fall'} ${today.getFullYear()}`;
}

/** Whoever gets in is first asked what they are into. */
async function enter(request: () => Promise<unknown>) {
  openOnArrival('MyInterests');
  await request().catch((error: unknown) => {
    // Any other failure may be a lost reply to a request that got them in.
    if (error instanceof Refusal) holdLink(null);
    throw error;
  });
}

export function ChapterSetup({ params: { code = '' } }: { params: { code?: string } }) {
  const client = useClient();
  const { user } = useSession();
  const signOut = useSignOut();
  const [way, setWay] = useState<'join' | 'create'>('join');
  const joining = useForm({
    schema: joinChapter.body,
    initialValues: { inviteCode: code },
    onSubmit: (body) => enter(() => client.joinChapter(body)),
  });
  const creating = useForm({
    schema: chapterFields,
    initialValues: { name: '', orgType: null, school: '', term: comingTerm(new Date()) },
    onSubmit: (body) => enter(() => client.createChapter(body)),
  });

  return (
    <Entrance
      title="Your chapter"
      subtitle={
        way === 'join'
          ? 'Enter the code from your rush chair.'
          : "You'll be its admin, with a code to invite the rest."
      }
      footer={
        <Stack gap="none" align="center">
          <Text variant="meta" center>
            Signed in as {user?.email}
          </Text>
          <Button label="Sign out" variant="quiet" small onPress={signOut} />
        </Stack>
      }
    >
      <Segmented label="How to begin" options={WAYS} value={way} onChange={setWay} />
      {way === 'join' ? (
        <Form key="join" form={joining}>
          <TextField
            name="inviteCode"
            label="Invite code"
            kind="code"
            icon="key-outline"
            hint="6 letters and digits"
          />
          <SubmitButton label="Join chapter" icon="arrow-forward" grow={false} />
        </Form>
      ) : (
        <Form key="create" form={creating}>
          <ChapterFields />
          <SubmitButton label="Create chapter" icon="arrow-forward" grow={false} />
        </Form>
      )}
    </Entrance>
  );
}
