import { MAX_BYTES, tooManyBytes } from '@chapter/domain/spreadsheets/table';
import { useState } from 'react';
import { messageOf } from '@/data/errors';
import { pickDocument } from '@/device/documents';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Disc } from '@/ui/Disc';
import { FeatureCard } from '@/ui/FeatureCard';
import { Input } from '@/ui/form/Input';
import { useDiscardGuard } from '@/ui/form/use-discard-guard';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { PastImports } from './PastImports';
import type { Source } from './use-import';

export const pastedSource = (text: string): Source => ({ name: 'Pasted cells', text });

interface ChooseSourceProps {
  text: string;
  onChangeText(text: string): void;
  onChoose(source: Source): void;
}

export function ChooseSource({ text, onChangeText, onChoose }: ChooseSourceProps) {
  const [problem, setProblem] = useState<string>();
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  async function pick() {
    setProblem(undefined);
    try {
      // Any type may be picked: phones mislabel CSV files, and the backend names a wrong format.
      const picked = await pickDocument();
      if (picked && picked.file.size > MAX_BYTES) throw tooManyBytes();
      if (picked) onChoose(picked);
    } catch (error) {
      setProblem(messageOf(error));
    }
  }

  return (
    <Page title="Import">
      <FeatureCard center>
        <Disc icon="document-text-outline" size={56} />
        <Text variant="heading" center>
          Bring in your spreadsheet
        </Text>
        <Text variant="secondary" center>
          CSV, TSV or Excel, up to 5,000 rows. You see what happens to each row before anything is
          saved.
        </Text>
        {/* Not awaited: a browser may never say that its picker was dismissed. */}
        <Button label="Choose a file" icon="folder-open-outline" onPress={() => void pick()} />
      </FeatureCard>
      {problem ? <Notice tone="error" message={problem} /> : null}

      <Section title="Or paste" icon="clipboard-outline">
        <Card>
          <Input
            label="Cells, or one person on each line"
            placeholder={'Jamie Rivers 202-555-0143\nAva Stone ava@example.edu'}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            value={text}
            onChangeText={onChangeText}
          />
          <Button
            label="Preview"
            variant="outline"
            disabled={!hasText}
            onPress={() => onChoose(pastedSource(text))}
          />
        </Card>
      </Section>

      <PastImports />
    </Page>
  );
}
