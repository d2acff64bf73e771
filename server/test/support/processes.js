import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { TEST_DATABASE_URL } from './database.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Starts Node on the test database. `output` grows as it runs; `result` resolves at its exit. */
export const startNodeProcess = (args, env) => {
  const child = spawn(process.execPath, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: TEST_DATABASE_URL, ...env },
  });
  onTestFinished(() => child.kill('SIGKILL'));

  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, result };
};

export const runNodeProcess = (args, env) => startNodeProcess(args, env).result;
