import { faAppleWhole } from '@fortawesome/free-solid-svg-icons/faAppleWhole';
import { faBeerMugEmpty } from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import { faGlassWater } from '@fortawesome/free-solid-svg-icons/faGlassWater';
import { faMartiniGlassCitrus } from '@fortawesome/free-solid-svg-icons/faMartiniGlassCitrus';
import { faWhiskeyGlass } from '@fortawesome/free-solid-svg-icons/faWhiskeyGlass';
import { faWineGlass } from '@fortawesome/free-solid-svg-icons/faWineGlass';

import type { DrinkTemplate, DrinkType } from '../domain/drinks/drink';
import { isWater } from '../domain/drinks/drinkText';
import { ALCOHOL_FREE_MAX_ABV } from '../domain/drinks/units';
import type { IconDefinition } from './Icon';
import { IconTile } from './IconTile';

const ICONS: Record<DrinkType, IconDefinition> = {
  pint: faBeerMugEmpty,
  half: faBeerMugEmpty,
  craftAle: faBeerMugEmpty,
  cider: faAppleWhole,
  wine: faWineGlass,
  spirit: faWhiskeyGlass,
  other: faMartiniGlassCitrus,
};

interface DrinkTileProps {
  drink: DrinkTemplate;
}

export function DrinkTile({ drink }: DrinkTileProps) {
  return (
    <IconTile
      icon={isWater(drink) ? faGlassWater : ICONS[drink.type]}
      tone={drink.abv > ALCOHOL_FREE_MAX_ABV ? 'warning' : 'primary'}
    />
  );
}
