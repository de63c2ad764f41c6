import { formatAmount } from '@warraq/domain/amount';
import type { Order } from '@warraq/domain/order';
import { canChangeLines, changedBill, lineChangesError } from '@warraq/domain/order-lines';
import type { LineChange } from '@warraq/domain/order-lines';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { useOneAtATime } from '../../../hooks/ui/useOneAtATime';
import { useMenu } from '../../../hooks/useMenu';
import { useChangeLinesOnline } from '../../../hooks/useOrders';
import { useLocale } from '../../../i18n/useLocale';
import { Button } from '../../ui/Button';
import { CallButton } from '../../ui/CallButton';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TickBox } from '../../ui/TickBox';
import { WhatsAppButton } from '../../ui/WhatsAppButton';
import { groupLines } from './group-lines';
import { SupplyRow } from './SupplyRow';
import { useSellingOut } from './useSellingOut';

export function SupplySheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const locale = useLocale();
  const { t, explain } = locale;
  const { menu } = useMenu();
  const oneAtATime = useOneAtATime();
  const { mutateAsync, isPending, error } = useChangeLinesOnline(order.id);
  // Only the lines touched here are sent, so another phone's change to another line stays.
  const [changes, setChanges] = useState<LineChange[]>([]);
  const [marksSoldOut, setMarksSoldOut] = useState(false);
  const bill = changedBill(order, changes);
  const { onSale, markSoldOut } = useSellingOut(
    bill.items.filter(({ qty, orderedQty }) => qty < orderedQty),
  );
  const customer = { name: order.customerName, phone: order.customerPhone };
  const mistake = lineChangesError(order, changes);
  const obstacle = canChangeLines(order)
    ? mistake && t(`errors.fields.${mistake}`)
    : t('orders.supply.locked');

  function change(line: LineChange): void {
    setChanges((earlier) => [...earlier.filter(({ index }) => index !== line.index), line]);
  }

  function close(): void {
    if (!isPending) onClose();
  }

  async function send(): Promise<void> {
    if (marksSoldOut) markSoldOut(onSale);
    await mutateAsync(changes);
    onClose();
  }

  return (
    <Sheet
      title={t('orders.supply.title')}
      subtitle={t('orders.supply.subtitle')}
      trailing={
        <View className="flex-row gap-2">
          <WhatsAppButton {...customer} />
          <CallButton {...customer} />
        </View>
      }
      failure={obstacle ?? (error && explain(error))}
      scroll={false}
      onClose={close}
      footer={
        <View className="gap-1 border-t border-line">
          {/* Always there: if it appeared, the sheet would grow and move the rows under the finger. */}
          <TickBox
            label={t('orders.supply.markSoldOut', { count: Math.max(onSale.length, 1) })}
            ticked={marksSoldOut}
            disabled={onSale.length === 0}
            onChange={setMarksSoldOut}
          />
          <NewTotal before={order.total} after={bill.total} />
          <Button
            label={t('orders.supply.action')}
            busy={isPending}
            disabled={changes.length === 0 || obstacle !== null}
            onPress={() => oneAtATime(send)}
          />
        </View>
      }
    >
      {/* Unlike a FlashList, it is only as tall as its rows, so a short order has a short sheet. */}
      <FlatList
        data={groupLines(order.items, menu, locale).flatMap(({ lines }) => lines)}
        keyExtractor={({ index }) => String(index)}
        extraData={changes}
        windowSize={5}
        alwaysBounceVertical={false}
        contentContainerClassName="gap-2.5 px-5 pb-2"
        renderItem={({ item: { item, index } }) => (
          <SupplyRow
            item={item}
            index={index}
            qty={bill.items[index]?.qty ?? item.qty}
            onChange={change}
          />
        )}
      />
    </Sheet>
  );
}

function NewTotal({ before, after }: { before: number; after: number }): ReactNode {
  const { t, format } = useLocale();
  return (
    <View accessible className="min-h-10 flex-row flex-wrap items-center gap-x-2">
      <Text variant="strong" className="grow">
        {t(before === after ? 'orders.total' : 'orders.supply.newTotal')}
      </Text>
      {before !== after && (
        <Text variant="detail" color="quiet" className="line-through">
          {formatAmount(before)}
        </Text>
      )}
      <Text variant="heading" color="action">
        {format.money(after)}
      </Text>
    </View>
  );
}
