import { execa } from 'execa';
import getPort from 'get-port';
import { startApiServer } from './apiServer.mts';
import { waitForServer } from './waitForServer.mts';

async function readPort(settingName: string, defaultPort: number) {
  const value = process.env[settingName] ?? defaultPort;
  const port = Number(value);
  const isValid = Number.isInteger(port) && port > 0 && port < 65_536;
  if (!isValid || (await getPort({ port })) !== port) {
    console.error(
      `Port ${value} is not available: set ${settingName} to a free port.`,
    );
    process.exit(1);
  }
  return port;
}

const apiPort = await readPort('API_PORT', 8000);
const previewPort = await readPort('PREVIEW_PORT', 5173);
const metroPort = await readPort('RCT_METRO_PORT', 8081);

// API_HOST=0.0.0.0 lets a phone on the same network reach the API.
const api = await startApiServer(apiPort, [
  '--host',
  process.env.API_HOST ?? '127.0.0.1',
]);
const startTool = execa({
  preferLocal: true,
  stdio: ['ignore', 'inherit', 'inherit'],
  reject: false,
});
const vite = startTool`vite --port ${previewPort} --strictPort --logLevel warn`;
const metro = startTool`react-native start --port ${metroPort} --no-interactive`;
const subprocesses = [api.subprocess, vite, metro];

function stopSubprocesses() {
  subprocesses.forEach(subprocess => subprocess.kill());
}

// Without a signal, the only way out is a subprocess that ended by itself.
process.exitCode = 1;
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    process.exitCode = 0;
    stopSubprocesses();
  });
}

// Printed last, so that the addresses respond and follow Metro's banner.
if (
  (await waitForServer(`http://localhost:${metroPort}/status`, metro)) &&
  (await waitForServer(`http://localhost:${previewPort}`, vite))
) {
  console.log(`
  Preview  http://localhost:${previewPort}
  API      ${api.url}
  Metro    http://localhost:${metroPort} (for npm run android or npm run ios)

  Sign-in codes are printed here. Ctrl-C stops everything.
`);
}

await Promise.race(subprocesses);
stopSubprocesses();
await Promise.all(subprocesses);
