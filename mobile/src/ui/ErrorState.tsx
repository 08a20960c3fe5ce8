import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => unknown;
}

export function ErrorState({ title = "Couldn't load this", message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState icon="alert-circle-outline" hue="red" title={title} message={message}>
      {onRetry && <Button label="Try again" variant="outline" icon="refresh" onPress={onRetry} />}
    </EmptyState>
  );
}
