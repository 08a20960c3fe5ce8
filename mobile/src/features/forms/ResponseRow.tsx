import { createPnmFromResponse } from '@chapter/domain/forms/endpoints';
import { nameIn } from '@chapter/domain/forms/profile';
import type { FormResponse } from '@chapter/domain/forms/schema';
import { memo } from 'react';
import { useClient } from '@/data/hooks';
import { Button, type ButtonProps } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { formatWhen } from '@/ui/format';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';

export const titleOf = ({ answers }: FormResponse): string => nameIn(answers) ?? 'No name given';

interface ResponseRowProps {
  response: FormResponse;
  /** Whether an older profile looks like this response's PNM. */
  hasTwin: boolean;
  onOpen(id: string): void;
}

export const ResponseRow = memo(function ResponseRow({
  response,
  hasTwin,
  onOpen,
}: ResponseRowProps) {
  const mark = hasTwin ? (
    <Pill label="Possible duplicate" hue="orange" />
  ) : (
    <Pill label="PNM" icon="checkmark" hue="green" />
  );
  return (
    <Row
      card
      title={titleOf(response)}
      subtitle={formatWhen(response.submittedAt)}
      status={response.pnmId ? mark : undefined}
      trailing={<CreatePnm key={response.id} response={response} small variant="outline" />}
      onPress={() => onOpen(response.id)}
    />
  );
});

type CreatePnmProps = { response: FormResponse } & Pick<ButtonProps, 'small' | 'variant' | 'grow'>;

/** Draws nothing where the response has a PNM already, or lacks a name. */
export function CreatePnm({ response: { id, answers, pnmId }, ...button }: CreatePnmProps) {
  const client = useClient();
  const { attempt } = useFeedback();
  const name = nameIn(answers);
  if (pnmId || name === null) return null;
  const create = () => client.call(createPnmFromResponse, { params: { id } });
  return (
    <Button
      {...button}
      label="Create PNM"
      spokenLabel={`Create PNM for ${name}`}
      onPress={() => attempt(create, `${name} added`)}
    />
  );
}
