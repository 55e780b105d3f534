import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { run } from './run';

const CONFIG_INPUTS = ['app.config.js', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

const MODULES = {
  apple: ['StoreBillingModule', 'CloudZoneModule'],
  android: [
    'app.per500.billing.StoreBillingModule',
    'app.per500.drive.DriveAuthModule',
    'app.per500.rationale.HealthRationalePackage',
  ],
};

export function checkAutolinking() {
  for (const [platform, modules] of Object.entries(MODULES)) {
    const linked = run('expo-modules-autolinking', ['resolve', '-p', platform, '--json']);
    for (const name of modules) assert.ok(linked.includes(`"${name}"`), `${name} is not linked.`);
  }
}

type Read = (path: string) => string;

const allOf = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, found]) => found).sort();

function checkIos(read: Read) {
  const appGroup = /application-groups<\/key>\s*<array>\s*<string>group\.app\.per500\.logbook</;
  const entitlements = read('ios/Per500/Per500.entitlements');
  assert.deepEqual(allOf(entitlements, /<key>com\.apple\.(.+?)</g), [
    'developer.healthkit',
    'developer.icloud-container-identifiers',
    'developer.icloud-services',
    'security.application-groups',
  ]);
  assert.match(entitlements, appGroup);

  const project = read('ios/Per500.xcodeproj/project.pbxproj');
  const [widgetEntitlements] = allOf(
    project,
    /CODE_SIGN_ENTITLEMENTS = "?(.*generated\.entitlements)/g,
  );
  assert.match(read(`ios/${widgetEntitlements}`), appGroup);
  assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.per500\.logbook\.widget/);

  const info = read('ios/Per500/Info.plist');
  assert.deepEqual(allOf(info, /<key>NS(\w+)UsageDescription/g), ['HealthShare', 'HealthUpdate']);
  assert.match(info, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
  assert.doesNotMatch(info, /UIBackgroundModes/);
  assert.deepEqual(allOf(read('ios/Per500/PrivacyInfo.xcprivacy'), /<string>(\w{4}\.1)</g), [
    '1C8F.1',
    '3B52.1',
    'C617.1',
    'CA92.1',
    'E174.1',
  ]);
}

function checkAndroid(read: Read) {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(
    allOf(
      manifest,
      /<uses-permission (?![^>]*"remove")[^>]*name="(?:android\.permission\.)?(.+?)"/g,
    ),
    [
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'VIBRATE',
      'health.WRITE_DISTANCE',
      'health.WRITE_EXERCISE',
    ],
  );
  assert.match(manifest, /<receiver android:name="[\w.]*\.widget\.Week"/);
  assert.match(manifest, /ACTION_SHOW_PERMISSIONS_RATIONALE/);
  assert.match(
    read('android/app/src/main/res/xml/widgetprovider_week.xml'),
    /updatePeriodMillis="1800000"/,
  );

  const properties = read('android/gradle.properties');
  assert.match(properties, /^AsyncStorage_db_size_in_MB=256$/m);
  assert.match(properties, /^android\.minSdkVersion=26$/m);
}

/** Generates both native projects in a copy of the app, and checks what the config put in them. */
export function checkPrebuild(scratch: string) {
  const root = join(scratch, 'app');
  for (const input of CONFIG_INPUTS) cpSync(input, join(root, input), { recursive: true });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  run('expo', ['prebuild', '--no-install'], root);
  for (const check of [checkIos, checkAndroid])
    check((path) => readFileSync(join(root, path), 'utf8'));
}
