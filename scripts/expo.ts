import { spawnSync } from 'node:child_process';
import { createExpoCommand } from './expoCommand';

const { command, args, env } = createExpoCommand(process.argv.slice(2));
process.exitCode =
  spawnSync(command, args, { env, stdio: 'inherit' }).status ?? 1;
