import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../src/config';

export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const SERVER_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the production entry point as a child process, and resolves once it listens. */
export async function spawnServer(environment: Environment): Promise<ServerProcess> {
  const child = spawn(process.execPath, SERVER_ARGUMENTS, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    child.on('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode} before it listened.`)));
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"Server started"')) resolve(JSON.parse(line).port);
    });
  });
  return {
    url: `http://127.0.0.1:${port}`,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exitEvent;
      return exitCode;
    },
  };
}
