import { type Question, Refusal } from '@hourwick/core/change';
import { createStore } from 'zustand/vanilla';

export interface Confirmation {
  title: string;
  lines: string[];
  confirm: string;
  /** The other button. Null for a dialog that only informs. */
  decline?: string | null;
  destructive?: boolean;
  /** A word that must be typed first. */
  typed?: string;
}

export type RealEndQuestion = Extract<Question, { kind: 'realEnd' }>;

type Request =
  | { confirmation: Confirmation; answer: (confirmed: boolean | null) => void }
  | { realEnd: RealEndQuestion; answer: (end: number | null) => void };

export interface Notice {
  text: string;
  isError?: boolean;
  undo?: () => void;
}

interface PromptState {
  /** Shown one at a time, in order. */
  dialogs: (Request & { key: number })[];
  notice: Notice | null;
  /** How far above the bottom edge a notice must sit to clear the screen's own controls. */
  noticeLift: number;
  sheetOpen: boolean;
}

/** Dialogs and notices. Dismissing a dialog answers null. */
export function createPrompts() {
  const state = createStore<PromptState>(() => ({
    dialogs: [],
    notice: null,
    noticeLift: 0,
    sheetOpen: false,
  }));
  let lastKey = 0;

  function show<T>(request: (answer: (value: T) => void) => Request): Promise<T> {
    const key = ++lastKey;
    return new Promise((resolve) => {
      const dialog = request((value) => {
        state.setState(({ dialogs }) => ({ dialogs: dialogs.filter((other) => other.key !== key) }));
        resolve(value);
      });
      state.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...dialog, key }] }));
    });
  }

  const notify = (notice: Notice | null) => state.setState({ notice });
  return {
    state,
    notify,
    /** Shows a refusal's own words, or else `fallback`. */
    fail: (
      error: unknown,
      fallback = 'Could not save, so nothing changed. Your phone may be out of space.',
    ) => notify({ text: error instanceof Refusal ? error.message : fallback, isError: true }),
    confirm: (confirmation: Confirmation) => show<boolean | null>((answer) => ({ confirmation, answer })),
    askRealEnd: (realEnd: RealEndQuestion) => show<number | null>((answer) => ({ realEnd, answer })),
  };
}

export type Prompts = ReturnType<typeof createPrompts>;
