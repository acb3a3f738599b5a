import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { DEV_PORTS } from '../ports';
import { EXPO_ENVIRONMENT, prepareAssets } from './prepareAssets';
import { buildSamplePackage, runPythonModule, SERVER_DIRECTORY } from './python';

const { reset } = parseArgs({ options: { reset: { type: 'boolean' } } }).values;
const selectedPackage = process.env.PLAN_PACKAGE;
const packagePath = selectedPackage ? path.resolve(selectedPackage) : buildSamplePackage('sample');
if (!existsSync(packagePath)) {
  console.error(`PLAN_PACKAGE is "${packagePath}", which does not exist.`);
  process.exit(1);
}
prepareAssets(packagePath);

const serverOptions = ['--port', DEV_PORTS.api, '--plan', '"$PLAN_PACKAGE"'];
if (reset) serverOptions.push('--reset');
if (selectedPackage) {
  // In a shared database, the app would update itself to a newer plan published there earlier.
  const packageHash = createHash('sha256').update(readFileSync(packagePath)).digest('hex');
  serverOptions.push('--database', `pafta_dev_${packageHash.slice(0, 8)}`);
}

console.log(`
Browser preview    http://localhost:${DEV_PORTS.preview}
Metro for a phone  http://localhost:${DEV_PORTS.phone}
API                http://localhost:${DEV_PORTS.api}/docs
Plan package       ${packagePath}
`);
if (!selectedPackage) {
  console.log(`${runPythonModule('dev.sample_plan', '--variant', 'sample', '--print-parcels')}\n`);
}

// The app's lookups need no server, so one process that stops does not stop the others.
const { result } = concurrently([
  {
    name: 'server',
    command: `.venv/bin/python -m dev.serve ${serverOptions.join(' ')}`,
    cwd: SERVER_DIRECTORY,
    env: { PLAN_PACKAGE: packagePath, PYTHONUNBUFFERED: '1' },
  },
  {
    name: 'phone',
    command: `expo start dev/phone --dev-client --port ${DEV_PORTS.phone}`,
    env: EXPO_ENVIRONMENT,
  },
  {
    name: 'preview',
    command: `expo start dev/preview --web --port ${DEV_PORTS.preview}`,
    env: { ...EXPO_ENVIRONMENT, BROWSER: 'none' },
  },
]);
result.catch(() => {
  process.exitCode = 1;
});
