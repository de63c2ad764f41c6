import { newProductSchema } from '@warraq/domain/menu-changes';
import type { NewProduct } from '@warraq/domain/menu-changes';
import { useRef, useState } from 'react';

import { useCheckedForm } from '../../hooks/ui/useCheckedForm';
import type { CheckedForm } from '../../hooks/ui/useCheckedForm';
import { useDiscardGuard } from '../../hooks/ui/useDiscardGuard';
import type { DiscardGuard } from '../../hooks/ui/useDiscardGuard';
import { useEdits, useToastWhenSaved } from '../../hooks/useEdits';
import { useKeptProductDraft } from '../../hooks/useUnfinishedProduct';
import { useLocale } from '../../i18n/useLocale';
import type { OptimisticProduct } from '../../services/edits/optimistic';
import type { Menu } from '../../services/menu/menu';
import type { ProductDraft } from '../../services/menu/product-draft';
import { productRefusal } from '../menu/menu-limits';
import { hasTwin } from '../menu/twins';
import { changesSince } from './drafts';

export type ProductFields = CheckedForm<ProductDraft, NewProduct>;

export interface ProductEditor {
  form: ProductFields;
  discardDialog: DiscardGuard['dialog'];
  /** Asks before saving a product that the menu has already. */
  twinDialog: DiscardGuard['dialog'];
  /** Queues the product and calls `onSaved`, or shows on its fields why it cannot. */
  save: (onSaved: () => void) => void;
  /** Goes back with no question about unsaved changes. */
  leave: () => void;
}

/** Saving changes `opened`, or adds a product when there is none. */
export function useProductEditor(
  menu: Menu,
  draft: ProductDraft,
  opened?: OptimisticProduct,
): ProductEditor {
  const { t } = useLocale();
  const toastWhenSaved = useToastWhenSaved();
  const { queueNewProduct, queueProductChanges, queueProductPhoto } = useEdits();
  const form: ProductFields = useCheckedForm(newProductSchema, draft);
  useKeptProductDraft(form, opened?.id ?? null);
  const guard = useDiscardGuard(form.isDirty);
  // The screen can still be tapped while it slides away, which would add the product twice.
  const saved = useRef(false);
  const [heldSave, setHeldSave] = useState<{ finish: () => void } | null>(null);

  function queue(product: NewProduct): void {
    const photo = form.getValues('photo');
    if (opened) {
      queueProductChanges(opened.id, changesSince(opened, product, photo));
      if (photo !== null && photo !== opened.waitingPhoto) queueProductPhoto(opened.id, photo);
      toastWhenSaved(t('common.saved'), [opened.id]);
    } else {
      const id = queueNewProduct(product);
      if (photo !== null) queueProductPhoto(id, photo);
      toastWhenSaved(t('menu.editor.added'), [id]);
    }
  }

  /** One that was a twin before this edit is not asked about again. */
  function becomesTwin(product: NewProduct): boolean {
    if (opened && hasTwin([opened], product)) return false;
    return hasTwin(menu.products, product);
  }

  function finish(product: NewProduct, onSaved: () => void): void {
    if (saved.current) return;
    saved.current = true;
    setHeldSave(null);
    queue(product);
    onSaved();
  }

  function save(onSaved: () => void): void {
    if (saved.current) return;
    form.submit((product) => {
      const refusal = productRefusal(menu, { sectionId: product.sectionId, isNew: !opened });
      if (refusal) {
        form.setError(refusal.field, { message: refusal.code }, { shouldFocus: true });
        return;
      }
      if (becomesTwin(product)) setHeldSave({ finish: () => finish(product, onSaved) });
      else finish(product, onSaved);
    });
  }

  return {
    form,
    discardDialog: guard.dialog,
    twinDialog: {
      visible: heldSave !== null,
      onConfirm: () => heldSave?.finish(),
      onCancel: () => setHeldSave(null),
    },
    save,
    leave: () => guard.leave(),
  };
}
