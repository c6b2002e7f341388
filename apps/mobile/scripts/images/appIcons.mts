import { APP_ICON_EMBLEM, drawAppIcon } from '../../src/theme/appIconArtwork';
import { renderSvg, writePng } from './svg.mts';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Ginnel/Images.xcassets';

/** Centres the 100-unit `artwork` on a transparent canvas. Both sizes are in points. */
function drawCanvas(
  artwork: string,
  artworkSize: number,
  canvasSize = artworkSize,
) {
  const margin = (canvasSize - artworkSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasSize}" height="${canvasSize}">
    <g transform="translate(${margin} ${margin}) scale(${artworkSize / 100})">${artwork}</g>
  </svg>`;
}

export async function generateAndroidIcons() {
  const images = [
    ['mipmap', 'ic_launcher', drawCanvas(drawAppIcon(), 44, 48)],
    // Launchers mask an adaptive icon to any shape, which would cut the keyline.
    ['mipmap', 'ic_launcher_foreground', drawCanvas(APP_ICON_EMBLEM, 72, 108)],
    // The system shows only the central 192-point circle of a launch image.
    ['drawable', 'launch_logo', drawCanvas(drawAppIcon(), 112, 288)],
  ] as const;

  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [type, name, svg] of images) {
      await writePng(
        renderSvg(svg, scale),
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      );
    }
  }
}

export async function generateIosIcons() {
  // The App Store rejects an icon with an alpha channel.
  await writePng(
    renderSvg(drawCanvas(drawAppIcon(0), 1024), 1).removeAlpha(),
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  );
  for (const scale of [2, 3]) {
    await writePng(
      renderSvg(drawCanvas(drawAppIcon(), 112), scale),
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    );
  }
}
