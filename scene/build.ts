import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const OUTPUT_PATH = path.join(__dirname, '../assets/scene/scene.html');

const { outputFiles } = buildSync({
  entryPoints: [path.join(__dirname, 'main.ts')],
  bundle: true,
  minify: true,
  write: false,
  target: ['safari16.4', 'chrome100'],
});
const script = outputFiles.map((file) => file.text).join('');
const template = readFileSync(path.join(__dirname, 'index.html'), 'utf8');

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
// A replacer function keeps "$" patterns in the script literal.
writeFileSync(
  OUTPUT_PATH,
  template.replace('<!-- script -->', () => `<script>${script}</script>`),
);
console.log(path.relative(process.cwd(), OUTPUT_PATH));
