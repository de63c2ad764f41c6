import { router } from 'expo-router';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useLocale } from '../../i18n/useLocale';
import type { OptimisticProduct } from '../../services/edits/optimistic';
import { Chip } from '../ui/Chip';
import { lightTap } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { ProductSummary } from './ProductSummary';
import { ProductSwitch } from './ProductSwitch';

interface ProductRowProps {
  product: OptimisticProduct;
  /** A section's rows make one card, which its first and last round off. */
  isFirst: boolean;
  isLast: boolean;
  /** Undefined while the seller is not selecting. */
  selected: boolean | undefined;
  onToggle: (productId: string) => void;
}

export const ProductRow = memo(function ProductRow({
  product,
  isFirst,
  isLast,
  selected,
  onToggle,
}: ProductRowProps): ReactNode {
  const { t } = useLocale();
  const selecting = selected !== undefined;
  const corners = `${isFirst ? 'rounded-t-row' : ''} ${isLast ? 'rounded-b-row' : ''}`;
  // A narrow screen gives the card's margins to the name.
  const sides = useIsNarrow() ? 'ps-1' : `mx-4 border-x ${corners}`;

  function toggle(): void {
    lightTap();
    onToggle(product.id);
  }

  return (
    <View
      className={`flex-row items-center border-b border-line bg-card pe-1 ${isFirst ? 'border-t' : ''} ${sides}`}
    >
      <Pressable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        onPress={selecting ? toggle : () => router.navigate(`/product/${product.id}`)}
        onLongPress={toggle}
        className="min-h-16 flex-1 flex-row items-center py-1 ps-2.5 active:opacity-70"
      >
        <ProductSummary product={product} />
        {/* As wide as the switches that it replaces, so that no row changes height. */}
        {selecting && (
          <View className="w-[100px] flex-row items-center justify-end gap-0.5 pe-0.5">
            <View className="shrink gap-0.5">
              {product.soldOut && <Chip tone="red" label={t('menu.soldOut')} />}
              {product.hidden && <Chip tone="grey" label={t('menu.hidden')} />}
            </View>
            <Icon
              name={selected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={selected ? 'action' : 'outline'}
            />
          </View>
        )}
      </Pressable>
      {!selecting && (
        <View className="w-[100px] flex-row">
          <ProductSwitch product={product} flag="soldOut" />
          <ProductSwitch product={product} flag="hidden" />
        </View>
      )}
    </View>
  );
});
