import { type ChildProcess, spawn } from 'node:child_process';
import waitOn from 'wait-on';
import { createExpoCommand } from '../../scripts/expoCommand';
import { LOOPBACK_ADDRESS } from './ports';

/** Starts a process that ends with this one. Its failure ends this one with the same status. */
function spawnChild(
  command: string,
  args: string[],
  env: NodeJS.ProcessEnv,
): ChildProcess {
  const child = spawn(command, args, {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => child.kill());
  return child.on('exit', exitCode => {
    if (exitCode !== 0) process.exit(exitCode ?? 1);
  });
}

export function spawnExpo(
  expoArguments: string[],
  variables: Record<string, string>,
): ChildProcess {
  const { command, args, env } = createExpoCommand(expoArguments);
  // Expo listens on the first address of `localhost`, and 127.0.0.1 serves both names.
  return spawnChild(command, ['--dns-result-order=ipv4first', ...args], {
    ...env,
    ...variables,
  });
}

/** Starts the relay on `port`, and resolves once it listens. */
export async function spawnRelay(
  port: number,
  variables: Record<string, string> = {},
): Promise<void> {
  spawnChild(
    process.execPath,
    ['--import', 'tsx', require.resolve('./startRelay')],
    {
      ...process.env,
      ...variables,
      HOST: LOOPBACK_ADDRESS,
      PORT: String(port),
    },
  );
  await waitForPort(port);
}

export function waitForPort(port: number): Promise<void> {
  return waitOn({ resources: [`tcp:${LOOPBACK_ADDRESS}:${port}`] });
}

/** Runs `main` until a termination signal. If it rejects, prints one line and exits with status 1. */
export function runUntilTerminated(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => process.exit());
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
