import { useWaitingEdits } from '../../hooks/useEdits';

/** An export would lack such edits, and they would later undo part of an import. */
export function useMenuEditsWaiting(): boolean {
  const sectionEdits = useWaitingEdits('sections');
  const productEdits = useWaitingEdits('products');
  return sectionEdits.length + productEdits.length > 0;
}
