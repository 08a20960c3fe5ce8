import { fullName } from '@chapter/domain/pnms/schema';
import { openVote } from '@chapter/domain/votes/endpoints';
import { majorityOf } from '@chapter/domain/votes/rules';
import { DEFAULT_PASS_PERCENT, newVote, type Vote } from '@chapter/domain/votes/schema';
import { useCan, useClient, useMembers, useRow } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { DateTimeField } from '@/ui/form/DateTimeField';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { SwitchField } from '@/ui/form/SwitchField';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { plural } from '@/ui/format';
import { Sheet } from '@/ui/Sheet';
import { IF_PASSED } from './wording';

const PURPOSES = [
  { value: 'select', label: 'Select' },
  { value: 'cut', label: 'Cut' },
];

interface StartVoteSheetProps {
  pnmIds: readonly string[];
  onClose(): void;
}

export function StartVoteSheet({ pnmIds, onClose }: StartVoteSheetProps) {
  const client = useClient();
  const { navigate } = useNavigator();
  const members = useMembers().length;
  const canShowLive = useCan('showLiveResults');
  const only = useRow('pnms', pnmIds.length === 1 ? pnmIds[0] : null);
  const form = useForm({
    schema: newVote,
    initialValues: {
      purpose: 'select' as Vote['purpose'],
      quorum: String(majorityOf(members)),
      passPercent: String(DEFAULT_PASS_PERCENT),
      closesAt: null,
      liveResults: false,
    },
    prepare: (values) => ({
      ...values,
      pnmIds,
      quorum: Number(values.quorum),
      passPercent: Number(values.passPercent),
    }),
    async onSubmit(body) {
      const { id } = await client.call(openVote, { body });
      onClose();
      navigate('Vote', { id });
    },
  });

  return (
    <Form form={form}>
      <Sheet
        visible
        title={`Vote on ${only ? fullName(only) : plural(pnmIds.length, 'PNM')}`}
        onClose={onClose}
        actions={<SubmitButton label="Open vote" />}
      >
        <ChoiceField
          name="purpose"
          label="Purpose"
          options={PURPOSES}
          hint={IF_PASSED[form.values.purpose]}
        />
        <TextField
          name="quorum"
          label="Quorum"
          kind="integer"
          hint={`The fewest yes or no ballots that decide. The chapter has ${plural(members, 'member')}.`}
        />
        <TextField name="passPercent" label="Percent yes to pass" kind="integer" />
        <DateTimeField
          name="closesAt"
          label="Closing time"
          clearable
          hint="Without one, the vote stays open until an admin closes it."
        />
        {canShowLive && (
          <SwitchField
            name="liveResults"
            label="Live results"
            hint="Everyone sees the totals while voting."
          />
        )}
      </Sheet>
    </Form>
  );
}
