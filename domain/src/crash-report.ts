import type { InferType } from 'yup';

import { listOf, patternField, recordOf } from './fields';

export const MAX_CRASH_FRAMES = 30;

/** A place in the code, as `functionName:line:column`. */
export const CRASH_FRAME = /^[\w$.<>?]{1,120}:\d{1,8}:\d{1,8}$/;

/** The body of `POST /crash-reports`. No field takes free text, so none can carry personal data. */
export const crashReportSchema = recordOf({
  errorType: patternField(/^[A-Za-z]{1,60}$/, 'invalid'),
  frames: listOf(patternField(CRASH_FRAME, 'invalid'), MAX_CRASH_FRAMES, 'invalid'),
  /** The route's pattern, such as `/(app)/order/[id]`. */
  route: patternField(/^[a-z/()[\]+-]{1,120}$/, 'invalid'),
  version: patternField(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, 'invalid'),
});
export type CrashReport = InferType<typeof crashReportSchema>;
