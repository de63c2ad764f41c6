import { formatPhone } from '@warraq/domain/phone';
import type { Shop } from '@warraq/domain/shop';
import { useState } from 'react';

import { useCheckedForm } from '../../hooks/ui/useCheckedForm';
import type { CheckedForm } from '../../hooks/ui/useCheckedForm';
import { useEdits } from '../../hooks/useEdits';
import { useShop } from '../../hooks/useShop';
import { changedDetails, shopDetailsSchema } from './shop-details';
import type { ShopDetails } from './shop-details';

interface Logo extends Pick<Shop, 'logoUrl'> {
  waitingPhoto?: string;
}

export interface ShopDetailsForm extends CheckedForm<Required<ShopDetails>, ShopDetails> {
  logo: Logo;
  pickLogo: (photo: string) => void;
  removeLogo: () => void;
  /** Queues what differs from the last save, or else from what the form opened with. */
  queueChanges: (details: ShopDetails) => void;
}

export function useShopDetailsForm(): ShopDetailsForm {
  const shop = useShop();
  const edits = useEdits();
  const [saved, setSaved] = useState<ShopDetails>(shop);
  const [newLogo, setNewLogo] = useState<Logo | null>(null);
  const hasSavedLogo = shop.logoUrl !== null || shop.waitingPhoto !== undefined;
  const form = useCheckedForm(shopDetailsSchema, {
    name: shop.name,
    phone: formatPhone(shop.phone),
    prepNote: shop.prepNote,
    addressText: shop.addressText,
    lat: shop.lat,
    lng: shop.lng,
  });

  function queueChanges(details: ShopDetails): void {
    edits.queueShopChanges(changedDetails(saved, details));
    if (newLogo?.waitingPhoto) edits.queueLogo(newLogo.waitingPhoto);
    else if (newLogo) edits.queueShopChanges({ logoUrl: null });

    setSaved(details);
    setNewLogo(null);
    form.reset(form.getValues());
  }

  return {
    ...form,
    isDirty: form.isDirty || newLogo !== null,
    logo: newLogo ?? shop,
    pickLogo: (waitingPhoto) => setNewLogo({ logoUrl: null, waitingPhoto }),
    removeLogo: () => setNewLogo(hasSavedLogo ? { logoUrl: null } : null),
    queueChanges,
  };
}
