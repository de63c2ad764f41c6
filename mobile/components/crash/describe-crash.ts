import { CRASH_FRAME, MAX_CRASH_FRAMES } from '@warraq/domain/crash-report';
import type { CrashReport } from '@warraq/domain/crash-report';

// Hermes writes a frame as "    at OrderCard (address at index.android.bundle:1:48213)".
const STACK_LINE = /^\s+at (\S+) \(.*:(\d+):(\d+)\)$/;

function framesOf({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .map((line) => STACK_LINE.exec(line)?.slice(1).join(':') ?? '')
    .filter((frame) => CRASH_FRAME.test(frame))
    .slice(0, MAX_CRASH_FRAMES);
}

/** An error's message may quote a customer, so only its type and its places in the code are kept. */
export function describeCrash(thrown: unknown): Pick<CrashReport, 'errorType' | 'frames'> {
  if (!(thrown instanceof Error)) return { errorType: 'Unknown', frames: [] };
  return { errorType: thrown.name.replace(/[^A-Za-z]/g, ''), frames: framesOf(thrown) };
}
