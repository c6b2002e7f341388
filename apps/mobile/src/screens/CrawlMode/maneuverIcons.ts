import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';

import type { IconDefinition } from '../../components/Icon';
import type { Maneuver } from '../../domain/crawls/guidance';

export const MANEUVER_ICONS: Record<Maneuver, IconDefinition> = {
  left: faArrowLeft,
  right: faArrowRight,
  straight: faArrowUp,
  arrive: faLocationDot,
};
