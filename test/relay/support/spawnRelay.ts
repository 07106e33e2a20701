import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

/** Runs an entry point of the relay on an ephemeral port, with only the given environment. */
export function spawnRelay(
  environment: Record<string, string>,
  entryPoint = 'relay/src/main.ts',
) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    cwd: REPOSITORY_ROOT,
    env: { PORT: '0', ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }

  async function waitForOutput(pattern: RegExp): Promise<string> {
    const match = pattern.exec(output);
    if (match) return match[0];
    await Promise.race([
      once(child.stdout, 'data'),
      exitCode.then(code => {
        throw new Error(`The relay exited with status ${code}:\n${output}`);
      }),
    ]);
    return waitForOutput(pattern);
  }

  return {
    child,
    exitCode,
    getOutput: () => output,
    waitForOutput,
    waitForUrl: () => waitForOutput(/http:\/\/127\.0\.0\.1:\d+/),
  };
}
