import { attachFirstFix } from '~/db/log/write-sightings';
import { t } from '~/i18n';
import type { Draft } from '~/lib/sightings/draft';
import type { Fix, Position } from '~/lib/sightings/sighting';
import { findFix } from '~/services/location';
import { useApp } from '../app';
import { reportFailure } from '../notices';
import { writeLog } from '../queries';
import { editDraft, keepDraft, openDraft, useEditor } from './state';

interface Search {
  slow: boolean;
  /** The new sighting was saved with no position while this search was on. */
  outlivesEditor: boolean;
}

/** The one search whose fix the open editor still wants. */
let wanted: Search | null = null;

/** Lets go of the search under way. With `attach`, its fix may still reach the saved sighting. */
export function releaseSearch({ attach } = { attach: false }): void {
  if (wanted) wanted.outlivesEditor = attach;
  wanted = null;
  useEditor.setState({ gps: 'idle' });
}

/** The user's own choice, which no fix that is still on its way may replace. */
export function setPosition(position: Position | null): void {
  releaseSearch();
  editDraft({ position });
}

/** A first fix is no change of the user's, so there is nothing to ask about on closing. */
function takeFirstFix(draft: Draft, position: Position): void {
  keepDraft({
    ...draft,
    fields: { ...draft.fields, position },
    untouched: { ...draft.untouched, position },
  });
}

async function attachToSaved(id: string, fix: Fix): Promise<void> {
  const attached = await writeLog((db) => attachFirstFix(db, id, fix));
  const reopened = openDraft();
  if (attached && reopened?.id === id && !reopened.fields.position)
    takeFirstFix(reopened, attached);
}

/** Looks for the open draft's position: by itself for a new sighting, or because the user asked. */
export async function locate(reason: 'first' | 'asked'): Promise<void> {
  const id = openDraft()?.id;
  if (!id) return;
  const search: Search = (wanted = { slow: false, outlivesEditor: false });
  useEditor.setState({ gps: 'searching' });

  const result = await findFix(useApp.getState().services.location, () => {
    search.slow = true;
    if (wanted === search) useEditor.setState({ gps: 'slow' });
  });
  await useEditor.getState().finishing;

  const draft = wanted === search ? openDraft() : null;
  if (typeof result === 'string') {
    if (draft) useEditor.setState({ gps: result });
  } else if (draft) {
    const position: Position = { ...result, source: 'gps' };
    releaseSearch();
    if (reason === 'first') takeFirstFix(draft, position);
    else editDraft({ position });
  } else if (search.outlivesEditor && !search.slow) {
    // After 15 s the walker may have moved on, so a later fix is dropped.
    await attachToSaved(id, result).catch(reportFailure(t('failed.attachFix')));
  }
}
