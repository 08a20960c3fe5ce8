import { compareText } from '@chapter/domain/common/lists';
import { deleteForm } from '@chapter/domain/forms/endpoints';
import { useMemo, useState } from 'react';
import { useClient, useRow, useRowsBy } from '@/data/hooks';
import { usePossiblePairs } from '@/features/duplicates/use-possible-pairs';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { ActionSheet } from '@/ui/ActionSheet';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { plural } from '@/ui/format';
import { IconButton } from '@/ui/IconButton';
import { Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { Section } from '@/ui/Section';
import { FormGone } from './FormGone';
import { Publishing } from './Publishing';
import { ResponseRow } from './ResponseRow';
import { ResponseSheet } from './ResponseSheet';

export function FormPage({ params: { id } }: ScreenProps<'InterestForm'>) {
  const client = useClient();
  const { navigate, backTo } = useNavigator();
  const { confirm, attempt } = useFeedback();
  const form = useRow('forms', id);
  const rows = useRowsBy('formResponses', 'formId', id);
  const responses = useMemo(
    () => [...rows].sort((a, b) => compareText(b.submittedAt, a.submittedAt)),
    [rows],
  );
  const pairs = usePossiblePairs();
  const olderTwins = useMemo(() => new Map(pairs.map(({ a, b }) => [b.id, a.id])), [pairs]);
  const [openId, setOpenId] = useState<string>();
  const opened = useRow('formResponses', openId);
  const [showingMenu, setShowingMenu] = useState(false);
  if (!form) return <FormGone />;

  async function remove() {
    const sure = await confirm({
      title: 'Delete this form?',
      message: `Its link stops working, and its ${plural(rows.length, 'response')} will be deleted. PNMs stay.`,
      action: 'Delete',
      danger: true,
    });
    const send = () => client.call(deleteForm, { params: { id } });
    if (sure && (await attempt(send, 'Form deleted'))) backTo('Forms');
  }

  return (
    <Page
      title={form.title}
      scroll={false}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label="Edit or delete"
          onPress={() => setShowingMenu(true)}
        />
      }
    >
      <List
        items={responses}
        keyOf={(response) => response.id}
        renderItem={(response) => (
          <ResponseRow
            response={response}
            hasTwin={olderTwins.has(response.pnmId ?? '')}
            onOpen={setOpenId}
          />
        )}
        header={
          <Stack gap="md">
            <Publishing form={form} />
            <Section title="Responses" icon="mail-open-outline" count={responses.length} />
          </Stack>
        }
        empty={
          <EmptyState
            compact
            icon="mail-open-outline"
            title="No responses yet"
            message="Share the link, and they appear here as they arrive."
          />
        }
      />
      {opened && (
        <ResponseSheet
          form={form}
          response={opened}
          twinId={olderTwins.get(opened.pnmId ?? '')}
          onClose={() => setOpenId(undefined)}
        />
      )}
      <ActionSheet
        visible={showingMenu}
        title={form.title}
        onClose={() => setShowingMenu(false)}
        actions={[
          {
            label: 'Edit questions',
            icon: 'create-outline',
            onPress: () => navigate('EditForm', { id }),
          },
          { label: 'Delete form', icon: 'trash-outline', danger: true, onPress: remove },
        ]}
      />
    </Page>
  );
}
