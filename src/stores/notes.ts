import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { readNote, writeNote } from '~/db/log/notes';
import { isTooLong, TEXT_RULES } from '~/lib/sightings/limits';
import { describeError } from './describe-error';
import { queryClient, readLog, writeLogQuietly } from './queries';

interface TypedNote {
  text: string;
  /** Why the last attempt to save it failed. */
  failure?: string;
}

// Held here because one species' page can be open twice in the stack, and a stale copy of the
// note on the lower page would overwrite the newer one.
export const useTypedNotes = create<Record<number, TypedNote | undefined>>(() => ({}));

async function typeNote(speciesId: number, text: string): Promise<void> {
  const typed = { text };
  useTypedNotes.setState({ [speciesId]: typed });
  if (isTooLong(text, TEXT_RULES.speciesNote)) return;
  try {
    await writeLogQuietly((db) => writeNote(db, speciesId, text));
    queryClient.setQueryData(['note', speciesId], text);
  } catch (error) {
    if (useTypedNotes.getState()[speciesId] !== typed) return;
    useTypedNotes.setState({ [speciesId]: { text, failure: describeError(error) } });
  }
}

/** The user's note on a species, saved as it is typed. */
export function useSpeciesNote(speciesId: number) {
  const typed = useTypedNotes((notes) => notes[speciesId]);
  const stored = useQuery({
    queryKey: ['note', speciesId],
    queryFn: () => readLog((db) => readNote(db, speciesId)),
  });
  return {
    text: typed?.text ?? stored.data,
    readError: stored.error,
    saveFailure: typed?.failure,
    unsaved:
      typed !== undefined &&
      (typed.failure !== undefined || isTooLong(typed.text, TEXT_RULES.speciesNote)),
    type: (text: string) => void typeNote(speciesId, text),
    revert: () => revertNote(speciesId),
  };
}

const revertNote = (speciesId: number) => useTypedNotes.setState({ [speciesId]: undefined });
