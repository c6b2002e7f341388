import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

import { Banner } from './Banner';
import { useAnnouncement } from './useAnnouncement';

interface ErrorBannerProps {
  message: string;
}

/** Reports a failed action beside the button that repeats it. */
export function ErrorBanner({ message }: ErrorBannerProps) {
  useAnnouncement(message);

  return (
    <Banner icon={faTriangleExclamation} tone="danger" message={message} />
  );
}
