import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';

import { useServices } from '../services/ServicesContext';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useToast } from './ToastProvider';

interface LinkRowProps {
  label: string;
  hint?: string;
  url: string;
}

/** A row that opens a web page outside the app. */
export function LinkRow({ label, hint, url }: LinkRowProps) {
  const { links } = useServices();
  const showToast = useToast();

  function handlePress() {
    links
      .openUrl(url)
      .catch(() =>
        showToast({ message: "Couldn't open that link", isError: true }),
      );
  }

  return (
    <ListRow
      label={label}
      hint={hint}
      trailing={
        <Icon icon={faArrowUpRightFromSquare} size={12} color="textMuted" />
      }
      onPress={handlePress}
    />
  );
}
