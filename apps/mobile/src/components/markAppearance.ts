import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';

import type { MarkKind } from '../domain/pubs/marks';
import type { Tone } from '../theme/tones';
import type { IconDefinition } from './Icon';

interface MarkAppearance {
  label: string;
  listName: string;
  icon: IconDefinition;
  tone: Tone;
}

export const MARK_APPEARANCE: Record<MarkKind, MarkAppearance> = {
  favourite: {
    label: 'Favourite',
    listName: 'Favourites',
    icon: faHeart,
    tone: 'danger',
  },
  visited: {
    label: 'Visited',
    listName: 'Visited',
    icon: faCircleCheck,
    tone: 'success',
  },
  wantToVisit: {
    label: 'Want to visit',
    listName: 'Want to visit',
    icon: faBookmark,
    tone: 'primary',
  },
};
