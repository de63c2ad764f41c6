import { router } from 'expo-router';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { OptimisticProduct } from '../../services/edits/optimistic';
import { lightTap } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { ProductSummary } from './ProductSummary';
import { ProductSwitch } from './ProductSwitch';

interface ProductRowProps {
  product: OptimisticProduct;
  /** Undefined while the seller is not selecting. */
  selected: boolean | undefined;
  onToggle: (productId: string) => void;
}

export const ProductRow = memo(function ProductRow({
  product,
  selected,
  onToggle,
}: ProductRowProps): ReactNode {
  const selecting = selected !== undefined;

  function toggle(): void {
    lightTap();
    onToggle(product.id);
  }

  return (
    <View className="px-4 pb-2">
      <View className={`rounded-row border bg-card ${selected ? 'border-action' : 'border-line'}`}>
        <Pressable
          role={selecting ? 'checkbox' : 'button'}
          aria-checked={selected}
          onPress={selecting ? toggle : () => router.navigate(`/product/${product.id}`)}
          onLongPress={toggle}
          className="flex-row items-center gap-2 p-2.5 active:opacity-70"
        >
          <ProductSummary product={product} roomForSwitches={!selecting} />
          {selecting && (
            <Icon
              name={selected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={selected ? 'action' : 'outline'}
            />
          )}
        </Pressable>
        {/* Laid over the row, because screen readers cannot reach a control inside another. */}
        {!selecting && (
          <View className="absolute bottom-2 end-2 flex-row gap-0.5">
            <ProductSwitch product={product} flag="soldOut" />
            <ProductSwitch product={product} flag="hidden" />
          </View>
        )}
      </View>
    </View>
  );
});
