import assert from 'node:assert/strict';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { TestContext } from 'node:test';
import { parseEnv } from 'node:util';
import { createExpoCommand } from '../expoCommand';
import { runCommand } from './runCommand';

type Platform = 'ios' | 'android';

const OUTPUT_DIRECTORY = path.resolve('node_modules/.cache/check-native');
const EXAMPLE_SETTINGS = parseEnv(
  readFileSync('.env.example', 'utf8'),
) as Record<string, string>;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|relay|scripts|test)\//;
const HERMESC_PATH = require.resolve(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
  { paths: [require.resolve('react-native/package.json')] },
);

/** Runs the command that Xcode and Gradle run for a release, and returns the bundle's path. */
async function buildBundle(
  platform: Platform,
  settings: Record<string, string>,
): Promise<string> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const { command, args, env } = createExpoCommand([
    'export:embed',
    ...['--platform', platform, '--entry-file', 'index.ts'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
  ]);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await runCommand(command, args, {
    // Metro caches inlined settings in TMPDIR, where a real release must not find the examples.
    env: { ...env, ...settings, EXPO_NO_DOTENV: '1', TMPDIR: OUTPUT_DIRECTORY },
  });
  return bundlePath;
}

export async function checkSettingsValidation() {
  await assert.rejects(
    buildBundle('ios', { ...EXAMPLE_SETTINGS, EXPO_PUBLIC_RELAY_URL: '' }),
    /Invalid build settings.*EXPO_PUBLIC_RELAY_URL/s,
  );
}

export async function checkReleaseBundle(
  context: TestContext,
  platform: Platform,
) {
  const bundlePath = await buildBundle(platform, EXAMPLE_SETTINGS);

  await context.test('contains no development file', () => {
    const { sources } = JSON.parse(
      readFileSync(`${bundlePath}.map`, 'utf8'),
    ) as { sources: string[] };
    assert.ok(
      sources.includes('/index.ts'),
      'The source map must list paths from the project root.',
    );
    assert.deepEqual(
      sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );
  });

  await context.test('embeds every build setting', () => {
    const bundle = readFileSync(bundlePath, 'utf8');
    for (const [name, value] of Object.entries(EXAMPLE_SETTINGS)) {
      assert.ok(bundle.includes(`"${value}"`), `${name} is not in the bundle.`);
    }
  });

  await context.test('compiles to Hermes bytecode', async () => {
    await runCommand(HERMESC_PATH, [
      ...['-O', '-w', '-emit-binary'],
      ...['-out', `${bundlePath}.hbc`, bundlePath],
    ]);
  });
}
