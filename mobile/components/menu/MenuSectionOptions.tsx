import type { Section } from '@warraq/domain/menu';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePreferences } from '../../hooks/usePreferences';
import { useLocale } from '../../i18n/useLocale';
import type { OptimisticProduct } from '../../services/edits/optimistic';
import type { Menu } from '../../services/menu/menu';
import { SectionOptions } from '../sections/SectionOptions';
import type { SectionOption } from '../sections/SectionOptions';
import { newProductLink } from './new-product-link';

interface MenuSectionOptionsProps {
  menu: Menu;
  section: Section;
  /** Only what the search and the filters leave is selected or repriced. */
  matches: OptimisticProduct[];
  onSelect: (products: OptimisticProduct[]) => void;
  onReprice: (products: OptimisticProduct[]) => void;
  onClose: () => void;
}

/** What a section's heading offers on the Menu tab. */
export function MenuSectionOptions({
  matches,
  onSelect,
  onReprice,
  ...sheet
}: MenuSectionOptionsProps): ReactNode {
  const { t } = useLocale();
  const { menuByGrade, setMenuByGrade } = usePreferences();
  const listed = matches.filter(({ sectionId }) => sectionId === sheet.section.id);

  const options: SectionOption[] = [
    {
      icon: 'add',
      tone: 'green',
      title: t('menu.sections.addProduct'),
      offered: true,
      act: () => router.navigate(newProductLink(sheet.section.id)),
    },
    {
      icon: 'checkmark-done',
      tone: 'violet',
      title: t('menu.sections.select'),
      offered: listed.length > 0,
      act: () => onSelect(listed),
    },
    {
      icon: 'pricetags-outline',
      tone: 'green',
      title: t('menu.sections.reprice'),
      offered: listed.length > 0,
      act: () => onReprice(listed),
    },
    {
      icon: menuByGrade ? 'text' : 'school-outline',
      tone: 'violet',
      title: t(menuByGrade ? 'menu.sections.sortByName' : 'menu.sections.sortByGrade'),
      offered: listed.some(({ stage }) => stage !== 'none'),
      act: () => setMenuByGrade(!menuByGrade),
    },
    {
      icon: 'swap-vertical',
      tone: 'amber',
      title: t('menu.sections.reorder'),
      offered: sheet.menu.sections.length > 1,
      act: () => router.navigate('/sections'),
    },
  ];

  return <SectionOptions {...sheet} options={options} />;
}
