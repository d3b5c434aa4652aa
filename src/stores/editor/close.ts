import type { Database } from '~/db/database';
import { clearDraft } from '~/db/log/drafts';
import type { LogTask } from '~/db/log/log';
import { addSighting, changeSighting, deleteSighting } from '~/db/log/write-sightings';
import { t } from '~/i18n';
import { changedFields, checkFields, type Draft } from '~/lib/sightings/draft';
import { notify, reportFailure } from '../notices';
import { writeLog, writeLogQuietly } from '../queries';
import { offerToRestore, revealSighting } from '../sightings';
import { releaseSearch } from './position';
import { openDraft, useEditor } from './state';

function close(): void {
  releaseSearch();
  useEditor.setState({ open: false });
}

/** Runs the write that ends the edit, once however often it is tapped. A failure keeps the form. */
async function finish<T>(task: LogTask<T>, onDone: (result: T) => void, failure: string) {
  if (useEditor.getState().finishing) return;

  const finishing = writeLog(async (db) => {
    await clearDraft(db);
    return task(db);
  }).then((result) => {
    onDone(result);
    close();
  }, reportFailure(failure));
  useEditor.setState({ finishing });
  await finishing;
  useEditor.setState({ finishing: null });
}

function store(db: Database, { id, isNew, fields: typed, untouched }: Draft) {
  const fields = checkFields(typed);
  if (typeof fields === 'string') throw new Error(t(`editor.faults.${fields}`));
  return isNew
    ? addSighting(db, id, fields)
    : changeSighting(db, id, changedFields(fields, untouched));
}

export async function saveDraft(): Promise<void> {
  const draft = openDraft();
  if (!draft) return;
  const { isNew } = draft;
  const checked = checkFields(draft.fields);
  if (typeof checked === 'string') return notify(t(`editor.faults.${checked}`));

  await finish(
    // Read again in its turn: the form can change while earlier writes hold the log.
    (db) => store(db, openDraft() ?? draft),
    (saved) => {
      releaseSearch({ attach: isNew && saved.position === null });
      if (isNew) revealSighting(saved);
      notify(t('sightings.saved'));
    },
    t('failed.save'),
  );
}

export async function deleteEdited(): Promise<void> {
  const id = openDraft()?.id;
  if (id) await finish((db) => deleteSighting(db, id), offerToRestore, t('failed.delete'));
}

export function discardDraft(): void {
  if (!openDraft()) return;
  close();
  writeLogQuietly(clearDraft).catch(reportFailure(t('failed.dropDraft')));
}
