import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export type SampleVariant = 'sample' | 'sample-v2' | 'test' | 'test-v2' | 'large';

/** Runs a module of the server's directory and returns its standard output. */
export function runPythonModule(moduleName: string, ...moduleArguments: string[]): string {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(`${PYTHON_PATH} does not exist. Install the server's packages; see README.md.`);
  }
  return execFileSync(PYTHON_PATH, ['-m', moduleName, ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  }).trimEnd();
}

export function getLastLine(output: string): string {
  return output.slice(output.lastIndexOf('\n') + 1);
}

/** Builds a sample package if it is stale, and returns its path. */
export function buildSamplePackage(variant: SampleVariant): string {
  return getLastLine(runPythonModule('dev.sample_plan', '--variant', variant));
}
