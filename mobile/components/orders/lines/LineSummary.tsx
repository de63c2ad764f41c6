import { formatAmount } from '@warraq/domain/amount';
import { lineTotal } from '@warraq/domain/order';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { describeCourse } from '../../../i18n/describe-course';
import { describePrintOptions } from '../../../i18n/describe-print-options';
import { leftToRight } from '../../../i18n/left-to-right';
import { useLocale } from '../../../i18n/useLocale';
import { ProductTile } from '../../menu/ProductTile';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import type { Line } from './group-lines';

const TILE_SIZE = 40;

type Detail = ComponentProps<typeof Text> & { text: string | false | null | undefined };

interface LineSummaryProps extends Omit<Line, 'index'> {
  isSoldOut: boolean;
}

/** The name is never cut short: its last words may be all that tells two study notes apart. */
export function LineSummary({ item, product, isSoldOut }: LineSummaryProps): ReactNode {
  const { t, format, language } = useLocale();
  const { qty, orderedQty, printJob } = item;
  const details: Detail[] = [
    { text: isSoldOut && t('orders.lines.soldOut'), weight: 'bold', color: 'red' },
    { text: describeCourse(item, language), weight: 'semibold', color: 'violet' },
    { text: item.author, weight: 'semibold', color: 'soft' },
    { text: qty > 1 && format.money(item.unitPrice) },
    {
      text: qty < orderedQty && t('orders.ordered', { quantity: orderedQty }),
      weight: 'semibold',
      color: 'red',
    },
    { text: product?.description, numberOfLines: 1 },
  ];
  const shownDetails = details.filter(({ text }) => text);
  const hasDetails = shownDetails.length > 0;
  const total = <Text variant="strong">{formatAmount(lineTotal(item))}</Text>;

  return (
    <>
      {printJob ? (
        <IconTile icon="print" tone="blue" size={TILE_SIZE} />
      ) : (
        <ProductTile product={{ ...product, subject: item.subject }} size={TILE_SIZE} />
      )}
      <View className="flex-1">
        <View className="flex-row items-start gap-1.5">
          {!printJob && <Quantity qty={qty} />}
          <Text
            variant="strong"
            color={qty === 0 ? 'quiet' : 'ink'}
            className={`flex-1 ${qty === 0 ? 'line-through' : ''}`}
          >
            {item.name}
          </Text>
          {!hasDetails && total}
        </View>
        {printJob && (
          <Text variant="strong" weight="bold" color="blue">
            {describePrintOptions(printJob, t)}
          </Text>
        )}
        {hasDetails && (
          <View className="flex-row flex-wrap items-center justify-end gap-x-2">
            <View className="grow basis-1/2 flex-row flex-wrap gap-x-2">
              {shownDetails.map(({ text, ...look }, place) => (
                <Text key={place} variant="caption" color="quiet" className="shrink" {...look}>
                  {text}
                </Text>
              ))}
            </View>
            {total}
          </View>
        )}
      </View>
    </>
  );
}

function Quantity({ qty }: { qty: number }): ReactNode {
  const standsOut = qty > 1;
  return (
    <Text
      variant="strong"
      weight="bold"
      color={standsOut ? 'amber' : 'soft'}
      className={standsOut ? 'overflow-hidden rounded-md bg-amber-tint px-1.5' : ''}
    >
      {leftToRight(`${qty}×`)}
    </Text>
  );
}
