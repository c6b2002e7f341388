import { generateMarkerImages } from './images/markers.mts';

await generateMarkerImages();
