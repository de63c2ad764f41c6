import type { ProductKind } from '@warraq/domain/school';
import { schoolLabel } from '@warraq/domain/school-words';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import type { OptimisticProduct } from '../../services/edits/optimistic';
import type { Tone } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { WaitingMark } from './WaitingMark';

const tiles: Record<ProductKind, { icon: IconName; tone: Tone }> = {
  book: { icon: 'book-outline', tone: 'blue' },
  notes: { icon: 'document-text-outline', tone: 'violet' },
  stationery: { icon: 'pencil', tone: 'amber' },
  other: { icon: 'cube-outline', tone: 'green' },
};

interface ProductSummaryProps {
  product: OptimisticProduct;
  /** Keeps the end of the price's line free. */
  roomForSwitches: boolean;
}

/** The name runs the row's whole width: study notes often differ only in their last words. */
export function ProductSummary({ product, roomForSwitches }: ProductSummaryProps): ReactNode {
  const { t, format, language } = useLocale();
  const school = schoolLabel(product, language);

  return (
    <View className="flex-1 flex-row items-start gap-2.5">
      <View>
        <Photo
          thumbnail
          url={product.imageUrl}
          waitingPhoto={product.waitingPhoto}
          size={68}
          {...tiles[product.kind]}
        />
        {product.waiting && (
          <View className="absolute -inset-x-2 -bottom-1.5 items-center">
            <WaitingMark />
          </View>
        )}
      </View>
      <View className="flex-1 items-start gap-1">
        <Text variant="strong" numberOfLines={2}>
          {product.name}
        </Text>
        {school !== null && <Chip tone="violet" icon="school" label={school} />}
        <View
          className={`justify-center self-stretch ${roomForSwitches ? 'min-h-11 pe-[110px]' : ''}`}
        >
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="strong" weight="bold" color="action">
              {format.money(product.price)}
            </Text>
            <View className="shrink flex-row flex-wrap gap-1">
              {product.soldOut && <Chip tone="red" label={t('menu.soldOut')} />}
              {product.hidden && <Chip tone="grey" label={t('menu.hidden')} />}
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}
