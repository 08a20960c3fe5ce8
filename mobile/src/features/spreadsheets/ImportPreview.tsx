import type { ImportReport } from '@chapter/domain/spreadsheets/schema';
import { useState } from 'react';
import { messageOf } from '@/data/errors';
import { useRow } from '@/data/hooks';
import { haptic } from '@/device/haptics';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useDiscardGuard } from '@/ui/form/use-discard-guard';
import { plural } from '@/ui/format';
import { Stack } from '@/ui/Layout';
import { Loading } from '@/ui/Loading';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { Segmented } from '@/ui/Segmented';
import { ColumnMapping } from './ColumnMapping';
import { ImportProgress, type ImportStep } from './ImportProgress';
import { PreviewNotices } from './PreviewNotices';
import { ReportList } from './ReportList';
import { RowChoices } from './RowChoices';
import { useImport, type Source } from './use-import';

interface ImportPreviewProps {
  source: Source;
  eventId: string | undefined;
  onCancel(): void;
  onImported(report: ImportReport): void;
}

export function ImportPreview({ source, eventId, onCancel, onImported }: ImportPreviewProps) {
  const draft = useImport(source);
  const event = useRow('events', eventId);
  const [view, setView] = useState<'rows' | 'columns'>('rows');
  const [openRow, setOpenRow] = useState<number>();
  const [step, setStep] = useState<ImportStep>();
  const [failure, setFailure] = useState<string>();
  const { report, error, isStale } = draft;
  const header = { title: 'Import', subtitle: source.name };
  useDiscardGuard('text' in source || Object.keys(draft.options).length > 0);

  async function commit() {
    setStep('saving');
    setFailure(undefined);
    try {
      onImported(await draft.commit(event?.id, () => setStep('fetching')));
      haptic('success');
    } catch (refused) {
      setFailure(messageOf(refused));
      setStep(undefined);
    }
  }

  if (!report) {
    return (
      <Page {...header} onBack={onCancel}>
        {error ? (
          <EmptyState icon="alert-circle-outline" title="Couldn't read that" message={error}>
            <Button label="Choose another" onPress={onCancel} />
            <Button label="Try again" variant="outline" onPress={draft.retry} />
          </EmptyState>
        ) : (
          <Loading message="Reading the rows…" />
        )}
      </Page>
    );
  }

  const people = report.rows.length - report.skipped;
  if (step) {
    return (
      <Page {...header}>
        <ImportProgress step={step} checked={report.rows.length} saved={people} />
      </Page>
    );
  }

  const opened = report.rows.find(({ row }) => row === openRow);
  const views = [
    { value: 'rows', label: plural(report.rows.length, 'row') },
    { value: 'columns', label: plural(report.columns.length, 'column') },
  ] as const;

  return (
    <Page
      {...header}
      onBack={onCancel}
      scroll={view === 'columns'}
      toolbar={
        <Stack gap="sm">
          <Segmented label="Show" options={views} value={view} onChange={setView} />
          {error ? (
            <Notice
              tone="error"
              title="The preview is out of date"
              message={error}
              actions={[{ label: 'Try again', onPress: draft.retry }]}
            />
          ) : null}
          {failure ? (
            <Notice
              tone="error"
              title={failure}
              message="Your choices are kept, and trying again adds nobody twice."
            />
          ) : null}
        </Stack>
      }
      footer={
        <>
          <Button label="Cancel" variant="outline" onPress={onCancel} />
          <Button
            label={`Import ${plural(people, 'row')}`}
            grow
            loading={isStale}
            disabled={people === 0 || isStale || error !== undefined}
            onPress={commit}
          />
        </>
      }
    >
      {view === 'columns' ? (
        <ColumnMapping draft={draft} report={report} />
      ) : (
        <ReportList report={report} onOpen={setOpenRow}>
          <PreviewNotices
            draft={draft}
            report={report}
            eventTitle={event?.title}
            onShowColumns={() => setView('columns')}
          />
        </ReportList>
      )}
      {opened ? (
        <RowChoices line={opened} draft={draft} onClose={() => setOpenRow(undefined)} />
      ) : null}
    </Page>
  );
}
