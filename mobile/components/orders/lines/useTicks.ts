import type { Order, OrderItem } from '@warraq/domain/order';
import { useStore } from 'zustand';

import { useServices } from '../../../contexts/services';
import type { OrderTicks } from '../../../stores/ticks';

/** Once a ticked line is raised or lowered, the bag no longer matches the bill. */
function isPicked(ticks: OrderTicks | undefined, index: number, { qty }: OrderItem): boolean {
  return qty > 0 && ticks?.[index] === qty;
}

export function useTick(
  orderId: string,
  index: number,
  item: OrderItem,
): [boolean, (ticked: boolean) => void] {
  const { ticks } = useServices();
  const isTicked = useStore(ticks, (byOrder) => isPicked(byOrder[orderId], index, item));

  function setTicked(ticked: boolean): void {
    ticks.setState((byOrder) => ({
      [orderId]: { ...byOrder[orderId], [index]: ticked ? item.qty : 0 },
    }));
  }

  return [isTicked, setTicked];
}

/** Counts lines, and leaves the removed ones out. */
export function usePickingProgress({ id, items }: Order): { picked: number; total: number } {
  const ticks = useStore(useServices().ticks, (byOrder) => byOrder[id]);
  return {
    picked: items.filter((item, index) => isPicked(ticks, index, item)).length,
    total: items.filter(({ qty }) => qty > 0).length,
  };
}
