import { execSync } from 'node:child_process';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Returns CHROMIUM_PATH, or the Chromium on PATH. */
export function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}
