import { useMemo, useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { ConfirmDialog } from './ConfirmDialog';
import { FeedbackContext, type Feedback, type Question } from './context';
import { Toast, type ToastMessage } from './Toast';

interface OpenQuestion {
  id: number;
  question: Question;
  resolve: (confirmed: boolean) => void;
}

let lastId = 0;

/** Goes inside `ThemeProvider` and any provider that the contents of a sheet need. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const [message, setMessage] = useState<ToastMessage & { id: number }>();

  const feedback = useMemo((): Feedback => {
    const show = (next: ToastMessage) => setMessage({ ...next, id: ++lastId });
    const fail: Feedback['fail'] = (error) => show({ text: messageOf(error), isError: true });
    const toast: Feedback['toast'] = (text, { undo } = {}) =>
      show({ text, undo: undo && (() => attempt(undo)) });
    const attempt: Feedback['attempt'] = async (work, success, options) => {
      try {
        await work();
      } catch (error) {
        fail(error);
        return false;
      }
      if (success) toast(success, options);
      return true;
    };
    const confirm: Feedback['confirm'] = (question) =>
      new Promise((resolve) => {
        const asked = { id: ++lastId, question, resolve };
        setQuestions((waiting) => [...waiting, asked]);
      });
    return { confirm, toast, fail, attempt };
  }, []);

  const [open] = questions;
  const answer = (confirmed: boolean) => {
    setQuestions((waiting) => waiting.filter((question) => question !== open));
    open?.resolve(confirmed);
  };
  // Only this message: a failed Undo may already have replaced it with an error.
  const dismiss = () => setMessage((current) => (current === message ? undefined : current));

  return (
    <FeedbackContext value={feedback}>
      {/* Sheets mount in this host, where they can use feedback and a toast shows above them. */}
      <Portal.Host>
        {children}
        {open && <ConfirmDialog key={open.id} {...open.question} onAnswer={answer} />}
      </Portal.Host>
      {message && <Toast key={message.id} {...message} onDismiss={dismiss} />}
    </FeedbackContext>
  );
}

function messageOf(error: unknown): string {
  // Not `instanceof Error`: Redux hands errors on as plain objects.
  const text = error instanceof Object && 'message' in error ? error.message : error;
  return typeof text === 'string' && text ? text : 'Something went wrong. Try again.';
}
