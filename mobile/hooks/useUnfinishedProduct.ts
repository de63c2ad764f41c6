import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';

import { useServices } from '../contexts/services';
import { changedFields } from '../services/edits/changed-fields';
import type { ProductDraft } from '../services/menu/product-draft';
import type { UnfinishedProduct } from '../services/unfinished-product';

type ProductForm = Pick<UseFormReturn<ProductDraft>, 'getValues' | 'reset'> & { isDirty: boolean };

/** Saves the editor's fields while the app is behind others, and takes up those that were left. */
export function useKeptProductDraft(form: ProductForm, productId: string | null): void {
  const { device, unfinishedProduct } = useServices();
  const isFocused = useIsFocused();
  const [opened] = useState(() => form.getValues());

  const takeUp = useEffectEvent(() => {
    const left = unfinishedProduct.getState();
    if (left?.productId !== productId) return;
    form.reset({ ...opened, ...left.fields }, { keepDefaultValues: true });
  });

  const follow = useEffectEvent((isInFront: boolean) => {
    if (isInFront) {
      if (unfinishedProduct.getState()?.productId === productId) unfinishedProduct.setState(null);
    } else if (isFocused) {
      // Another phone may change the rest of a product before this one comes back to it.
      const fields = productId ? changedFields(opened, form.getValues()) : form.getValues();
      unfinishedProduct.setState({ productId, fields, hasChanges: form.isDirty });
    }
  });

  useEffect(() => {
    takeUp();
    return device.watchFront((isInFront) => follow(isInFront));
  }, [device]);
}

function openEditor({ productId }: UnfinishedProduct): void {
  router.push(productId ? `/product/${productId}` : '/product/new');
}

/**
 * The product that was being edited when the app last ended. A seller who is just back from the
 * camera is taken straight to it, with the photo.
 */
export function useUnfinishedProduct(): { resume: () => void; discard: () => void } | null {
  const { device, unfinishedProduct } = useServices();
  const [left] = useState(unfinishedProduct.getState);
  const isStillLeft = useStore(unfinishedProduct, (product) => product === left);

  useEffect(() => {
    async function recoverPhoto(product: UnfinishedProduct): Promise<void> {
      const photo = await device.photos.recover().catch(() => null);
      if (photo) {
        unfinishedProduct.setState({
          ...product,
          fields: { ...product.fields, photo },
          hasChanges: true,
        });
        openEditor(product);
      } else if (!product.hasChanges) {
        unfinishedProduct.setState(null);
      }
    }
    if (left) void recoverPhoto(left);
  }, [device, unfinishedProduct, left]);

  if (!left?.hasChanges || !isStillLeft) return null;
  return { resume: () => openEditor(left), discard: () => unfinishedProduct.setState(null) };
}
