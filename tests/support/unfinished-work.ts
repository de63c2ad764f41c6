import { shownEdits } from '@warraq/mobile/services/edits/optimistic';
import type { Services } from '@warraq/mobile/services/start-services';

/** A screen can look ready long before this is `NO_WORK`: a launch refreshes all that it shows. */
export function unfinishedWork({ alerts, queue, session, queryClient }: Services) {
  const { account } = session.getState();
  return {
    firstSync: account !== null && alerts.getState().newOrderIds === null,
    edits: shownEdits(queue.getState().entries, account?.shop.id),
    fetches: queryClient.isFetching(),
  };
}

export const NO_WORK = { firstSync: false, edits: [], fetches: 0 };
