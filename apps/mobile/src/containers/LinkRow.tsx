import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';

import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { useToast } from '../components/ToastProvider';
import { useServices } from '../services/ServicesContext';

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
