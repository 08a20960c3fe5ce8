import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import type { Question } from './context';

interface ConfirmDialogProps extends Question {
  onAnswer: (confirmed: boolean) => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, action, cancel = 'Cancel', danger, onAnswer } = props;
  return (
    <Sheet
      visible
      centered
      title={title}
      onClose={() => onAnswer(false)}
      actions={
        <>
          <Button label={cancel} variant="outline" grow onPress={() => onAnswer(false)} />
          <Button
            label={action}
            variant={danger ? 'danger' : 'primary'}
            grow
            onPress={() => onAnswer(true)}
          />
        </>
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
    </Sheet>
  );
}
