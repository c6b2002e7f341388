import assert from 'node:assert/strict';
import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { APP_DIRECTORY, BUILD_DIRECTORY, MODULES_DIRECTORY } from './paths.mts';

const MAX_BYTECODE_MB = 7;
const RELEASE_SOURCE_PATTERN =
  /^(index\.js|app\.json|src\/.*(?<!\.test\.tsx?))$/;
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const IS_HERMESC_AVAILABLE =
  process.platform === 'darwin' || process.arch === 'x64';

const runCommand = execa({ preferLocal: true, cwd: APP_DIRECTORY });

async function checkSources(sourceMapPath: string) {
  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  const appSources = sourceMap.sources
    .filter(source => source.startsWith(APP_DIRECTORY))
    .map(source => path.relative(APP_DIRECTORY, source));
  assert(
    appSources.includes('src/App.tsx'),
    `${sourceMapPath} does not list src/App.tsx`,
  );
  const unexpectedSources = appSources.filter(
    source => !RELEASE_SOURCE_PATTERN.test(source),
  );
  assert(
    unexpectedSources.length === 0,
    `The release bundle holds development code: ${unexpectedSources.join(', ')}`,
  );
}

async function compileBytecode(bundlePath: string): Promise<number> {
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand`${HERMESC_PATH} -O -w -emit-binary -output-source-map -out ${bytecodePath} ${bundlePath}`;
  return (await stat(bytecodePath)).size / 1e6;
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  await mkdir(outputDirectory, { recursive: true });
  await runCommand`react-native bundle --platform ${platform} --entry-file index.js
    --dev false --minify false --bundle-output ${bundlePath}
    --sourcemap-output ${bundlePath}.map --assets-dest ${outputDirectory}`;
  await checkSources(`${bundlePath}.map`);

  if (IS_HERMESC_AVAILABLE) {
    const sizeMb = await compileBytecode(bundlePath);
    console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
    assert(
      sizeMb < MAX_BYTECODE_MB,
      `Bytecode must be under ${MAX_BYTECODE_MB} MB, got ${sizeMb}`,
    );
  } else {
    console.log(
      `${platform}: bundled but not compiled, as hermesc has no Linux ${process.arch} build`,
    );
  }
}
