import { endedUndelivered, isActiveDelivery } from './delivery';
import type { Delivery, DeliveryEvent, DeliveryStatus } from './delivery';

export interface TimelineStep {
  status: DeliveryStatus;
  reached: boolean;
  /** Null for a step to come, and for one that was passed without a word from the company. */
  at: string | null;
}

const usualPath: readonly DeliveryStatus[] = ['requested', 'assigned', 'picked_up', 'delivered'];

function reportedTime(events: DeliveryEvent[], step: DeliveryStatus): string | null {
  const timeOf = (wanted: DeliveryStatus): string | null =>
    events.find(({ status }) => status === wanted)?.at ?? null;
  // A pickup that is known only because the goods arrived is stored with the time of their arrival.
  const isImplied = step === 'picked_up' && timeOf(step) === timeOf('delivered');
  return isImplied ? null : timeOf(step);
}

/** The steps behind a delivery, then either those ahead of it or the way that it ended. */
export function timelineOf(delivery: Pick<Delivery, 'status' | 'events'>): TimelineStep[] {
  const { status, events } = delivery;
  const reachedCount = 1 + Math.max(...events.map((event) => usualPath.indexOf(event.status)));
  const ending = endedUndelivered(delivery) ? [status] : [];
  const behind = [...usualPath.slice(0, reachedCount), ...ending];
  const ahead = isActiveDelivery(delivery) ? usualPath.slice(reachedCount) : [];

  return [...behind, ...ahead].map((step) => ({
    status: step,
    reached: behind.includes(step),
    at: reportedTime(events, step),
  }));
}
