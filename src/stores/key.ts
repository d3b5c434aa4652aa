import { without } from 'es-toolkit';
import { create } from 'zustand';
import { matching, withAnswer } from '~/lib/key/answers';
import type { Answer, Question } from '~/lib/key/questions';
import { nativeTo } from '~/lib/species';
import { useChosenState, useSortedSpecies } from './settings';

interface KeyState {
  answers: Answer[];
  /** Questions met with "Skip" or "Not sure". */
  skipped: Question[];
  /** The state's chip was removed from Results. The saved state stays as it is. */
  stateLifted: boolean;
}

export const useKey = create<KeyState>(() => ({ answers: [], skipped: [], stateLifted: false }));

export const liftState = (stateLifted: boolean): void => useKey.setState({ stateLifted });

/** With no value, withdraws the answer. */
export const answerQuestion = (question: Question, value?: string): void =>
  useKey.setState(({ answers, skipped }) => ({
    answers: withAnswer(answers, question, value),
    skipped: skipped.includes(question) ? without(skipped, question) : skipped,
  }));

export function skipQuestion(question: Question): void {
  answerQuestion(question);
  useKey.setState(({ skipped }) => ({ skipped: [...skipped, question] }));
}

export const startOver = (): void => useKey.setState(useKey.getInitialState());

/** The one source of the key's counter and of Results. */
export function useKeyMatches() {
  const { answers, stateLifted } = useKey();
  const chosenState = useChosenState();
  const sorted = useSortedSpecies();
  const state = stateLifted ? null : chosenState;
  const inState = nativeTo(sorted, state);
  return { state, answers, inState, matches: matching(inState, answers) };
}
