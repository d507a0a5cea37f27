import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import eas from '../../eas.json';
import packageJson from '../../package.json';

/** Generates both native projects in a scratch copy, and gives the files that matter here. */
function prebuild(profile: keyof typeof eas.build) {
  const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  try {
    for (const path of ['package.json', 'app.config.ts', 'plugins', 'assets'])
      cpSync(path, join(copy, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
      cwd: copy,
      env: { ...process.env, ...eas.build[profile].env },
    });

    const android = (path: string) =>
      readFileSync(join(copy, 'android/app/src/main', path), 'utf8');
    const ios = (path: string) => readFileSync(join(copy, 'ios/ReplacementPlanner', path), 'utf8');
    return {
      manifest: android('AndroidManifest.xml'),
      androidJapanese: android('res/values-b+ja/strings.xml'),
      infoPlist: ios('Info.plist'),
      appDelegate: ios('AppDelegate.swift'),
      entitlements: ios('ReplacementPlanner.entitlements'),
      xcodeProject: ios('../ReplacementPlanner.xcodeproj/project.pbxproj'),
      iosEnglish: ios('Supporting/en.lproj/InfoPlist.strings'),
      iosJapanese: ios('Supporting/ja.lproj/InfoPlist.strings'),
    };
  } finally {
    rmSync(copy, { recursive: true });
  }
}

function permissionsIn(manifest: string) {
  const tags = manifest.match(/<uses-permission\s[^>]+>/g) ?? [];
  const nameOf = (tag: string) => /android:name="[^"]*\.(\w+)"/.exec(tag)?.[1];
  const isRemoved = (tag: string) => tag.includes('tools:node="remove"');
  return {
    asked: tags.filter((tag) => !isRemoved(tag)).map(nameOf),
    removed: tags.filter(isRemoved).map(nameOf),
  };
}

const release = prebuild('preview');

/** Without the white space between its tags. */
const infoPlist = release.infoPlist.replace(/>\s+</g, '><');

test('the preview profile is a release build that installs directly', () => {
  assert.deepEqual(eas.build.preview, {
    distribution: 'internal',
    android: { buildType: 'apk' },
    env: eas.build.production.env,
  });
});

for (const script of ['ios', 'ios:release', 'android', 'android:release'] as const) {
  test(`npm run ${script} keeps nothing of another variant’s native project`, () => {
    assert.match(
      packageJson.scripts[script],
      /APP_VARIANT=\w+ "expo prebuild --clean .+ && expo run/,
    );
  });
}

test('the app has the package’s version', () => {
  assert.ok(infoPlist.includes(`ShortVersionString</key><string>${packageJson.version}<`));
});

for (const permission of [
  'INTERNET',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
]) {
  test(`an Android release removes ${permission}, whichever library asks for it`, () => {
    assert.ok(permissionsIn(release.manifest).removed.includes(permission));
  });
}

test('an Android release adds no permission but storage, for the camera up to Android 9', () => {
  assert.deepEqual(permissionsIn(release.manifest).asked, ['WRITE_EXTERNAL_STORAGE']);
  assert.match(release.manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
});

test('the app’s libraries ask for no Android permission that the privacy page lacks', () => {
  const { removed } = permissionsIn(release.manifest);
  const asked = Object.keys(packageJson.dependencies)
    .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => permissionsIn(readFileSync(path, 'utf8')).asked)
    .filter((permission) => !removed.includes(permission));

  assert.deepEqual([...new Set(asked)].sort(), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('a change of text or display size does not recreate Android’s activity', () => {
  assert.match(release.manifest, /android:configChanges="[^"]*\|fontScale\|density\|/);
});

test('an Android release has no cloud backup', () => {
  assert.match(release.manifest, /android:allowBackup="false"/);
});

test('an Android release has no ML Kit metrics uploader', () => {
  assert.match(release.manifest, /TransportBackendDiscovery" tools:node="remove"/);
});

test('the development build can reach its dev server', () => {
  assert.ok(permissionsIn(prebuild('development').manifest).asked.includes('INTERNET'));
});

test('iOS uses the scene life cycle', () => {
  assert.match(infoPlist, /UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate</);
  assert.match(release.appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
});

test('iOS pins googleapis.com and its subdomains to a key that no certificate has', () => {
  const pin = [
    '<key>NSPinnedDomains</key><dict><key>googleapis.com</key><dict>',
    '<key>NSIncludesSubdomains</key><true/>',
    '<key>NSPinnedLeafIdentities</key><array><dict><key>SPKI-SHA256-BASE64</key>',
    `<string>${Buffer.alloc(32).toString('base64')}</string></dict></array>`,
  ];
  assert.ok(infoPlist.includes(pin.join('')));
});

test('the pin keeps the template’s other transport rules', () => {
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key><false\/>/);
  assert.match(infoPlist, /NSAllowsLocalNetworking<\/key><true\/>/);
});

test('iOS has no push entitlement', () => {
  assert.doesNotMatch(release.entitlements, /aps-environment/);
  assert.doesNotMatch(release.infoPlist, /remote-notification/);
});

test('iOS declares only the camera, photos, and the dev client’s local network', () => {
  const declared = release.infoPlist.match(/(?<=<key>NS)\w+(?=UsageDescription)/g);
  assert.deepEqual(declared?.sort(), ['Camera', 'LocalNetwork', 'PhotoLibrary']);
});

test('an iOS release build strips the local network permission', () => {
  assert.match(release.xcodeProject, /Strip Local Network Keys for Release/);
});

for (const key of ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']) {
  test(`${key} is in both languages`, () => {
    assert.match(release.iosEnglish, new RegExp(`${key}"? = "[A-Z]`));
    assert.match(release.iosJapanese, new RegExp(`${key}"? = "持ちもの`));
  });
}

test('the app has its Japanese name on both phones', () => {
  assert.match(release.androidJapanese, /買い替えプランナー/);
  assert.match(release.iosJapanese, /買い替えプランナー/);
});
