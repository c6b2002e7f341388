import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  hint?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  hint = 'Nothing has been lost. Give it another go.',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon={faTriangleExclamation}
      tone="warning"
      title={title}
      hint={hint}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
