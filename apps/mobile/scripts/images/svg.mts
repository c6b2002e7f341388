import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { APP_DIRECTORY } from '../paths.mts';

const SVG_DEFAULT_DPI = 72;

export function renderSvg(svg: string, scale: number): Sharp {
  return sharp(Buffer.from(svg), { density: SVG_DEFAULT_DPI * scale });
}

export async function writePng(image: Sharp, relativePath: string) {
  const outputPath = path.join(APP_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}
