import { deleteResponse } from '@chapter/domain/forms/endpoints';
import { labelledAnswers } from '@chapter/domain/forms/profile';
import type { FormResponse, InterestForm } from '@chapter/domain/forms/schema';
import { useClient } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FactRow } from '@/ui/FactRow';
import { useFeedback } from '@/ui/feedback';
import { formatWhen } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { CreatePnm, titleOf } from './ResponseRow';

interface ResponseSheetProps {
  form: InterestForm;
  response: FormResponse;
  /** An older profile that looks like this response's PNM. */
  twinId: string | undefined;
  onClose(): void;
}

export function ResponseSheet({ form, response, twinId, onClose }: ResponseSheetProps) {
  const client = useClient();
  const { navigate } = useNavigator();
  const { confirm, attempt } = useFeedback();
  const { id, pnmId } = response;

  const leaveFor = (go: () => void) => () => {
    onClose();
    go();
  };

  async function remove() {
    const message = pnmId ? 'The PNM stays.' : undefined;
    if (await confirm({ title: 'Delete this response?', message, action: 'Delete', danger: true }))
      await attempt(() => client.call(deleteResponse, { params: { id } }), 'Response deleted');
  }

  return (
    <Sheet
      visible
      title={titleOf(response)}
      onClose={onClose}
      actions={
        <>
          <Button label="Delete response" variant="quiet" onPress={remove} />
          <CreatePnm response={response} grow />
          {pnmId && (
            <Button
              grow
              label="Open PNM"
              onPress={leaveFor(() => navigate('Pnm', { id: pnmId }))}
            />
          )}
        </>
      }
    >
      {pnmId && twinId && (
        <Notice
          tone="warning"
          message="An older profile looks like the same person."
          actions={[
            {
              label: 'Compare',
              onPress: leaveFor(() => navigate('Merge', { id: twinId, otherId: pnmId })),
            },
          ]}
        />
      )}
      <Card rows>
        {labelledAnswers(form.fields, response.answers).map(({ key, label, text }) => (
          <FactRow key={key} label={label} value={text} />
        ))}
        <FactRow label="Sent" value={formatWhen(response.submittedAt)} />
      </Card>
    </Sheet>
  );
}
