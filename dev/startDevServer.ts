import { spawn } from 'node:child_process';

import { getPreviewUrl } from './previewUrl';

const port = Number(process.env.PORT ?? 8081);

console.log(`
Browser preview:       ${getPreviewUrl(port)}
With a sample release: ${getPreviewUrl(port)}?scenario=sample
`);

// `--offline` skips Expo's account and version checks; the app needs neither.
const server = spawn(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'start',
    '--offline',
    '--port',
    String(port),
    ...process.argv.slice(2),
  ],
  { stdio: 'inherit' },
);

process.on('SIGTERM', () => server.kill());
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
