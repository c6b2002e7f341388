import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import type { ReactNode } from 'react';

import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import type { IconDefinition } from './Icon';
import { SkeletonList } from './SkeletonList';

interface DrinksPlaceholderProps {
  query: { isLoading: boolean; isError: boolean; refetch: () => void };
  icon?: IconDefinition;
  title: string;
  hint: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** What a screen shows in place of drinks: its loading, error or empty state. */
export function DrinksPlaceholder({
  query,
  icon = faBookOpen,
  ...emptyProps
}: DrinksPlaceholderProps) {
  if (query.isLoading) {
    return <SkeletonList rowCount={4} />;
  }
  if (query.isError) {
    return (
      <ErrorState title="Couldn't load your drinks" onRetry={query.refetch} />
    );
  }
  return <EmptyState icon={icon} {...emptyProps} />;
}
