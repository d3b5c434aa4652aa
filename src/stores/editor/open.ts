import { pick } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { readDraft } from '~/db/log/drafts';
import { readLastUsedListName } from '~/db/log/lists';
import { readSighting } from '~/db/log/read-sightings';
import type { Draft } from '~/lib/sightings/draft';
import { localTimestamp } from '~/lib/sightings/timestamps';
import { readLog } from '../queries';
import { locate, releaseSearch } from './position';
import { keepDraft, useEditor } from './state';

function show(draft: Draft, restored = false): void {
  releaseSearch();
  useEditor.setState({ draft, restored, open: true });
}

/** The log holds one draft, so one that a slow or failed start has not yet shown must come first. */
const resumeIfMissed = async (): Promise<boolean> =>
  !useEditor.getState().checkedForDraft && resumeDraft();

export async function beginSighting(speciesId: number | null, listName?: string): Promise<void> {
  if (await resumeIfMissed()) return;
  const fields = {
    speciesId,
    listName: listName ?? (await readLog(readLastUsedListName)),
    observedAt: localTimestamp(new Date()),
    placeName: '',
    position: null,
    note: '',
  };
  const draft = { id: uuid(), isNew: true, fields, untouched: fields };
  show(draft);
  keepDraft(draft);
  void locate('first');
}

export async function beginEditing(id: string): Promise<void> {
  if (await resumeIfMissed()) return;
  const sighting = await readLog((db) => readSighting(db, id));
  const fields = pick(sighting, [
    'speciesId',
    'listName',
    'observedAt',
    'placeName',
    'position',
    'note',
  ]);
  show({ id, isNew: false, fields, untouched: fields });
}

/** Reopens what was unsaved when the app closed. It asks for no fix: the user may be home by now. */
export async function resumeDraft(): Promise<boolean> {
  const draft = await readLog(readDraft);
  useEditor.setState({ checkedForDraft: true });
  if (draft) show(draft, true);
  return draft !== null;
}
