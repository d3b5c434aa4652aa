import { create } from 'zustand';
import { t } from '~/i18n';
import { describeError } from './describe-error';

const SHOWN_FOR_MS = 5000;

type Undo = () => Promise<unknown>;

export interface Notice {
  /** A new notice replaces the one on the same topic, and no other. */
  topic: string;
  message: string;
  /** A failure stays until it is dismissed. */
  failure?: boolean;
  undos?: Undo[];
}

export const useNotices = create<{ notices: Notice[] }>(() => ({ notices: [] }));

export const dismiss = (notice: Notice): void =>
  useNotices.setState(({ notices }) => ({ notices: notices.filter((shown) => shown !== notice) }));

const undosOn = (topic: string): Undo[] =>
  useNotices.getState().notices.find((shown) => shown.topic === topic)?.undos ?? [];

function show(notice: Notice): void {
  useNotices.setState(({ notices }) => ({
    notices: [...notices.filter(({ topic }) => topic !== notice.topic), notice],
  }));
  if (!notice.failure) setTimeout(() => dismiss(notice), SHOWN_FOR_MS);
}

export const notify = (message: string): void => show({ topic: 'news', message });

/** Makes a `catch` handler that tells the user what failed and why. */
export const reportFailure =
  (what: string) =>
  (error: unknown): void =>
    show({ topic: 'failure', message: `${what} ${describeError(error)}`, failure: true });

/** For when a later write has worked, beside which an old failure would only mislead. */
export const dismissFailure = (): void =>
  useNotices
    .getState()
    .notices.filter(({ topic }) => topic === 'failure')
    .forEach(dismiss);

/** Offers Undo. Actions on one topic in quick succession share a notice and are undone together. */
export function offerUndo(topic: string, describe: (count: number) => string, undo: Undo): void {
  const undos = [...undosOn(topic), undo];
  show({ topic, message: describe(undos.length), undos });
}

/** Undoes the newest action first. What cannot be undone is held for another try. */
export async function undo(notice: Notice): Promise<void> {
  if (!useNotices.getState().notices.includes(notice)) return;
  dismiss(notice);
  for (const step of [...(notice.undos ?? [])].reverse()) {
    await step().catch((error: unknown) => {
      const topic = 'failed-undo';
      const message = `${t('failed.undo')} ${describeError(error)}`;
      show({ topic, message, failure: true, undos: [step, ...undosOn(topic)] });
    });
  }
}
