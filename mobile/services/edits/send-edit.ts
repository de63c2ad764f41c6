import { EDIT_ID_HEADER, EDIT_NUMBER_HEADER } from '@warraq/domain/api';

import { deletes } from '../../stores/edit';
import type { Edit } from '../../stores/edit';
import type { QueueEntry, Refusal } from '../../stores/edit-queue';
import { requestFor } from '../api/edits';
import { isRequestError } from '../api/request-error';
import type { Dependencies } from '../dependencies';
import { createPhotoUploader } from './photos';

const REFUSING_STATUSES = [403, 404, 409, 413, 422];

// A number lets the server refuse a try that arrives after a later edit. Creating and deleting
// can undo no later edit, and an edit of many products would be overtaken by every tap on its way.
const NUMBERED_ACTIONS: Edit['action'][] = ['switch', 'change', 'photo', 'order'];

/** Rejects unless the server took or refused the edit. */
export type SendEdit = (entry: QueueEntry, signal: AbortSignal) => Promise<'taken' | Refusal>;

export function createEditSender(deps: Dependencies): SendEdit {
  const uploadPhoto = createPhotoUploader(deps);
  // Starting from the clock keeps the numbers rising across restarts.
  let lastNumber = Date.now();

  function headersFor({ id, edit }: QueueEntry): Record<string, string | number> {
    if (!NUMBERED_ACTIONS.includes(edit.action)) return { [EDIT_ID_HEADER]: id };
    lastNumber += 1;
    return { [EDIT_ID_HEADER]: id, [EDIT_NUMBER_HEADER]: lastNumber };
  }

  return async function send(entry, signal) {
    try {
      const edit =
        entry.edit.action === 'photo' ? await uploadPhoto(entry.edit, signal) : entry.edit;
      await deps.http.request({ ...requestFor(edit), headers: headersFor(entry), signal });
      return 'taken';
    } catch (error) {
      if (!isRequestError<number>(error)) throw error;
      const { status, code, fields, current } = error;
      // Another lane's edit arrived first, or the phone's clock was set back.
      if (code === 'edit_overtaken') {
        lastNumber = Math.max(lastNumber, current ?? 0);
        return send(entry, signal);
      }
      if (status === null || code === 'no_answer' || !REFUSING_STATUSES.includes(status))
        throw error;
      const hasNothingLeftToDo =
        entry.edit.action === 'read' || (status === 404 && deletes(entry.edit));
      return hasNothingLeftToDo ? 'taken' : { status, code, fields };
    }
  };
}
