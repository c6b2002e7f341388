import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';

import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/ToastProvider';
import { getCoordinate } from '../../../domain/geo';
import { getPhoneLink, getWebsiteLink } from '../../../domain/pubs/contact';
import type { Pub } from '../../../domain/pubs/pub';
import { useServices } from '../../../services/ServicesContext';

interface ContactRowsProps {
  pub: Pub;
}

export function ContactRows({ pub }: ContactRowsProps) {
  const { links } = useServices();
  const showToast = useToast();
  const phone = getPhoneLink(pub.phone);
  const website = getWebsiteLink(pub.website);

  function reportFailure(opening: Promise<void>, appName: string) {
    opening.catch(() =>
      showToast({ message: `Couldn't open your ${appName}`, isError: true }),
    );
  }

  return (
    <>
      <ListRow
        hasDivider
        icon={faDiamondTurnRight}
        label="Directions"
        onPress={() =>
          reportFailure(links.openDirections(getCoordinate(pub)), 'maps app')
        }
      />
      {phone && (
        <ListRow
          hasDivider
          icon={faPhone}
          label={phone.label}
          onPress={() => reportFailure(links.openUrl(phone.url), 'phone app')}
        />
      )}
      {website && (
        <ListRow
          hasDivider
          icon={faGlobe}
          label={website.label}
          onPress={() => reportFailure(links.openUrl(website.url), 'browser')}
        />
      )}
    </>
  );
}
