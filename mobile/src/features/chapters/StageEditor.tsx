import { stageEdits, type StageEdit } from '@chapter/domain/chapters/stages';
import { useRef } from 'react';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { Form } from '@/ui/form/Form';
import { FormGroup } from '@/ui/form/FormGroup';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useDiscardGuard } from '@/ui/form/use-discard-guard';
import { useForm } from '@/ui/form/use-form';
import { plural } from '@/ui/format';
import { IconButton } from '@/ui/IconButton';
import { Inline, Stack } from '@/ui/Layout';
import { Meta } from '@/ui/Meta';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';

interface StageEditorProps {
  title: string;
  intro: string;
  stages: readonly string[];
  /** How many PNMs are in a stage. Only an empty stage can be deleted. */
  countIn(stage: string): number;
  /** Stages that can't be renamed, moved or deleted. */
  fixed?: readonly string[];
  /** Stages that can be renamed and moved, but not deleted. */
  kept?: readonly string[];
  onSave(stages: StageEdit[]): Promise<unknown>;
}

type Draft = StageEdit & { key: number };

/** A page for adding, renaming, reordering and deleting stages, which are saved together. */
export function StageEditor(props: StageEditorProps) {
  const { title, intro, stages, countIn, fixed = [], kept = [], onSave } = props;
  const { goBack } = useNavigator();
  const { toast } = useFeedback();
  const nextKey = useRef(stages.length);
  const form = useForm({
    schema: stageEdits,
    initialValues: { stages: stages.map((name, key): Draft => ({ key, name, was: name })) },
    async onSubmit(edit) {
      await onSave(edit.stages);
      toast('Stages saved');
      goBack();
    },
  });
  useDiscardGuard(form.dirty);

  const drafts = form.values.stages;
  const isMovable = (draft?: Draft) => draft !== undefined && !fixed.includes(draft.was ?? '');
  const without = (draft: Draft) => drafts.filter((other) => other !== draft);
  const setDrafts = (next: Draft[]) => form.setValues({ stages: next });

  function place(draft: Draft, at: number) {
    const others = without(draft);
    void setDrafts([...others.slice(0, at), draft, ...others.slice(at)]);
  }

  function remove(draft: Draft) {
    const count = draft.was === undefined ? 0 : countIn(draft.was);
    if (count > 0) toast(`Move ${plural(count, 'PNM')} out of “${draft.was}” before deleting it`);
    else void setDrafts(without(draft));
  }

  const add = () =>
    place({ key: nextKey.current++, name: '' }, drafts.map(isMovable).lastIndexOf(true) + 1);

  function drawStage(draft: Draft, at: number) {
    if (!isMovable(draft)) {
      return <Meta key={draft.key} icon="lock-closed" text={`“${draft.name}” is always there`} />;
    }
    const spoken = draft.name || 'the new stage';
    const mover = (way: 'up' | 'down', to: number) => (
      <IconButton
        icon={`arrow-${way}`}
        label={`Move ${spoken} ${way}`}
        repeatable
        disabled={!isMovable(drafts[to])}
        onPress={() => place(draft, to)}
      />
    );
    return (
      <Inline key={draft.key} gap="none" align="flex-start">
        <Stack grow>
          <TextField
            name={`stages.${at}.name`}
            label={`Stage ${at + 1}`}
            hideLabel
            hint={draft.was === undefined ? undefined : plural(countIn(draft.was), 'PNM')}
            autoFocus={draft.was === undefined}
          />
        </Stack>
        {mover('up', at - 1)}
        {mover('down', at + 1)}
        <IconButton
          icon="trash-outline"
          color="danger"
          label={`Delete ${spoken}`}
          disabled={kept.includes(draft.was ?? '')}
          onPress={() => remove(draft)}
        />
      </Inline>
    );
  }

  return (
    <Form form={form}>
      <Page title={title} footer={<SubmitButton label="Save stages" />}>
        <Text variant="secondary">{intro}</Text>
        <FormGroup>{drafts.map(drawStage)}</FormGroup>
        <Button label="Add a stage" icon="add" variant="outline" onPress={add} />
      </Page>
    </Form>
  );
}
