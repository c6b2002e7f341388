import { generateAndroidIcons, generateIosIcons } from './images/appIcons.mts';
import { generateMarkerImages } from './images/markers.mts';

await generateAndroidIcons();
await generateIosIcons();
await generateMarkerImages();
