import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from './python';

const DEV_PACKAGE_PATH = path.join(REPOSITORY_ROOT, 'dev/assets/plan.db');

/** Keeps the Expo CLI from calling Expo's servers, which none of these scripts needs. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function buildScene(): void {
  execFileSync('tsx', ['scene/build.ts'], { cwd: REPOSITORY_ROOT, stdio: 'inherit' });
}

/** Writes the two generated files that the dev entries bundle: the scene and the plan package. */
export function prepareAssets(packagePath: string): void {
  buildScene();
  mkdirSync(path.dirname(DEV_PACKAGE_PATH), { recursive: true });
  copyFileSync(packagePath, DEV_PACKAGE_PATH);
}

/** Writes a static build of the preview, with the given plan package, to dev/preview/dist. */
export function exportPreview(packagePath: string): void {
  prepareAssets(packagePath);
  execFileSync('expo', ['export', '--platform', 'web'], {
    cwd: path.join(REPOSITORY_ROOT, 'dev/preview'),
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
