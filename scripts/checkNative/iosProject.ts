import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import plist, { type PlistObject } from 'plist';
import { globSync } from 'tinyglobby';

const FONT_FILE_NAMES = globSync('*.ttf', { cwd: 'assets/fonts' }).sort();

const USAGE_DESCRIPTION_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
];

const EXPECTED_ENTRIES = {
  BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  NSAppTransportSecurity: {
    NSExceptionDomains: {
      '127.0.0.1': { NSExceptionAllowsInsecureHTTPLoads: true },
      localhost: { NSExceptionAllowsInsecureHTTPLoads: true },
    },
  },
  UIAppFonts: FONT_FILE_NAMES,
  UIBackgroundModes: ['fetch'],
  UIUserInterfaceStyle: 'Automatic',
};

export function checkInfoPlist() {
  const entries = plist.parse(
    readFileSync('ios/Snapsprig/Info.plist', 'utf8'),
  ) as PlistObject;

  for (const key of [
    ...USAGE_DESCRIPTION_KEYS,
    'UIApplicationSceneManifest',
    'UILaunchScreen',
  ]) {
    assert.ok(entries[key], `Info.plist has no value for ${key}.`);
  }
  for (const [key, expected] of Object.entries(EXPECTED_ENTRIES)) {
    assert.deepEqual({ [key]: entries[key] }, { [key]: expected });
  }
}

export function checkXcodeProject() {
  const project = readFileSync(
    'ios/Snapsprig.xcodeproj/project.pbxproj',
    'utf8',
  );
  const expectedBuildFiles = [
    ...FONT_FILE_NAMES.map(fileName => `${fileName} in Resources`),
    ...globSync('*.swift', { cwd: 'ios/Snapsprig' }).map(
      fileName => `${fileName} in Sources`,
    ),
  ];
  for (const buildFile of expectedBuildFiles) {
    assert.ok(
      project.includes(`/* ${buildFile} */,`),
      `No build phase lists "${buildFile}".`,
    );
  }
}
