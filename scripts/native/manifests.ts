import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { DOMParser, type Element } from '@xmldom/xmldom';
import { APP, filesUnder, runExpo } from '../lib/expo';
import { RELEASE_SETTINGS, WORK_FOLDER } from './release';

const PROJECT = path.join(WORK_FOLDER, 'project');

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  // Keeps the background task and the reminder across a restart of the phone.
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  // Finds Metro in development; expo-dev-launcher strips it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // Never asked for, but required of any app that holds expo-location.
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function elements(file: string, tag: string): Element[] {
  const xml = fs.readFileSync(file, 'utf8');
  return [
    ...new DOMParser()
      .parseFromString(xml, 'text/xml')
      .getElementsByTagName(tag),
  ];
}

const nameOf = (element: Element): string =>
  element.getAttribute('android:name') ?? '';

/** Generates in a copy, because prebuild edits package.json and replaces the native folders. */
function generateProjects(): void {
  for (const part of ['package.json', 'app.config.ts', 'config', 'assets']) {
    fs.cpSync(path.join(APP, part), path.join(PROJECT, part), {
      recursive: true,
    });
  }
  runExpo(['prebuild', '--no-install'], {
    cwd: PROJECT,
    env: { ...RELEASE_SETTINGS, NODE_ENV: 'production' },
  });
}

/** Gradle merges these into the app's manifest, so their permissions count too. */
function libraryManifests(): string[] {
  const root = path.dirname(APP);
  const { packages } = JSON.parse(
    fs.readFileSync(path.join(root, 'package-lock.json'), 'utf8'),
  ) as { packages: Record<string, unknown> };
  return Object.keys(packages)
    .map((folder) =>
      path.join(root, folder, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((file) => file.includes('node_modules') && fs.existsSync(file));
}

function checkAndroid(): void {
  const manifest = path.join(
    PROJECT,
    'android/app/src/main/AndroidManifest.xml',
  );
  const declared = [manifest, ...libraryManifests()].flatMap((file) =>
    elements(file, 'uses-permission'),
  );
  const granted = new Set(declared.map(nameOf));
  for (const permission of declared) {
    if (permission.getAttribute('tools:node') === 'remove') {
      granted.delete(nameOf(permission));
    }
  }
  assert.deepEqual(
    [...granted].sort(),
    ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  );

  const queriedSchemes = elements(manifest, 'queries')
    .flatMap((queries) => [...queries.getElementsByTagName('data')])
    .map((data) => data.getAttribute('android:scheme'));
  assert.ok(
    queriedSchemes.includes('tel'),
    'the manifest must query the dialler',
  );

  const mapsKey = elements(manifest, 'meta-data').find(
    (entry) => nameOf(entry) === 'com.google.android.geo.API_KEY',
  );
  assert.equal(
    mapsKey?.getAttribute('android:value'),
    RELEASE_SETTINGS.GOOGLE_MAPS_KEY,
  );
}

/** The text, or the list of texts, under a key of Info.plist. */
function plistTexts(name: string): string[] {
  return filesUnder(path.join(PROJECT, 'ios'))
    .filter((file) => file.endsWith('Info.plist'))
    .flatMap((file) => elements(file, 'key'))
    .filter((key) => key.textContent === name)
    .flatMap(
      (key) =>
        key.nextSibling?.nextSibling?.textContent?.trim().split(/\s+/) ?? [],
    )
    .sort();
}

function checkIos(): void {
  const keys = filesUnder(path.join(PROJECT, 'ios'))
    .filter((file) => /(Info\.plist|\.entitlements)$/.test(file))
    .flatMap((file) => elements(file, 'key'))
    .map((key) => key.textContent ?? '');
  assert.deepEqual(
    keys.filter((key) => key.endsWith('UsageDescription')).sort(),
    IOS_PERMISSIONS,
  );
  assert.ok(!keys.includes('aps-environment'), 'iOS must have no remote push');
  // Above all, neither `location` nor `remote-notification`.
  assert.deepEqual(plistTexts('UIBackgroundModes'), ['fetch', 'processing']);
  assert.deepEqual(plistTexts('BGTaskSchedulerPermittedIdentifiers'), [
    'com.expo.modules.backgroundtask.processing',
  ]);
}

/** The scene's delegate must start React Native, with the factory that the app's delegate gives it. */
function checkScenes(): void {
  assert.deepEqual(
    plistTexts('UISceneDelegateClassName'),
    ['EXExpoAppSceneDelegate'],
    'The iOS project must use the scene life cycle',
  );

  const appDelegate = filesUnder(path.join(PROJECT, 'ios')).find((file) =>
    file.endsWith('AppDelegate.swift'),
  );
  assert.ok(appDelegate, 'The iOS project has no AppDelegate.swift');
  const source = fs.readFileSync(appDelegate, 'utf8');
  assert.match(source, /class AppDelegate:.*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(source, /UIWindow\(|startReactNative/);
}

export function checkManifests(): void {
  generateProjects();
  checkAndroid();
  checkIos();
  checkScenes();
}
