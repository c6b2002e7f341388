import { existsSync } from 'node:fs';
import { execa } from 'execa';
import { API_DIRECTORY, PYTHON_PATH } from './paths.mts';
import { waitForServer } from './waitForServer.mts';

/** Starts the development API and waits until it is ready. Exits if it fails to start. */
export async function startApiServer(
  port: number,
  extraArguments: string[],
  { stdout = 'inherit' }: { stdout?: 'inherit' | 'ignore' } = {},
) {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      "The server's packages are missing: run `poetry -C servers/api install`.",
    );
    process.exit(1);
  }
  const url = `http://127.0.0.1:${port}`;
  const subprocess = execa({
    cwd: API_DIRECTORY,
    stdio: ['ignore', stdout, 'inherit'],
    reject: false,
    forceKillAfterDelay: 30_000,
  })`${PYTHON_PATH} -m dev serve --port ${port} ${extraArguments}`;

  if (!(await waitForServer(`${url}/health/ready`, subprocess))) {
    process.exit(1);
  }
  return { url, subprocess };
}
