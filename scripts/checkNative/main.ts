// Checks the phone builds as far as that is possible without Xcode or the Android SDK.
import { describe, it } from 'node:test';
import {
  checkAndroidBackupRules,
  checkAndroidCleartext,
  checkAndroidPermissions,
  checkAndroidResources,
  checkAndroidSigning,
} from './androidProject';
import { checkAutolinking, checkNativeDuplicates } from './autolinking';
import { checkReleaseBundle, checkSettingsValidation } from './bundles';
import { checkInfoPlist, checkXcodeProject } from './iosProject';
import { checkSyntax } from './syntax';

describe('iOS', () => {
  it('has the required Info.plist entries', checkInfoPlist);
  it('builds every font and Swift file into the app', checkXcodeProject);
  it('has valid Swift syntax', () => checkSyntax('swift'));
  it('links every native module', () => checkAutolinking('ios'));
});

describe('Android', () => {
  it('declares exactly the permissions in use', checkAndroidPermissions);
  it('backs up only the SecureCounter file', checkAndroidBackupRules);
  it('permits cleartext only for loopback', checkAndroidCleartext);
  it('defines every resource that it references', checkAndroidResources);
  it('signs a release only with the upload key', checkAndroidSigning);
  it('has valid Kotlin syntax', () => checkSyntax('kotlin'));
  it('links every native module', () => checkAutolinking('android'));
});

describe('Both platforms', { concurrency: true }, () => {
  it('have one copy of each native module', checkNativeDuplicates);
  it('refuse to bundle with invalid settings', checkSettingsValidation);
  it('iOS release bundle', context => checkReleaseBundle(context, 'ios'));
  it('Android release bundle', context =>
    checkReleaseBundle(context, 'android'));
});
