import { generateMarkerImages } from './images/markers';

await generateMarkerImages();
