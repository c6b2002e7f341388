import { lightColors, SIGN_COLORS } from './colors';

const BOARD_COLOR = SIGN_COLORS[1];
const GOLD = lightColors.signGold;
const CORNER_RADIUS = 22;

/** SVG elements in a 100 by 100 box: a pint under the stone arch of a ginnel. */
export const APP_ICON_EMBLEM = `
  <g fill="none" stroke="${GOLD}" stroke-width="8">
    <path d="M28 46a22 22 0 0 1 44 0" stroke-dasharray="12.62 1.5"/>
    <path d="M28 47.5V78M72 47.5V78" stroke-dasharray="9.17 1.5"/>
  </g>
  <g fill="${GOLD}">
    <path d="M40.6 17.5h18.8L55.2 28.8H44.8Z"/>
    <path d="M39.5 48.5h21l-2.7 27.7a2 2 0 0 1-2 1.8H44.2a2 2 0 0 1-2-1.8Z"/>
    <path d="M39.3 46.7a3.6 3.6 0 0 1 3.2-6.2a5 5 0 0 1 8.7-1.7a4.2 4.2 0 0 1 6.4 1.7a3.6 3.6 0 0 1 3.1 6.2Z"/>
  </g>`;

/** `cornerRadius` is 0 for the iOS icon, which the system rounds. */
export function drawAppIcon(cornerRadius = CORNER_RADIUS): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="100" height="100" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${BOARD_COLOR}"/>
    <rect x="6.5" y="6.5" width="87" height="87" rx="16" fill="none" stroke="${GOLD}" stroke-opacity="0.6" stroke-width="1.4"/>
    ${APP_ICON_EMBLEM}
  </svg>`;
}
