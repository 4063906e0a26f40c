import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { PROJECT_ROOT, runExpoCli } from './expoCli';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const NODE_MODULES = path.join(PROJECT_ROOT, 'node_modules');

// Prebuild may rewrite package.json and app.json, so it runs on a copy of its inputs.
const projectDirectory = mkdtempSync(path.join(os.tmpdir(), 'routebrief-prebuild-'));

before(() => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(NODE_MODULES, path.join(projectDirectory, 'node_modules'));
  runExpoCli(['prebuild', '--no-install'], projectDirectory);
});

after(() => rmSync(projectDirectory, { recursive: true, force: true }));

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function getAppManifestPath(sourceSet: string): string {
  return path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
}

function listLibraryManifestPaths(): string[] {
  return readdirSync(NODE_MODULES, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\/src\/(main|release)\/AndroidManifest\.xml$/.test(filePath))
    .map((filePath) => path.join(NODE_MODULES, filePath));
}

/** Applies the manifest merger's rule: `tools:node="remove"` cancels a permission request. */
async function mergePermissions(manifestPaths: readonly string[]): Promise<string[]> {
  const manifests = await Promise.all(
    manifestPaths.map((filePath) => AndroidConfig.Manifest.readAndroidManifestAsync(filePath)),
  );
  const entries = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const permissions = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') permissions.delete(entry.$['android:name']);
  }
  return [...permissions];
}

async function readWindowBackground(styleName: string): Promise<string | undefined> {
  const stylesPath = await AndroidConfig.Styles.getProjectStylesXMLPathAsync(projectDirectory);
  const xml = await AndroidConfig.Resources.readResourcesXMLAsync({ path: stylesPath });
  const parent = { name: styleName };
  return AndroidConfig.Styles.getStylesItem({ xml, parent, name: 'android:windowBackground' })?._;
}

describe('Android', () => {
  const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  const readResource = (name: string) => readGeneratedFile(`android/app/src/main/res/${name}`);

  test('the application id is app.routebrief', () => {
    assert.match(readGeneratedFile('android/app/build.gradle'), /applicationId 'app\.routebrief'/);
  });

  test('a release build requests no permission of the app or of an npm library', async () => {
    const libraryManifestPaths = listLibraryManifestPaths();
    assert.notEqual(libraryManifestPaths.length, 0);
    const appManifestPaths = [getAppManifestPath('release'), getAppManifestPath('main')];
    assert.deepEqual(await mergePermissions([...appManifestPaths, ...libraryManifestPaths]), []);
  });

  test('a debug build keeps INTERNET for Metro', async () => {
    const manifestPaths = [getAppManifestPath('debug'), getAppManifestPath('main')];
    assert.ok((await mergePermissions(manifestPaths)).includes('android.permission.INTERNET'));
  });

  test('backup is disabled', () => {
    assert.match(readManifest(), /android:allowBackup="false"/);
  });

  test('the manifest references the data extraction rules', () => {
    assert.match(readManifest(), /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    test(`the ${section} rules exclude every storage domain`, () => {
      const rules = readResource('xml/data_extraction_rules.xml');
      const sectionXml = new RegExp(`<${section}>.*</${section}>`, 's').exec(rules)?.[0] ?? '';
      const exclusions = [...sectionXml.matchAll(/<exclude domain="(\w+)" path="\."\/>/g)];
      assert.deepEqual(
        exclusions.map(([, domain]) => domain),
        ['root', 'file', 'database', 'sharedpref', 'external'],
      );
    });
  }

  test('the activity is locked to portrait', () => {
    assert.match(readManifest(), /android:screenOrientation="portrait"/);
  });

  test('the launch screen is black', async () => {
    assert.match(readManifest(), /android:theme="@style\/Theme\.App\.SplashScreen"/);
    assert.equal(await readWindowBackground('Theme.App.SplashScreen'), '@android:color/black');
  });

  test('the root background is black', async () => {
    assert.equal(await readWindowBackground('AppTheme'), '@color/activityBackground');
    assert.match(readResource('values/colors.xml'), /name="activityBackground">#000000</);
  });

  test('the application selects night mode in onCreate', () => {
    assert.match(
      readGeneratedFile('android/app/src/main/java/app/routebrief/MainApplication.kt'),
      /fun onCreate\(\) \{[^}]*setDefaultNightMode\([\w.]+MODE_NIGHT_YES\)/,
    );
  });

  test('the adaptive icon has a foreground and a monochrome layer', () => {
    assert.match(readResource('mipmap-anydpi-v26/ic_launcher.xml'), /<foreground .*<monochrome /s);
  });

  test('the adaptive icon background is black', () => {
    assert.match(readResource('values/colors.xml'), /name="iconBackground">#000000</);
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readGeneratedFile('ios/Routebrief/Info.plist');

  test('the bundle identifier is app.routebrief', () => {
    assert.match(
      readGeneratedFile('ios/Routebrief.xcodeproj/project.pbxproj'),
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.routebrief"?;/,
    );
  });

  test('no permission has a usage description', () => {
    assert.doesNotMatch(readInfoPlist(), /UsageDescription/);
  });

  test('the app has no entitlement', () => {
    assert.doesNotMatch(readGeneratedFile('ios/Routebrief/Routebrief.entitlements'), /<key>/);
  });

  test('AsyncStorage is excluded from backup', () => {
    assert.match(readInfoPlist(), /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  });

  test('the only orientations are portrait', () => {
    assert.deepEqual(readInfoPlist().match(/UIInterfaceOrientation\w+/g), [
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('the interface style is dark', () => {
    assert.match(readInfoPlist(), /<key>UIUserInterfaceStyle<\/key>\s*<string>Dark<\/string>/);
  });

  test('the launch screen uses the system background, which is black in the dark style', () => {
    assert.match(
      readGeneratedFile('ios/Routebrief/SplashScreen.storyboard'),
      /<color key="backgroundColor" systemColor="systemBackgroundColor"\/>/,
    );
  });

  test('the app icon is a 1024 px PNG without an alpha channel, as the App Store requires', () => {
    const iconPath = 'ios/Routebrief/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';
    const png = readFileSync(path.join(projectDirectory, iconPath));
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    };
    assert.deepEqual(header, { width: 1024, height: 1024, colorType: 2 });
  });
});
