import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faCompass } from '@fortawesome/free-solid-svg-icons/faCompass';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { OsmCredit } from '../../../components/OsmCredit';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../components/ToastProvider';
import { formatLeg } from '../../../domain/crawls/crawlText';
import { parseManeuver, type Guidance } from '../../../domain/crawls/guidance';
import { formatDistance } from '../../../domain/formatting';
import type { Pub } from '../../../domain/pubs/pub';
import { useLocateUser } from '../../../hooks/useLocateUser';
import { usePosition } from '../../../hooks/usePosition';
import { useSettings } from '../../../hooks/useSettings';
import { useServices } from '../../../services/ServicesContext';
import { MANEUVER_ICONS } from '../maneuverIcons';

interface DirectionsSheetProps {
  pub: Pub;
  guidance: Guidance;
  onClose: () => void;
}

export function DirectionsSheet({
  pub,
  guidance: { steps, walk },
  onClose,
}: DirectionsSheetProps) {
  const { links } = useServices();
  const showToast = useToast();
  const locateUser = useLocateUser();
  const { fix } = usePosition();
  const { distanceUnit } = useSettings().settings;

  function openMapsApp() {
    onClose();
    links
      .openDirections(pub)
      .catch(() =>
        showToast({ message: "Couldn't open a maps app", isError: true }),
      );
  }

  return (
    <Sheet
      title={`Walk to ${pub.name}`}
      subtitle={walk ? formatLeg(walk, distanceUnit) : undefined}
      footer={
        <Button
          label="Open in maps app"
          icon={faArrowUpRightFromSquare}
          variant="secondary"
          onPress={openMapsApp}
        />
      }
      onClose={onClose}
    >
      {fix === null && (
        <Banner
          icon={faLocationArrow}
          message="Use your location for live directions."
          action={{ label: 'Turn on', onPress: locateUser }}
        />
      )}
      {steps.map((step, index) => (
        <ListRow
          key={`${step.pointIndex}-${step.instruction}`}
          icon={MANEUVER_ICONS[parseManeuver(step.instruction)]}
          label={step.instruction}
          value={
            step.distanceM > 0
              ? formatDistance(step.distanceM, distanceUnit)
              : undefined
          }
          hasDivider={index < steps.length - 1}
        />
      ))}
      {walk && steps.length === 0 && (
        <EmptyState
          icon={faCompass}
          tone="neutral"
          title="No street route for this walk"
          hint="The dashed line on the map points the way."
        />
      )}
      <OsmCredit />
    </Sheet>
  );
}
