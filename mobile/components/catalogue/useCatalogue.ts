import { curriculum } from '@warraq/domain/curriculum';
import type { TaughtGrade } from '@warraq/domain/curriculum';
import type { FieldErrors } from '@warraq/domain/field-errors';
import { limits } from '@warraq/domain/limits';
import type { Section } from '@warraq/domain/menu';
import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useEdits } from '../../hooks/useEdits';
import { useShop } from '../../hooks/useShop';
import type { Menu } from '../../services/menu/menu';
import { lightTap } from '../ui/haptics';
import { blankCatalogueDraft, checkCatalogue, rowOf, withRows } from './catalogue-draft';
import type { CatalogueDraft, RowDraft } from './catalogue-draft';
import { gradeEntries, stationeryEntries } from './catalogue-entries';
import type { CatalogueEntry, CatalogueKind } from './catalogue-entries';
import { offeredSection, usualSections } from './offered-section';

/** The part of the catalogue on show. Stationery ignores the grade. */
interface Shelf {
  kind: CatalogueKind;
  grade: TaughtGrade;
}

export interface Catalogue extends Shelf {
  show: (shelf: Partial<Shelf>) => void;
  nextGrade: TaughtGrade | undefined;
  entries: CatalogueEntry[];
  /** The entries that are ticked and not in the menu. */
  chosen: CatalogueEntry[];
  draft: CatalogueDraft;
  type: (fields: Partial<CatalogueDraft>) => void;
  changeRows: (entries: CatalogueEntry[], changes: Partial<RowDraft>) => void;
  /** Undefined while adding would make the usual one. */
  section: Section | undefined;
  chooseSection: (sectionId: string) => void;
  /** Empty until adding has been refused. */
  errors: FieldErrors;
  hasRoom: boolean;
  /** Queues the chosen entries, or shows why it cannot. */
  add: () => void;
}

export function useCatalogue(menu: Menu): Catalogue {
  const { language } = useShop();
  const { queueNewSection, queueNewProducts } = useEdits();
  const [{ kind, grade }, setShelf] = useState<Shelf>({ kind: 'book', grade: curriculum[0] });
  const [draft, setDraft] = useState(blankCatalogueDraft);
  const [sectionIds, setSectionIds] = useState<Partial<Record<CatalogueKind, string>>>({});
  const [refused, setRefused] = useState(false);
  // A second tap can land before the render that follows the first.
  const addedDraft = useRef<CatalogueDraft>(null);

  const { author, year } = draft;
  const entries = useMemo(
    () =>
      kind === 'stationery'
        ? stationeryEntries(menu.products)
        : gradeEntries(menu.products, kind, grade, { author, year }),
    [menu.products, kind, grade, author, year],
  );
  const offered = useMemo(() => offeredSection(menu, kind, grade), [menu, kind, grade]);
  const section = menu.sections.find(({ id }) => id === sectionIds[kind]) ?? offered;
  const chosen = entries.filter((entry) => !entry.inMenu && rowOf(draft, entry).ticked);
  const checked = checkCatalogue(chosen, draft, language);

  function add(): void {
    setRefused(!checked.ok);
    if (!checked.ok || addedDraft.current === draft) return;
    addedDraft.current = draft;
    const sectionId = section?.id ?? queueNewSection(usualSections[kind]);
    // The ticks stay, for the next teacher's notes.
    setDraft({ ...withRows(draft, chosen, { price: '' }), priceForAll: '' });
    queueNewProducts(checked.value.map((product) => ({ ...product, sectionId })));
    lightTap();
    Keyboard.dismiss();
  }

  return {
    kind,
    grade,
    show(shelf) {
      setShelf({ kind, grade, ...shelf });
      setRefused(false);
    },
    nextGrade: kind === 'stationery' ? undefined : curriculum[curriculum.indexOf(grade) + 1],
    entries,
    chosen,
    draft,
    type: (fields) => setDraft((current) => ({ ...current, ...fields })),
    changeRows: (changed, changes) => setDraft((current) => withRows(current, changed, changes)),
    section,
    chooseSection: (sectionId) => setSectionIds({ ...sectionIds, [kind]: sectionId }),
    errors: refused && !checked.ok ? checked.fields : {},
    hasRoom: menu.products.length + chosen.length <= limits.productsPerShop,
    add,
  };
}
