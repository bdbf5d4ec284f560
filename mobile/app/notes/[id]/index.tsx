import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { NotePage } from '@/components/screens/note/NotePage';
import { NoteEditor } from '@/components/screens/note-editor/NoteEditor';
import { PlaceholderScreen } from '@/components/ui';
import { useNoteRoute } from '@/hooks/useNoteRoute';

export default function NoteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { draft, note } = useNoteRoute(id);
  if (draft) return <NoteEditor draft={draft} />;
  return note.data ? (
    <NotePage note={note.data} source={note} />
  ) : (
    <PlaceholderScreen title={t('note.title')} source={note} />
  );
}
