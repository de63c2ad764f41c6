import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import rootPackage from '../../package.json' with { type: 'json' };
import { repository } from './expo';

/** What `npm start` gives Node, from the repository's root. */
export const startArguments = rootPackage.scripts.start.split(' ').slice(1);

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

export interface ProcessOptions {
  onLog?: (line: string) => void;
  /** The checkout whose built server runs. */
  checkout?: string;
}

/** The built server, in a process of its own. */
export async function startProductionServer(
  settings: Record<string, string>,
  { onLog, checkout = repository }: ProcessOptions,
) {
  const child = spawn(process.execPath, startArguments, {
    cwd: checkout,
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      onLog?.(line);
      const address = /Server listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error('The server ended before it listened')));
  });

  /** Resolves to the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    const [code] = await exited;
    return code;
  }

  return { url, pid: child.pid, stop, hasCrashed: () => child.exitCode !== null };
}
