import { addTeam, deleteTeam, editTeam } from '@chapter/domain/pairing/endpoints';
import { teamFields, type BumpTeam } from '@chapter/domain/pairing/schema';
import { useClient, useRow, useRows } from '@/data/hooks';
import { useMemberChoices, useMemberNames } from '@/features/events/people';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { Form } from '@/ui/form/Form';
import { FormGroup } from '@/ui/form/FormGroup';
import { PickerField } from '@/ui/form/PickerField';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useDiscardGuard } from '@/ui/form/use-discard-guard';
import { useForm } from '@/ui/form/use-form';
import { IconButton } from '@/ui/IconButton';
import { Page } from '@/ui/Page';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

export function EditBumpTeam({ params }: ScreenProps<'EditBumpTeam'>) {
  const team = useRow('bumpTeams', params.id);
  if (team || !params.id) return <TeamForm team={team} />;
  return (
    <Page title="Bump team">
      <EmptyState icon="sync-outline" title="This team is gone" message="It was deleted." />
    </Page>
  );
}

function TeamForm({ team }: { team?: BumpTeam }) {
  const client = useClient();
  const { backTo } = useNavigator();
  const { attempt, confirm, toast } = useFeedback();
  const teams = useRows('bumpTeams');
  const taken = new Set(teams.flatMap(({ id, memberIds }) => (id === team?.id ? [] : memberIds)));
  const free = useMemberChoices().filter(({ id }) => !taken.has(id));
  const form = useForm({
    schema: teamFields,
    initialValues: {
      name: team?.name ?? `Team ${teams.length + 1}`,
      memberIds: team?.memberIds ?? [],
    },
    async onSubmit(body) {
      await (team
        ? client.call(editTeam, { params: { id: team.id }, body })
        : client.call(addTeam, { body }));
      toast('Team saved');
      backTo('BumpTeams');
    },
  });
  useDiscardGuard(form.dirty);
  const { memberIds } = form.values;
  const names = useMemberNames(memberIds);

  const moveUp = (index: number) =>
    form.setFieldValue('memberIds', [
      ...memberIds.slice(0, index - 1),
      ...memberIds.slice(index - 1, index + 1).reverse(),
      ...memberIds.slice(index + 1),
    ]);

  async function remove({ id, name }: BumpTeam) {
    if (!(await confirm({ title: `Delete ${name}?`, action: 'Delete', danger: true }))) return;
    if (await attempt(() => client.call(deleteTeam, { params: { id } }), 'Team deleted'))
      backTo('BumpTeams');
  }

  return (
    <Form form={form}>
      <Page title={team ? 'Edit team' : 'New team'} footer={<SubmitButton label="Save" />}>
        <FormGroup title="Team">
          <TextField name="name" label="Name" required />
          <PickerField
            name="memberIds"
            label="Members"
            items={free}
            multiple
            emptyMessage="Everyone is on a team already."
          />
        </FormGroup>
        {names.length > 1 && (
          <Section title="Bump order" icon="sync-outline">
            <Card rows>
              {names.map((name, index) => (
                <Row
                  key={memberIds[index]}
                  compact
                  title={`${index + 1}. ${name}`}
                  subtitle={`Hands on to ${names[(index + 1) % names.length]}`}
                  trailing={
                    index > 0 && (
                      <IconButton
                        icon="arrow-up"
                        label={`Move ${name} up`}
                        repeatable
                        onPress={() => moveUp(index)}
                      />
                    )
                  }
                />
              ))}
            </Card>
          </Section>
        )}
        {team && <Button label="Delete team" variant="danger" onPress={() => remove(team)} />}
      </Page>
    </Form>
  );
}
