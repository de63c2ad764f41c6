import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../contexts/services';
import { sectionsQuery } from '../services/cache/shop-queries';
import { showSections } from '../services/edits/shown';
import type { ShownSection } from '../services/edits/shown';
import { useWaitingEdits } from './useEdits';

export function useSections(): UseQueryResult<ShownSection[]> {
  const services = useServices();
  const edits = useWaitingEdits('sections');
  return useQuery({
    ...sectionsQuery(services),
    select: (sections) => showSections(sections, edits),
  });
}
