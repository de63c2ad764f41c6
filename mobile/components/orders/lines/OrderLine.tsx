import type { ReactNode } from 'react';
import { View } from 'react-native';

import { nameInFull } from '../../../i18n/describe-course';
import { describePrintOptions } from '../../../i18n/describe-print-options';
import { useLocale } from '../../../i18n/useLocale';
import { PrintFileButtons } from '../../printing/PrintFileButtons';
import { TickBox } from '../../ui/TickBox';
import type { Line } from './group-lines';
import { LineSummary } from './LineSummary';
import { useTick } from './useTicks';

interface OrderLineProps extends Line {
  orderId: string;
  isFirst: boolean;
  canTick: boolean;
  canPrint: boolean;
  needsStock: boolean;
}

export function OrderLine({
  orderId,
  index,
  item,
  product,
  isFirst,
  canTick,
  canPrint,
  needsStock,
}: OrderLineProps): ReactNode {
  const { t, language } = useLocale();
  const [ticked, setTicked] = useTick(orderId, index, item);
  const isRemoved = item.qty === 0;
  const isDealtWith = ticked || item.qty < item.orderedQty;
  const isSoldOut = needsStock && !isDealtWith && product?.soldOut === true;
  const summary = <LineSummary item={item} product={product} isSoldOut={isSoldOut} />;
  const spokenLabel = item.printJob
    ? `${item.name} · ${describePrintOptions(item.printJob, t)}`
    : `${item.qty} × ${nameInFull(item, language)}`;

  return (
    <View className={`px-3 ${isFirst ? '' : 'border-t border-line'}`}>
      {canTick ? (
        <TickBox
          label={isSoldOut ? `${spokenLabel} · ${t('orders.lines.soldOut')}` : spokenLabel}
          ticked={ticked}
          disabled={isRemoved}
          onChange={setTicked}
          className="py-2"
        >
          {summary}
        </TickBox>
      ) : (
        <View accessible className="flex-row items-center gap-2.5 py-2">
          {summary}
        </View>
      )}
      {item.printJob && canPrint && !isRemoved && <PrintFileButtons job={item.printJob} />}
    </View>
  );
}
