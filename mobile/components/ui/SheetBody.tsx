import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { scrollToView } from '../../contexts/reveal';

/** Keeps the input in use in view as the keyboard shrinks the sheet. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function revealInput(): void {
    if (!KeyboardController.isVisible()) return;
    scrollToView(scrollView.current, content.current, TextInput.State.currentlyFocusedInput());
  }

  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealInput}
    >
      <View ref={content} className="gap-3 px-5 pb-4">
        {children}
      </View>
    </ScrollView>
  );
}
