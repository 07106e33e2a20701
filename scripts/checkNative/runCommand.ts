import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Rejects with the command's standard error when its exit code is not 0. */
export const runCommand = promisify(execFile);
