import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import packageManifest from '../../package.json';
import { runCommand } from './runCommand';

type Platform = 'ios' | 'android';

/** The part of the `resolve` command's output that names native classes. */
interface ExpoPackage {
  packageName: string;
  modules?: { class: string }[];
  appDelegateSubscribers?: string[];
  projects?: { modules: { classifier: string }[] }[];
}

const LOCAL_PACKAGE_NAME = 'snapsprig-native';
const IOS_ONLY_PACKAGE_NAME = 'expo-calendar';
const BUILD_FILE_GLOBS = {
  ios: ['*.podspec', 'ios/*.podspec'],
  android: ['android/build.gradle*'],
};

async function runAutolinking<Output>(...args: string[]): Promise<Output> {
  const { stdout } = await runCommand(process.execPath, [
    require.resolve('expo/bin/autolinking'),
    ...args,
    '--json',
  ]);
  return JSON.parse(stdout) as Output;
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const cwd = path.join('node_modules', packageName);
  return globSync(BUILD_FILE_GLOBS[platform], { cwd }).length > 0;
}

/** Returns the local package's module classes. A Kotlin name includes its package. */
function getDeclaredClasses(platform: Platform): string[] {
  return globSync(
    `modules/${LOCAL_PACKAGE_NAME}/${platform}/{*.swift,src/**/*.kt}`,
  ).flatMap(filePath => {
    const source = readFileSync(filePath, 'utf8');
    const packageName = /^package (\S+)/m.exec(source)?.[1];
    return Array.from(
      source.matchAll(/class (\w+) ?: (?:Module|ExpoAppDelegateSubscriber)\b/g),
      ([, className]) => [packageName, className].filter(Boolean).join('.'),
    );
  });
}

function getRegisteredClasses({
  modules = [],
  appDelegateSubscribers = [],
  projects = [],
}: ExpoPackage): string[] {
  return [
    ...modules.map(module => module.class),
    ...appDelegateSubscribers,
    ...projects.flatMap(project =>
      project.modules.map(module => module.classifier),
    ),
  ];
}

export async function checkAutolinking(platform: Platform) {
  const [{ modules: expoPackages }, { dependencies }] = await Promise.all([
    runAutolinking<{ modules: ExpoPackage[] }>(
      'resolve',
      `--platform=${platform === 'ios' ? 'apple' : platform}`,
    ),
    runAutolinking<{ dependencies: object }>(
      'react-native-config',
      `--platform=${platform}`,
    ),
  ]);
  const findExpoPackage = (name: string) =>
    expoPackages.find(({ packageName }) => packageName === name);

  // The projects link React Native itself by name.
  const packageNames = Object.keys(packageManifest.dependencies).filter(
    name => name !== 'react-native',
  );
  assert.deepEqual(
    packageNames.filter(name => name in dependencies || findExpoPackage(name)),
    packageNames
      .filter(name => hasNativeCode(name, platform))
      .filter(name => platform === 'ios' || name !== IOS_ONLY_PACKAGE_NAME),
  );

  const localPackage = findExpoPackage(LOCAL_PACKAGE_NAME);
  assert.ok(localPackage, `${LOCAL_PACKAGE_NAME} is not linked.`);
  assert.deepEqual(
    getRegisteredClasses(localPackage).sort(),
    getDeclaredClasses(platform).sort(),
  );
}

export async function checkNativeDuplicates() {
  // `verify` exits with code 0 whatever it finds.
  const { duplicates } = await runAutolinking<{ duplicates: unknown[] }>(
    'verify',
    '--platform=native',
  );
  assert.deepEqual(duplicates, []);
}
