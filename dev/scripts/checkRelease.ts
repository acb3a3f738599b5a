import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildScene, EXPO_ENVIRONMENT } from './prepareAssets';
import { REPOSITORY_ROOT } from './python';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_PATH = /^\/?(dev|e2e|bench|src\/testing)\//;
const PAPER_INDEX_PATH = /react-native-paper\/(src|lib\/module)\/index\./;
const PREBUILD_INPUTS = [
  'package.json',
  'app.config.js',
  'plugins',
  'assets/images',
  'assets/locales.json',
];
/** Without one of these, the app crashes or a store refuses it. No test of the bundle shows that. */
const REQUIRED_NATIVE_SETTINGS = {
  'ios/Pafta/Info.plist': [
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'UIApplicationSceneManifest',
  ],
  'ios/Pafta/AppDelegate.swift': ['GMSServices.provideAPIKey', 'isExcludedFromBackup'],
  'android/app/src/main/AndroidManifest.xml': ['com.google.android.geo.API_KEY'],
};

function runExpo(directory: string, ...expoArguments: string[]): void {
  execFileSync('expo', expoArguments, {
    cwd: directory,
    env: {
      ...EXPO_ENVIRONMENT,
      GOOGLE_MAPS_IOS_API_KEY: 'key',
      GOOGLE_MAPS_ANDROID_API_KEY: 'key',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readBundledPaths(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    })
    .map((sourcePath) => sourcePath.replace(REPOSITORY_ROOT, ''));
}

function checkBundles(exportDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Hermes' compiler has no build for Linux on Arm.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const outputOptions = ['--source-maps', '--output-dir', exportDirectory];
  runExpo(REPOSITORY_ROOT, 'export', ...platformOptions, ...bytecodeOptions, ...outputOptions);
  for (const platform of PLATFORMS) {
    const bundledPaths = readBundledPaths(exportDirectory, platform);
    assert.ok(bundledPaths.includes('/src/App.tsx'), `The ${platform} bundle lacks src/App.tsx`);
    const developmentPaths = bundledPaths.filter((sourcePath) => DEVELOPMENT_PATH.test(sourcePath));
    assert.deepEqual(developmentPaths, [], `The ${platform} bundle holds development code`);
    const holdsAllOfPaper = bundledPaths.some((sourcePath) => PAPER_INDEX_PATH.test(sourcePath));
    assert.ok(!holdsAllOfPaper, `The ${platform} bundle holds all of react-native-paper`);
    console.log(`${platform}: ${bundledPaths.length} modules, none from development code`);
  }
}

/** Runs the config plugins on a copy, since prebuild edits package.json. */
function checkPrebuild(copyDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(copyDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(copyDirectory, 'node_modules'));
  runExpo(copyDirectory, 'prebuild', '--no-install');
  for (const [filePath, settings] of Object.entries(REQUIRED_NATIVE_SETTINGS)) {
    const text = readFileSync(path.join(copyDirectory, filePath), 'utf8');
    for (const setting of settings)
      assert.ok(text.includes(setting), `${filePath} lacks ${setting}`);
  }
  console.log('expo prebuild generated both native projects');
}

buildScene();
checkBundles(path.join(REPOSITORY_ROOT, '.cache/release'));
const copyDirectory = mkdtempSync(path.join(tmpdir(), 'pafta-prebuild-'));
try {
  checkPrebuild(copyDirectory);
} finally {
  rmSync(copyDirectory, { recursive: true });
}
