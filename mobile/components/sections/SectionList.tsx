import { useState } from 'react';
import type { ReactNode } from 'react';

import { useEdits } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import type { Menu } from '../../services/menu/menu';
import { groupBySection } from '../menu/menu-rows';
import { lightTap } from '../ui/haptics';
import { List } from '../ui/List';
import { orderAfterMove } from './section-order';
import { SectionOptions } from './SectionOptions';
import { SectionRow } from './SectionRow';

export function SectionList({ menu }: { menu: Menu }): ReactNode {
  const { t } = useLocale();
  const { queueSectionOrder } = useEdits();
  const [optionsSectionId, setOptionsSectionId] = useState<string | null>(null);
  const { sections } = menu;
  const groups = groupBySection(menu.products);
  const optionsSection = sections.find(({ id }) => id === optionsSectionId);

  function move(sectionId: string, place: number): void {
    lightTap();
    queueSectionOrder(orderAfterMove(sections, sectionId, place));
  }

  return (
    <>
      <List
        data={sections}
        keyExtractor={({ id }) => id}
        renderItem={({ item: section, index }) => (
          <SectionRow
            section={section}
            productCount={groups.get(section.id)?.length ?? 0}
            place={index}
            isLast={index === sections.length - 1}
            onMove={(place) => move(section.id, place)}
            onOptions={() => setOptionsSectionId(section.id)}
          />
        )}
      />
      {optionsSection && (
        <SectionOptions
          menu={menu}
          section={optionsSection}
          options={[
            {
              icon: 'arrow-up',
              tone: 'amber',
              title: t('menu.sections.moveToTop'),
              offered: optionsSection !== sections[0],
              act: () => move(optionsSection.id, 0),
            },
          ]}
          onClose={() => setOptionsSectionId(null)}
        />
      )}
    </>
  );
}
