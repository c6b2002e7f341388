import { faBeerMugEmpty } from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { faPaw } from '@fortawesome/free-solid-svg-icons/faPaw';
import { faUmbrellaBeach } from '@fortawesome/free-solid-svg-icons/faUmbrellaBeach';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faWheelchair } from '@fortawesome/free-solid-svg-icons/faWheelchair';

import type { PubFilter } from '../domain/pubs/filters';
import type { Tone } from '../theme/tones';
import type { IconDefinition } from './Icon';

export interface FilterAppearance {
  label: string;
  icon: IconDefinition;
  tone: Tone;
}

/** Shared by a filter's chip and the tag on the pubs that pass it. */
export const FILTER_APPEARANCE: Record<PubFilter, FilterAppearance> = {
  beerGarden: { label: 'Beer garden', icon: faLeaf, tone: 'success' },
  dogFriendly: { label: 'Dog friendly', icon: faPaw, tone: 'warning' },
  quiz: { label: 'Pub quiz', icon: faCircleQuestion, tone: 'accent' },
  openNow: { label: 'Open now', icon: faClock, tone: 'success' },
  outdoorSeating: {
    label: 'Outdoor seating',
    icon: faUmbrellaBeach,
    tone: 'neutral',
  },
  realAle: { label: 'Real ale', icon: faBeerMugEmpty, tone: 'primary' },
  food: { label: 'Food', icon: faUtensils, tone: 'neutral' },
  wheelchair: { label: 'Step-free', icon: faWheelchair, tone: 'neutral' },
};
