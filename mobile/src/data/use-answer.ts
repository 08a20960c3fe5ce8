import { useEffect, useState } from 'react';

/**
 * Asks the backend for something that a screen can do without. Undefined until it comes, and after
 * a failure. Asks again when `ask` changes, so pass a memoised function, or null to ask nothing.
 */
export function useOptionalAnswer<Answer>(ask: (() => Promise<Answer>) | null): Answer | undefined {
  const [got, setGot] = useState<{ ask: unknown; answer: Answer }>();
  useEffect(() => {
    let current = true;
    ask?.().then(
      (answer) => current && setGot({ ask, answer }),
      () => undefined,
    );
    return () => void (current = false);
  }, [ask]);
  return got?.ask === ask ? got.answer : undefined;
}
