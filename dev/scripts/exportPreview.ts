import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { EXPO_ENVIRONMENT, prepareAssets } from './prepareAssets';
import { buildSamplePackage, REPOSITORY_ROOT } from './python';

prepareAssets(buildSamplePackage('sample'));
execFileSync('expo', ['export', '--platform', 'web'], {
  cwd: path.join(REPOSITORY_ROOT, 'dev/preview'),
  env: EXPO_ENVIRONMENT,
  stdio: ['ignore', 'ignore', 'inherit'],
});
