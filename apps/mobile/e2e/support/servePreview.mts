import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';

/** Serves a build, which loads faster than the dev server and ignores edits made during the run. */
export default async function servePreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'ginnel-preview-'));
  const config = {
    configFile: path.resolve(import.meta.dirname, '../../vite.config.mts'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
    preview: { port: Number(process.env.PREVIEW_PORT), strictPort: true },
  } as const;

  await build(config);
  const server = await preview({ ...config, logLevel: 'silent' });

  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
