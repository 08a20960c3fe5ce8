import type { ImportReport } from '@chapter/domain/spreadsheets/schema';
import { useState } from 'react';
import type { ScreenProps } from '@/navigation/screen';
import { ChooseSource, pastedSource } from './ChooseSource';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { useHandedOverText } from './pasted';
import type { Source } from './use-import';

/** Choose a file or paste, check the preview, see the result. */
export function ImportFlow({ params: { eventId } }: ScreenProps<'Import'>) {
  const handedOver = useHandedOverText();
  const [text, setText] = useState(handedOver);
  const [source, setSource] = useState<Source | null>(text ? pastedSource(text) : null);
  const [result, setResult] = useState<ImportReport | null>(null);

  function finish(report: ImportReport) {
    setResult(report);
    setSource(null);
    setText('');
  }

  if (result?.id) {
    return (
      <ImportResult
        importId={result.id}
        report={result}
        eventId={eventId}
        onAnother={() => setResult(null)}
      />
    );
  }
  if (source) {
    return (
      <ImportPreview
        source={source}
        eventId={eventId}
        onCancel={() => setSource(null)}
        onImported={finish}
      />
    );
  }
  return <ChooseSource text={text} onChangeText={setText} onChoose={setSource} />;
}
