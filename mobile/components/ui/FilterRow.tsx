import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A row of chips, scrolling from edge to edge. */
export function FilterRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 grow-0"
      contentContainerClassName="grow gap-1 px-4"
    >
      {children}
    </ScrollView>
  );
}
