import { setTimeout } from 'node:timers/promises';
import { execa } from 'execa';
import { API_DIRECTORY, PYTHON_PATH } from './paths.mts';

const POLL_INTERVAL_MS = 250;

function isApiReady(url: string): Promise<boolean> {
  return fetch(`${url}/health/ready`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts the development API and waits until it is ready. Exits if it fails to start. */
export async function startApiServer(
  port: number,
  extraArguments: string[] = [],
) {
  const url = `http://127.0.0.1:${port}`;
  const subprocess = execa(
    PYTHON_PATH,
    ['-m', 'dev', 'serve', '--port', String(port), ...extraArguments],
    {
      cwd: API_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
      reject: false,
      forceKillAfterDelay: 30_000,
    },
  );
  let isRunning = true;
  subprocess.then(({ code }) => {
    isRunning = false;
    if (code === 'ENOENT') {
      console.error(
        "The server's packages are missing: run `poetry -C servers/api install`.",
      );
    }
  });

  while (!(await isApiReady(url))) {
    if (!isRunning) {
      process.exit(1);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { url, subprocess };
}
