import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';
import { globSync } from 'tinyglobby';

const SOURCE_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = 'AndroidManifest.xml';

const EXPECTED_PERMISSIONS = {
  declared: [
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ],
  removed: [
    'ACCESS_NOTIFICATION_POLICY',
    'ACCESS_WIFI_STATE',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ],
};

/** Matches a reference to one of the app's resources. AppCompat's names start with `abc_`. */
const RESOURCE_REFERENCE_PATTERN = /@[a-z]+\/(?!abc_)[\w.]+/g;

const readSource = (relativePath: string) =>
  readFileSync(path.join(SOURCE_DIRECTORY, relativePath), 'utf8');

/** Throws when the file is not well-formed XML. */
function readElements(relativePath: string, tagName: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const document = parser.parseFromString(readSource(relativePath), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

/** Reads from the XML resource that an attribute of `<application>` names. */
function readConfigElements(attributeName: string, tagName: string): Element[] {
  const [application] = readElements(MANIFEST_PATH, 'application');
  const reference = application?.getAttribute(attributeName);
  assert.ok(reference, `<application> has no ${attributeName}.`);
  return readElements(`res/${reference.slice(1)}.xml`, tagName);
}

export function checkAndroidPermissions() {
  const elements = readElements(MANIFEST_PATH, 'uses-permission');
  const getNames = (mergeRule: string | null) =>
    elements
      .filter(element => element.getAttribute('tools:node') === mergeRule)
      .map(element =>
        element
          .getAttribute('android:name')
          ?.replace('android.permission.', ''),
      )
      .sort();
  assert.deepEqual(
    { declared: getNames(null), removed: getNames('remove') },
    EXPECTED_PERMISSIONS,
  );
}

export function checkAndroidBackupRules() {
  const includes = [
    ...readConfigElements('android:fullBackupContent', 'include'),
    ...readConfigElements('android:dataExtractionRules', 'include'),
  ];
  assert.deepEqual(
    includes.map(include => [
      include.parentNode?.nodeName,
      include.getAttribute('domain'),
      include.getAttribute('path'),
    ]),
    ['full-backup-content', 'cloud-backup', 'device-transfer'].map(section => [
      section,
      'sharedpref',
      'secure_counter.xml',
    ]),
  );
}

export function checkAndroidCleartext() {
  const cleartextRules = readConfigElements(
    'android:networkSecurityConfig',
    '*',
  )
    .filter(rule => rule.getAttribute('cleartextTrafficPermitted') === 'true')
    .map(rule => [rule.nodeName, rule.textContent?.match(/\S+/g)]);
  assert.deepEqual(cleartextRules, [
    ['domain-config', ['localhost', '127.0.0.1']],
  ]);
}

/** Returns the references, such as `@color/brand`, that a resource file defines. */
function getDefinedReferences(relativePath: string): string[] {
  const { dir: directory, name } = path.parse(relativePath);
  const [resourceType] = path.basename(directory).split('-');
  const elements = readElements(relativePath, '*');
  return resourceType === 'values'
    ? elements.map(
        element => `@${element.nodeName}/${element.getAttribute('name')}`,
      )
    : [`@${resourceType}/${name}`];
}

export function checkAndroidResources() {
  const resourcePaths = globSync('res/*/*.xml', { cwd: SOURCE_DIRECTORY });
  const definedReferences = new Set(
    resourcePaths.flatMap(getDefinedReferences),
  );
  const undefinedReferences = [MANIFEST_PATH, ...resourcePaths]
    .flatMap(
      filePath => readSource(filePath).match(RESOURCE_REFERENCE_PATTERN) ?? [],
    )
    .filter(reference => !definedReferences.has(reference));
  assert.deepEqual(undefinedReferences, []);
}

export function checkAndroidSigning() {
  const buildScript = readFileSync('android/app/build.gradle', 'utf8');
  assert.deepEqual(buildScript.match(/\bsigningConfig\b.*/g), [
    'signingConfig = signingConfigs.findByName("upload")',
  ]);
  assert.doesNotMatch(
    buildScript,
    /Password[ =]+["']/,
    'build.gradle contains a password literal.',
  );
}
