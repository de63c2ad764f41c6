import { formatAmount } from '@warraq/domain/amount';
import { schoolLabel } from '@warraq/domain/school-words';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEdits } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import type { OptimisticProduct } from '../../services/edits/optimistic';
import { Button } from '../ui/Button';
import { PhotoSources } from '../ui/PhotoSources';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { lacksPhoto } from './menu-filter';
import { ProductTile } from './ProductTile';

/** Leads through the listed products, one photo each. Those done stay listed, and can be retaken. */
export function PhotoRound({ listed }: { listed: OptimisticProduct[] }): ReactNode {
  const { t } = useLocale();
  const { queueProductPhoto } = useEdits();
  const [productId, setProductId] = useState<string>();
  const lacking = listed.filter(lacksPhoto);
  const place = listed.findIndex(({ id }) => id === productId);
  const product = listed[place];

  function goOn(): void {
    setProductId(listed.slice(place + 1).find(lacksPhoto)?.id);
  }

  return (
    <>
      <Button
        small
        variant="tinted"
        icon="camera-outline"
        label={t('catalogue.photos.start', { count: lacking.length })}
        disabled={lacking.length === 0}
        onPress={() => setProductId(lacking[0]?.id)}
      />
      {product && (
        <Sheet
          title={t('catalogue.photos.title')}
          subtitle={t('catalogue.photos.progress', {
            place: formatAmount(place + 1),
            total: formatAmount(listed.length),
          })}
          onClose={() => setProductId(undefined)}
          footer={
            <View className="flex-row gap-3">
              <Button
                small
                variant="secondary"
                label={t('catalogue.photos.previous')}
                disabled={place === 0}
                onPress={() => setProductId(listed[place - 1]?.id)}
                className="flex-1"
              />
              <Button
                small
                variant="secondary"
                label={t('catalogue.photos.skip')}
                onPress={goOn}
                className="flex-1"
              />
            </View>
          }
        >
          <ProgressBar label={t('catalogue.photos.title')} fraction={place / listed.length} />
          <ProductInHand product={product} />
          <PhotoSources
            shape="original"
            onPick={(photo) => {
              queueProductPhoto(product.id, photo);
              goOn();
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function ProductInHand({ product }: { product: OptimisticProduct }): ReactNode {
  const { language } = useLocale();
  const details = [schoolLabel(product, language), product.author].filter(Boolean).join(' · ');
  return (
    <View accessible aria-live="polite" className="flex-row items-center gap-3 py-1">
      <ProductTile product={product} size={72} />
      <View className="flex-1">
        <Text variant="heading">{product.name}</Text>
        {details !== '' && <Text color="violet">{details}</Text>}
      </View>
    </View>
  );
}
