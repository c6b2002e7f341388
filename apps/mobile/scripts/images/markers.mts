import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faBeerMugEmpty } from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { PIN_SIZES, type PinName } from '../../src/components/map/appearance';
import { lightColors } from '../../src/theme/colors';
import { renderSvg, writePng } from './svg.mts';

const PINS: [name: PinName, color: string, emblem: IconDefinition][] = [
  ['pub', lightColors.primary, faBeerMugEmpty],
  ['pubSelected', lightColors.primaryFill, faBeerMugEmpty],
  ['favourite', lightColors.danger, faHeart],
  ['favouriteSelected', lightColors.dangerFill, faHeart],
];

function drawPin(name: PinName, color: string, emblem: IconDefinition) {
  const { width, height } = PIN_SIZES[name];
  const [emblemWidth, emblemHeight, , , emblemPath] = emblem.icon;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 32 42">
    <filter id="shadow"><feDropShadow dx="0" dy="0.6" stdDeviation="0.6" flood-opacity="0.25"/></filter>
    <path d="M16 39.5C12 34.5 2.5 24.5 2.5 15.5a13.5 13.5 0 0 1 27 0C29.5 24.5 20 34.5 16 39.5Z"
      fill="${color}" stroke="${lightColors.onFill}" stroke-width="2" stroke-linejoin="round" filter="url(#shadow)"/>
    <svg x="9" y="9" width="14" height="14" viewBox="0 0 ${emblemWidth} ${emblemHeight}">
      <path d="${emblemPath}" fill="${lightColors.onFill}"/>
    </svg>
  </svg>`;
}

export async function generateMarkerImages() {
  for (const [name, color, emblem] of PINS) {
    for (const scale of [1, 2, 3]) {
      const suffix = scale === 1 ? '' : `@${scale}x`;
      await writePng(
        renderSvg(drawPin(name, color, emblem), scale),
        `src/assets/markers/${name}${suffix}.png`,
      );
    }
  }
}
