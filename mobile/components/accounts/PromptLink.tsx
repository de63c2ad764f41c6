import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text } from '../ui/Text';

interface PromptLinkProps {
  question: string;
  label: string;
  onPress: () => void;
}

/** A question and its answer on one line, such as "Already have an account? Sign in". */
export function PromptLink({ question, label, onPress }: PromptLinkProps): ReactNode {
  return (
    <Pressable
      role="link"
      onPress={() => onPress()}
      className="min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-1 active:opacity-60"
    >
      <Text color="soft">{question}</Text>
      <Text weight="bold" color="action">
        {label}
      </Text>
    </Pressable>
  );
}
