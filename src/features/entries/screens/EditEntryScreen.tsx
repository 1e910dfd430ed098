import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { findLoadedEntry } from '@/domain/partitions';
import { NotFoundScreen } from '@/shared/components/NotFoundScreen';
import { useRuntime } from '@/shared/providers/RuntimeContext';

import { EntryEditor } from '../components/EntryEditor';

export function EditEntryScreen(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { store } = useRuntime();
  // Read once and not subscribed, so that the form stays mounted while it deletes the entry.
  const entry = useMemo(
    () => findLoadedEntry(store.getState().partitions, entryId),
    [store, entryId],
  );

  if (!entry) return <NotFoundScreen subject="entry" />;
  return <EntryEditor key={entry.id} entry={entry} />;
}
