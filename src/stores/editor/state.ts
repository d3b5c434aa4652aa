import { create } from 'zustand';
import { writeDraft } from '~/db/log/drafts';
import { t } from '~/i18n';
import type { Draft, DraftFields } from '~/lib/sightings/draft';
import type { NoFix } from '~/services/location';
import { reportFailure } from '../notices';
import { writeLogQuietly } from '../queries';

export type GpsStatus = 'idle' | 'searching' | 'slow' | NoFix;

interface EditorState {
  /** Stays after the editor closes, so that its screen has something to slide away with. */
  draft: Draft | null;
  open: boolean;
  /** The draft was found unsaved at start. */
  restored: boolean;
  /** The log has been asked for such a draft. */
  checkedForDraft: boolean;
  gps: GpsStatus;
  /** Settles when the save or deletion under way is over. */
  finishing: Promise<unknown> | null;
}

export const useEditor = create<EditorState>(() => ({
  draft: null,
  open: false,
  restored: false,
  checkedForDraft: false,
  gps: 'idle',
  finishing: null,
}));

export function openDraft(): Draft | null {
  const { draft, open } = useEditor.getState();
  return open ? draft : null;
}

/** Shows the draft, and stores it in case the app is closed. */
export function keepDraft(draft: Draft): void {
  useEditor.setState({ draft });
  writeLogQuietly(async (db) => {
    // Read again in its turn: a save ahead in the queue may have closed the editor.
    const latest = openDraft();
    if (latest) await writeDraft(db, latest);
  }).catch(reportFailure(t('failed.keepDraft')));
}

export function editDraft(change: Partial<DraftFields>): void {
  const draft = openDraft();
  if (draft) keepDraft({ ...draft, fields: { ...draft.fields, ...change } });
}
