import { sectionName } from '@warraq/domain/menu';
import type { Section } from '@warraq/domain/menu';
import { schoolLabel } from '@warraq/domain/school-words';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RevealContext } from '../../contexts/reveal';
import { useLocale } from '../../i18n/useLocale';
import { ChosenButton } from '../menu/ChosenButton';
import { SectionPicker } from '../sections/SectionPicker';
import { GradeSheet } from './GradeSheet';
import { usualSections } from './offered-section';
import type { Catalogue } from './useCatalogue';

interface ShelfChoicesProps {
  catalogue: Catalogue;
  sections: Section[];
}

/** The grade that the products are for, and the section that they go to. */
export function ShelfChoices({ catalogue, sections }: ShelfChoicesProps): ReactNode {
  const { t, language } = useLocale();
  const [sheet, setSheet] = useState<'grade' | 'section' | null>(null);
  const { kind, grade, section } = catalogue;
  const close = (): void => setSheet(null);

  // The next grade starts at the top, however far down the last one was left.
  const reveal = use(RevealContext);
  const row = useRef<View>(null);
  const revealRow = useEffectEvent(() => reveal(row.current));
  useEffect(() => revealRow(), [grade]);

  return (
    <View ref={row} className="flex-row gap-2">
      {kind !== 'stationery' && (
        <ChosenButton
          icon="school"
          tone="violet"
          label={t('menu.editor.grade')}
          value={schoolLabel(grade, language) ?? ''}
          onPress={() => setSheet('grade')}
        />
      )}
      <ChosenButton
        icon="albums-outline"
        tone="amber"
        label={t('menu.editor.section')}
        value={sectionName(section ?? usualSections[kind], language)}
        onPress={() => setSheet('section')}
      />
      {sheet === 'grade' && (
        <GradeSheet
          chosen={grade}
          onChoose={(chosen) => catalogue.show({ grade: chosen })}
          onClose={close}
        />
      )}
      {sheet === 'section' && (
        <SectionPicker
          title={t('menu.editor.chooseSection')}
          sections={sections}
          chosenId={section?.id ?? null}
          onChoose={catalogue.chooseSection}
          onClose={close}
        />
      )}
    </View>
  );
}
