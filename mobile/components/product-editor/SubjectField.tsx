import { subjectsTaught } from '@warraq/domain/curriculum';
import type { Course } from '@warraq/domain/school';
import { subjectNames, subjects } from '@warraq/domain/subjects';
import type { Subject } from '@warraq/domain/subjects';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { SelectField } from '../ui/SelectField';
import { Sheet } from '../ui/Sheet';

interface SubjectFieldProps {
  course: Course;
  onChange: (subject: Subject | null) => void;
}

export function SubjectField({ course, onChange }: SubjectFieldProps): ReactNode {
  const { t, language } = useLocale();
  const [choosing, setChoosing] = useState(false);
  const taught = subjectsTaught(course);
  const groups = [
    { label: t('menu.editor.usualSubjects'), members: taught },
    {
      label: t('menu.editor.otherSubjects'),
      members: subjects.filter((subject) => !taught.includes(subject)),
    },
  ].filter(({ members }) => members.length > 0);

  function choose(subject: Subject | null): void {
    setChoosing(false);
    onChange(subject);
  }

  return (
    <>
      <SelectField
        optional
        label={t('menu.editor.subject')}
        value={course.subject ? subjectNames[language][course.subject] : undefined}
        placeholder={t('menu.editor.choose')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet
          title={t('menu.editor.chooseSubject')}
          onClose={() => setChoosing(false)}
          footer={
            course.subject && (
              <Button
                variant="secondary"
                label={t('menu.editor.noSubject')}
                onPress={() => choose(null)}
              />
            )
          }
        >
          {groups.map(({ label, members }) => (
            <ChoiceGrid
              key={label}
              label={label}
              options={members.map((value) => ({ value, label: subjectNames[language][value] }))}
              value={course.subject}
              onChange={choose}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
