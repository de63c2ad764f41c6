import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const SAMPLE_EVERY_MS = 100;

async function megabytesUsedBy(pid: number) {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid=,ppid=,rss=']);
  const processes = stdout
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/).map(Number));
  const family = processes.filter(([id, parentId]) => id === pid || parentId === pid);
  return family.reduce((sum, [, , kilobytes]) => sum + kilobytes, 0) / 1024;
}

/** The most resident memory, in MB, that a process and its children held together during `work`. */
export async function peakMemoryDuring(pid: number, work: Promise<unknown>) {
  let peak = 0;
  const finished = work.then(() => 'finished');
  do {
    peak = Math.max(peak, await megabytesUsedBy(pid));
  } while ((await Promise.race([finished, sleep(SAMPLE_EVERY_MS)])) !== 'finished');
  return peak;
}
