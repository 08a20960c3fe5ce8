import { makePlan } from '@chapter/domain/pairing/endpoints';
import { planRequest, type PairingDraft } from '@chapter/domain/pairing/schema';
import { evenLimit } from '@chapter/domain/pairing/setup';
import { useClient, useTable } from '@/data/hooks';
import { useFeedback } from '@/ui/feedback';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { Form } from '@/ui/form/Form';
import { FieldRow } from '@/ui/form/FormGroup';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { SwitchField } from '@/ui/form/SwitchField';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const FACES = [
  { value: 'new', label: 'New faces' },
  { value: 'familiar', label: 'Familiar faces' },
];

export function SettingsSheet({ draft, onClose }: { draft: PairingDraft; onClose(): void }) {
  const client = useClient();
  const { toast } = useFeedback();
  const hasTeams = useTable('bumpTeams').size > 0;
  const { settings, memberIds, pnmIds } = draft;
  const form = useForm({
    schema: planRequest,
    initialValues: {
      ...settings,
      rotations: String(settings.rotations),
      maxPerActive: String(settings.maxPerActive ?? ''),
    },
    prepare: ({ rotations, maxPerActive, faces, useTeams }) => ({
      rotations: Number(rotations),
      maxPerActive: maxPerActive.trim() ? Number(maxPerActive) : null,
      faces,
      useTeams: useTeams && hasTeams,
    }),
    async onSubmit(chosen) {
      await client.call(makePlan, {
        params: { id: draft.eventId },
        body: { ...chosen, memberIds, pnmIds },
      });
      onClose();
      toast('New plan ready');
    },
  });

  return (
    <Form form={form}>
      <Sheet
        visible
        title="Adjust the plan"
        onClose={onClose}
        actions={<SubmitButton label="Run again" icon="refresh" />}
      >
        <FieldRow>
          <TextField name="rotations" label="Rotations" kind="integer" />
          <TextField
            name="maxPerActive"
            label="Most PNMs per active"
            kind="integer"
            placeholder={`Even (${evenLimit(draft)})`}
          />
        </FieldRow>
        <ChoiceField name="faces" label="Between equal matches, prefer" options={FACES} />
        <SwitchField
          name="useTeams"
          label="Use bump teams"
          hint={
            hasTeams ? 'A PNM is passed round one team' : 'Set up teams from the plan’s menu first'
          }
          disabled={!hasTeams}
        />
        <Text variant="secondary">Locked pairs stay. Everything else is worked out again.</Text>
      </Sheet>
    </Form>
  );
}
