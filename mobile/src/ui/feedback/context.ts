import { createContext, useContext } from 'react';

export interface Question {
  title: string;
  message?: string;
  /** The verb on the confirming button: "Delete". */
  action: string;
  cancel?: string;
  danger?: boolean;
}

export interface ToastOptions {
  undo?: () => unknown;
}

export interface Feedback {
  /** Resolves true only if the user confirms. */
  confirm: (question: Question) => Promise<boolean>;
  toast: (message: string, options?: ToastOptions) => void;
  /** Shows the error's message. */
  fail: (error: unknown) => void;
  /** Runs the work and shows how it went. It resolves false on failure and never rejects. */
  attempt: (work: () => unknown, success?: string, options?: ToastOptions) => Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

/** The same object on every render, so it is safe among a hook's dependencies. */
export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a FeedbackProvider above it');
  return feedback;
}
