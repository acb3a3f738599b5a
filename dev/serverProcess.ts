import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { PYTHON_PATH, SERVER_DIRECTORY } from './scripts/python';

const ADDRESS_PATTERN = /http:\/\/127\.0\.0\.1:[0-9]+/;

export interface ServerProcess {
  url: string;
  stop(): Promise<void>;
}

/** Starts a server module, and resolves once it has printed its address. */
export function startServerProcess(
  moduleName: string,
  moduleArguments: string[],
): Promise<ServerProcess> {
  const child = spawn(PYTHON_PATH, ['-m', moduleName, ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill();
    await exitEvent;
  }

  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = ADDRESS_PATTERN.exec(line)?.[0];
      if (url) resolve({ url, stop });
    });
    exitEvent.then(([code]) => reject(new Error(`${moduleName} exited with code ${code}`)), reject);
  });
}
