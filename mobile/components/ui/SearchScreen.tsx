import { cleanLine } from '@warraq/domain/text';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { SearchWell } from './SearchWell';

const PAUSE_IN_TYPING_MS = 350;

interface SearchScreenProps {
  title: string;
  label: string;
  /** Shown until something is typed. */
  prompt: ReactNode;
  renderResults: (search: string) => ReactNode;
}

export function SearchScreen({
  title,
  label,
  prompt,
  renderResults,
}: SearchScreenProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(cleanLine(typed), PAUSE_IN_TYPING_MS);

  return (
    <Screen
      title={title}
      scroll={false}
      controls={<SearchWell autoFocus label={label} value={typed} onChangeText={setTyped} />}
    >
      {search === '' ? <ScrollBody>{prompt}</ScrollBody> : renderResults(search)}
    </Screen>
  );
}
