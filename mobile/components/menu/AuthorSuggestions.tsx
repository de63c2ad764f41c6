import type { Product } from '@warraq/domain/menu';
import { foldText, matchesSearch, searchWords } from '@warraq/domain/text';
import type { ReactNode } from 'react';

import { memoize } from '../../services/memoize';
import { FilterChip } from '../ui/FilterChip';
import { FilterRow } from '../ui/FilterRow';
import { commonest } from './commonest';

const MOST_SUGGESTIONS = 8;

const authorsOf = memoize((products: Product[]) =>
  commonest(products.flatMap(({ author }) => author ?? [])).map((name) => ({
    name,
    folded: foldText(name),
  })),
);

interface AuthorSuggestionsProps {
  products: Product[];
  typed: string;
  onChoose: (author: string) => void;
}

/** The shop's earlier teachers and authors that fit what is typed, so that each has one spelling. */
export function AuthorSuggestions({
  products,
  typed,
  onChoose,
}: AuthorSuggestionsProps): ReactNode {
  const words = searchWords(typed);
  const suggested = authorsOf(products)
    .filter(({ folded }) => matchesSearch(folded, words))
    .slice(0, MOST_SUGGESTIONS);

  if (suggested.length === 0) return null;
  return (
    <FilterRow>
      {suggested.map(({ name }) => (
        <FilterChip
          key={name}
          label={name}
          selected={name === typed}
          onPress={() => onChoose(name === typed ? '' : name)}
        />
      ))}
    </FilterRow>
  );
}
