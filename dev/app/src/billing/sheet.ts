import { createStore } from 'zustand';

interface Question {
  title: string;
  detail: string;
  /** The first is the main one, and the last dismisses the sheet. */
  choices: string[];
  answer(choice: string): void;
}

export const storeSheet = createStore<{ question?: Question }>(() => ({}));

export function askInSheet<const Choice extends string>(
  title: string,
  detail: string,
  choices: Choice[],
) {
  return new Promise<Choice>((resolve) => {
    function answer(choice: Choice) {
      storeSheet.setState({ question: undefined });
      resolve(choice);
    }
    storeSheet.setState({ question: { title, detail, choices, answer } });
  });
}
