import { newestFirst } from '@chapter/domain/forms/rules';
import type { InterestForm } from '@chapter/domain/forms/schema';
import { memo, useMemo, useState } from 'react';
import { useRows, useRowsBy } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { ActionSheet } from '@/ui/ActionSheet';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Fab } from '@/ui/Fab';
import { joinFacts, plural } from '@/ui/format';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';

export function FormList() {
  const { navigate } = useNavigator();
  const rows = useRows('forms');
  const forms = useMemo(() => [...rows].sort(newestFirst), [rows]);
  const [choosing, setChoosing] = useState(false);
  const starter = {
    label: 'Use the starter form',
    onPress: () => navigate('EditForm', { from: 'starter' }),
  };
  const blank = { label: 'Start from scratch', onPress: () => navigate('EditForm', {}) };

  return (
    <Page
      title="Interest forms"
      scroll={false}
      fab={forms.length > 0 && <Fab label="New form" onPress={() => setChoosing(true)} />}
    >
      <List
        items={forms}
        keyOf={({ id }) => id}
        renderItem={(form) => <FormLine form={form} />}
        empty={
          <EmptyState
            icon="document-text-outline"
            title="No interest forms yet"
            message="PNMs fill one in on the web, with no account. The starter asks for name, contact and interests."
          >
            <Button {...starter} />
            <Button {...blank} variant="outline" />
          </EmptyState>
        }
      />
      <ActionSheet
        visible={choosing}
        title="New form"
        onClose={() => setChoosing(false)}
        actions={[
          { ...starter, icon: 'sparkles-outline', subtitle: 'Name, contact and interests' },
          { ...blank, icon: 'document-outline', subtitle: 'First and last name only' },
        ]}
      />
    </Page>
  );
}

const FormLine = memo(function FormLine({ form }: { form: InterestForm }) {
  const { navigate } = useNavigator();
  const responses = useRowsBy('formResponses', 'formId', form.id);
  const hue = form.published ? 'green' : 'gray';
  return (
    <Row
      stripe={hue}
      title={form.title}
      subtitle={joinFacts(
        plural(responses.length, 'response'),
        plural(form.fields.length, 'question'),
      )}
      status={<Pill label={form.published ? 'Published' : 'Not published'} hue={hue} />}
      onPress={() => navigate('InterestForm', { id: form.id })}
    />
  );
});
