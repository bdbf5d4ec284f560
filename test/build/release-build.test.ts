import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { CALLABLE_NAMES } from '@tallybay/domain';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/system/processes';

const DEV_ONLY_STRINGS = [
  'demo-tallybay',
  'tallybay-demo',
  'tallybay.test',
  'testEmulatorPorts',
  'Sign-in code for',
];

const listFiles = (directory) =>
  fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
const readFiles = (directory) =>
  listFiles(directory).map((file) => fs.readFileSync(file, 'latin1'));

test.each(
  ['android', 'ios', 'web']
    .map((platform) => `mobile/dist/_expo/static/js/${platform}`)
    .concat('functions/dist'),
)('%s contains nothing from dev/', (directory) => {
  const bundleText = readFiles(directory).join('');
  expect(bundleText.includes('syncShiftTap')).toBe(true);
  expect(DEV_ONLY_STRINGS.filter((text) => bundleText.includes(text))).toEqual([]);
});

// The app uses three weights of Inter and Ionicons. On Android, expo-router adds Material Symbols.
test.each([
  ['android', 5],
  ['ios', 4],
])('the %s bundle ships %s fonts', (platform, fontCount) => {
  const { assets } = JSON.parse(fs.readFileSync('mobile/dist/metadata.json', 'utf8')).fileMetadata[
    platform
  ];
  expect(assets.filter(({ ext }) => ['ttf', 'otf', 'wasm'].includes(ext))).toHaveLength(fontCount);
});

describe('native permissions', () => {
  let nativeConfig;
  beforeAll(() => {
    const output = execFileSync(EXPO_CLI_PATH, ['config', '--type', 'introspect', '--json'], {
      cwd: 'mobile',
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    });
    nativeConfig = JSON.parse(output)._internal.modResults;
  });

  test('iOS asks only for the camera', () => {
    expect(
      Object.keys(nativeConfig.ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ).toEqual(['NSCameraUsageDescription']);
  });

  test('Android declares no prompted permission but the camera', () => {
    const permissions = nativeConfig.android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].split('.').at(-1));
    expect(permissions.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });
});

test('the built functions install and load outside the repository', () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tallybay-functions-'));
  try {
    for (const name of ['package.json', 'dist'])
      fs.cpSync(path.join('functions', name), path.join(directory, name), { recursive: true });
    const options = {
      cwd: directory,
      env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
      stdio: 'pipe',
    };
    execFileSync(
      'npm',
      ['install', '--prefix', directory, '--ignore-scripts', '--no-audit'],
      options,
    );
    const exportedNames = JSON.parse(
      execFileSync('node', ['--print', 'JSON.stringify(Object.keys(require("./")))'], options),
    );
    expect(exportedNames).toEqual(CALLABLE_NAMES);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
});
