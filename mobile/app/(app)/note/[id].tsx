import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Note } from '../../../components/notifications/Note';
import { LoadFailure } from '../../../components/ui/LoadFailure';
import { Screen } from '../../../components/ui/Screen';
import { SkeletonCards } from '../../../components/ui/SkeletonCards';
import { useOpenedNote } from '../../../hooks/useNotifications';
import { useLocale } from '../../../i18n/useLocale';

export default function NoteScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: note, error, refetch } = useOpenedNote(id);

  return (
    <Screen title={t('notifications.note.title')}>
      {note && <Note note={note} />}
      {!note &&
        (error ? <LoadFailure error={error} onRetry={refetch} /> : <SkeletonCards count={1} />)}
    </Screen>
  );
}
