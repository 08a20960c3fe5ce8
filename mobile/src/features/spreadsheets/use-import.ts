import { withChoices } from '@chapter/domain/spreadsheets/choices';
import { importPnms } from '@chapter/domain/spreadsheets/endpoints';
import type { Choice, ImportOptions, ImportReport } from '@chapter/domain/spreadsheets/schema';
import { useEffect, useState } from 'react';
import { messageOf } from '@/data/errors';
import { useClient } from '@/data/hooks';
import type { PickedDocument } from '@/device/documents';

export type Source = PickedDocument | { name: string; text: string };

/** Lets a run of taps cost one upload. */
const PREVIEW_DELAY_MS = 200;

function formOf(source: Source, options: ImportOptions): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(options)) {
    if (value !== undefined)
      form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  if ('text' in source) form.append('text', source.text);
  else form.append('file', source.file, source.name);
  return form;
}

interface Outcome {
  /** The options that it answers. */
  options?: ImportOptions;
  report?: ImportReport;
  error?: string;
}

/** Keeps the backend's preview of a source in step with the user's corrections, and imports it. */
export function useImport(source: Source) {
  const client = useClient();
  const [options, setOptions] = useState<ImportOptions>({});
  const [outcome, setOutcome] = useState<Outcome>({});
  // One for all tries, so that trying again after a lost reply can't import twice.
  const [clientId] = useState(() => client.newId());
  const isStale = outcome.options !== options;
  const isFirst = outcome.report === undefined;

  useEffect(() => {
    if (!isStale) return;
    let isCurrent = true;
    const settle = (change: Outcome) =>
      isCurrent && setOutcome(({ report }) => ({ report, options, ...change }));
    const preview = () =>
      client.upload(importPnms, { query: { preview: 'true' } }, formOf(source, options)).then(
        (report) => settle({ report }),
        (error) => settle({ error: messageOf(error) }),
      );
    const timer = setTimeout(preview, isFirst ? 0 : PREVIEW_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [client, source, options, isStale, isFirst]);

  return {
    options,
    /** The last preview that arrived, which stays on show while the next is fetched. */
    report: outcome.report,
    error: isStale ? undefined : outcome.error,
    isStale,
    retry: () => setOptions((current) => ({ ...current })),
    /** Rows mean something else once the layout changes, so choices about them are dropped. */
    relayout: (layout: Omit<ImportOptions, 'choices'>) => setOptions(layout),
    choose: (choices: Choice[]) =>
      setOptions((current) => ({
        ...current,
        choices: withChoices(current.choices ?? [], choices),
      })),
    commit: (eventId: string | undefined, onAnswered: () => void) =>
      client.upload(importPnms, {}, formOf(source, { ...options, eventId }), {
        clientId,
        onAnswered,
      }),
  };
}

export type Draft = ReturnType<typeof useImport>;
