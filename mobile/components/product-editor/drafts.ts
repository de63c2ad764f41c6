import { formatAmount } from '@warraq/domain/amount';
import type { NewProduct, ProductChanges } from '@warraq/domain/menu-changes';

import { changedFields } from '../../services/edits/changed-fields';
import type { OptimisticProduct } from '../../services/edits/optimistic';
import type { Menu } from '../../services/menu/menu';
import type { ProductDraft } from '../../services/menu/product-draft';

function blankDraft(sectionId: string | null): ProductDraft {
  return {
    name: '',
    author: '',
    price: '',
    sectionId,
    kind: 'book',
    stage: 'none',
    grade: null,
    branch: null,
    subject: null,
    description: '',
    hidden: false,
    imageUrl: null,
    photo: null,
  };
}

/** For the next product from the same shelf. */
export function nextDraft({ sectionId, kind, stage, grade, branch }: ProductDraft): ProductDraft {
  return { ...blankDraft(sectionId), kind, stage, grade, branch };
}

export function draftOf(product: OptimisticProduct): ProductDraft {
  return {
    name: product.name,
    author: product.author ?? '',
    price: formatAmount(product.price),
    sectionId: product.sectionId,
    kind: product.kind,
    stage: product.stage,
    grade: product.grade,
    branch: product.branch,
    subject: product.subject,
    description: product.description ?? '',
    hidden: product.hidden,
    imageUrl: product.imageUrl,
    photo: product.waitingPhoto ?? null,
  };
}

/** A copy of the product `copyOf`, or else a blank draft. A menu's only section needs no choosing. */
export function firstDraft(
  { sections, products }: Menu,
  { sectionId, copyOf }: { sectionId?: string; copyOf?: string },
): ProductDraft {
  const original = products.find(({ id }) => id === copyOf);
  if (original) return draftOf(original);
  const section = sections.length === 1 ? sections[0] : sections.find(({ id }) => id === sectionId);
  return blankDraft(section?.id ?? null);
}

/** What the seller changed since the editor opened, a newly picked photo aside. */
export function changesSince(
  opened: OptimisticProduct,
  edited: NewProduct,
  photo: string | null,
): ProductChanges {
  const changes = changedFields(opened, edited);
  // A waiting photo has no URL yet, so comparing the URLs would miss its removal.
  const waitingPhotoRemoved = opened.waitingPhoto !== undefined && photo === null;
  return waitingPhotoRemoved ? { ...changes, imageUrl: null } : changes;
}
