import type { ImportReport } from '@chapter/domain/spreadsheets/schema';
import { useState } from 'react';
import { useRow } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { plural } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { ExpectAtEvent } from './ExpectAtEvent';
import { ReportList } from './ReportList';
import { changedAnyone, UndoImport } from './UndoImport';

interface ImportResultProps {
  importId: string;
  report: ImportReport;
  eventId: string | undefined;
  onAnother(): void;
}

export function ImportResult({ importId, report, eventId, onAnother }: ImportResultProps) {
  const { backTo } = useNavigator();
  const event = useRow('events', eventId);
  const [sheet, setSheet] = useState<'undo' | 'expect'>();

  const summary = (
    <Notice
      tone="success"
      title={
        changedAnyone(report)
          ? `Imported ${plural(report.rows.length - report.skipped, 'row')}`
          : 'Everyone was already here'
      }
      message={event && `They are expected at ${event.title}.`}
      actions={[
        ...(event ? [] : [{ label: 'Expect them at an event', onPress: () => setSheet('expect') }]),
        ...(changedAnyone(report) ? [{ label: 'Undo', onPress: () => setSheet('undo') }] : []),
      ]}
    />
  );

  return (
    <Page
      title="Import"
      scroll={false}
      footer={
        <>
          <Button label="Import more" variant="outline" onPress={onAnother} />
          <Button
            grow
            label={event ? 'See the event' : 'See the PNMs'}
            onPress={() => (event ? backTo('Event', { id: event.id }) : backTo('Pnms'))}
          />
        </>
      }
    >
      <ReportList report={report} lead={summary} />
      {sheet === 'expect' ? (
        <ExpectAtEvent importId={importId} onClose={() => setSheet(undefined)} />
      ) : null}
      {sheet === 'undo' ? (
        <UndoImport
          importId={importId}
          onClose={(isUndone) => (isUndone ? onAnother() : setSheet(undefined))}
        />
      ) : null}
    </Page>
  );
}
