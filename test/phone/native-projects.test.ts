import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { difference, uniq } from 'es-toolkit';
import { globSync } from 'tinyglobby';
import eas from '../../eas.json';

const KEYS = { GOOGLE_MAPS_IOS_KEY: 'ios-key', GOOGLE_MAPS_ANDROID_KEY: 'android-key' };

// A copy, which neither reads the developer's .env nor touches their ios/ and android/.
const project = fs.mkdtempSync(path.join(tmpdir(), 'wingseed-prebuild-'));
const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const android = (file) => read(`android/app/src/main/${file}`);
const ios = (file) => read(`ios/Wingseed/${file}`);
const findAll = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

const expo = (command, env) =>
  spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...command.split(' ')], {
    cwd: project,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...KEYS, ...env },
  });

beforeAll(() => {
  for (const source of ['package.json', 'app.config.ts', 'plugins', 'assets/brand'])
    fs.cpSync(source, path.join(project, source), { recursive: true });
  fs.symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  const { status, stderr } = expo('prebuild --no-install', eas.build.production.env);
  if (status !== 0) throw new Error(stderr);
}, 120_000);
afterAll(() => fs.rmSync(project, { recursive: true }));

test("Android asks only for what the app uses, libraries' manifests included", () => {
  const libraries = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml');
  const manifests = [android('AndroidManifest.xml'), ...libraries.map(read)].join();
  const named = findAll(manifests, /<uses-permission\s[^>]*permission\.(\w+)/g);
  const removed = findAll(manifests, /permission\.(\w+)" tools:node="remove"/g);
  expect(difference(uniq(named), removed).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('iOS asks for location while in use, and nothing in the background', () => {
  expect(findAll(ios('Info.plist'), /NS(\w+)UsageDescription/g)).toEqual([
    'LocalNetwork',
    'LocationWhenInUse',
    'Motion',
  ]);
  expect(read('ios/Wingseed.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  );
  expect(ios('Info.plist')).not.toContain('UIBackgroundModes');
});

test.each([
  ['fullBackupContent', ['SQLite']],
  ['dataExtractionRules', ['SQLite', 'SQLite']],
])("of the app's files, Android's %s takes only the log's folder", (attribute, folders) => {
  const manifest = android('AndroidManifest.xml');
  const [rules] = findAll(manifest, new RegExp(`android:${attribute}="@(.+?)"`, 'g'));
  expect(manifest).toContain('android:allowBackup="true"');
  expect(findAll(android(`res/${rules}.xml`), /<include domain="file" path="(.+?)"/g)).toEqual(
    folders,
  );
});

test('iOS marks the catalogue folder as not for backup', () => {
  expect(ios('AppDelegate.swift')).toMatch(
    /"catalogue".*isExcludedFromBackup = true.*return super.*launchOptions/s,
  );
});

test('each platform gets its own Maps key', () => {
  expect(android('AndroidManifest.xml')).toContain('API_KEY" android:value="android-key"');
  expect(ios('AppDelegate.swift')).toContain('provideAPIKey("ios-key")');
});

test('a development build tells the app which key is missing', () => {
  const { stdout } = expo('config --type public --json', { GOOGLE_MAPS_ANDROID_KEY: '' });
  expect(JSON.parse(stdout).extra.hasMapsKey).toEqual({ ios: true, android: false });
});

test.each([
  ['preview', 'GOOGLE_MAPS_IOS_KEY'],
  ['production', 'GOOGLE_MAPS_ANDROID_KEY'],
])('a %s build stops without %s', (profile, key) => {
  const { status, stderr } = expo('config', { ...eas.build[profile].env, [key]: ' ' });
  expect(status).not.toBe(0);
  expect(stderr).toContain(`A release build needs ${key}`);
});
