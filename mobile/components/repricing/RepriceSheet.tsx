import { check } from '@warraq/domain/check';
import { limits } from '@warraq/domain/limits';
import { changedPrice, priceChangeSchema, priceMoves } from '@warraq/domain/price-change';
import type { PriceChange } from '@warraq/domain/price-change';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { BareInput } from '../ui/BareInput';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { PricePreview } from './PricePreview';
import type { Repricing } from './useRepricing';

interface RepriceSheetProps {
  repricing: Repricing;
  onDone: () => void;
}

export function RepriceSheet({ repricing, onDone }: RepriceSheetProps): ReactNode {
  const { t } = useLocale();
  const [move, setMove] = useState<PriceChange['move']>('raise');
  const [unit, setUnit] = useState<PriceChange['unit']>('percent');
  const [amount, setAmount] = useState('');

  const change = check(priceChangeSchema, { move, unit, amount });
  const errorCode = change.ok || amount === '' ? undefined : change.fields.amount;
  const error = errorCode && t(`errors.fields.${errorCode}`);
  const repriced = repricing.products.map((product) => ({
    id: product.id,
    product,
    before: product.price,
    after: change.ok ? changedPrice(product.price, change.value) : product.price,
  }));
  const changing = repriced.filter(({ before, after }) => after !== before);
  const staying = repriced.filter(({ before, after }) => after === before);

  function apply(): void {
    repricing.apply(changing);
    onDone();
  }

  return (
    <Sheet
      title={t('catalogue.prices.title', { count: repriced.length })}
      subtitle={t('catalogue.prices.rounding', { step: limits.price.step })}
      onClose={repricing.cancel}
      footer={
        <Button
          label={t('catalogue.prices.apply')}
          disabled={changing.length === 0}
          onPress={apply}
        />
      }
    >
      <Segments
        options={priceMoves.map((value) => ({
          value,
          label: t(`catalogue.prices.moves.${value}`),
        }))}
        value={move}
        onChange={setMove}
      />
      <View className="flex-row items-center gap-2">
        <View
          className={`flex-1 flex-row rounded-tile border bg-page px-3.5 ${error ? 'border-red' : 'border-accent'}`}
        >
          <BareInput
            autoFocus
            aria-label={t(`catalogue.prices.amount.${move}`)}
            accessibilityHint={error}
            placeholder={t(`catalogue.prices.amount.${move}`)}
            inputMode="numeric"
            value={amount}
            onChangeText={setAmount}
          />
        </View>
        {move !== 'set' && (
          <View className="flex-1">
            <Segments
              options={[
                { value: 'percent', label: '%' },
                { value: 'dinars', label: t('common.currency') },
              ]}
              value={unit}
              onChange={setUnit}
            />
          </View>
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
      <PricePreview changing={changing} staying={staying} />
    </Sheet>
  );
}
