import { editForm } from '@chapter/domain/forms/endpoints';
import { formPath } from '@chapter/domain/forms/rules';
import type { InterestForm } from '@chapter/domain/forms/schema';
import { useState } from 'react';
import { useClient } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { Inline } from '@/ui/Layout';
import { QrCode } from '@/ui/QrCode';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { FormLink } from './FormLink';
import { usePublicUrl } from './use-public-url';

export function Publishing({ form }: { form: InterestForm }) {
  const client = useClient();
  const { attempt } = useFeedback();
  const [showingCode, setShowingCode] = useState(false);
  const link = usePublicUrl() + formPath(form);

  const change = (
    body: Partial<Pick<InterestForm, 'published' | 'autoCreatePnm'>>,
    done?: string,
  ) => attempt(() => client.call(editForm, { params: { id: form.id }, body }), done);

  return (
    <>
      {form.published ? (
        <Card stripe="green">
          <Text variant="heading">Taking responses</Text>
          <FormLink link={link} />
          <Inline wrap>
            <Button
              small
              grow
              label="Show QR code"
              icon="qr-code-outline"
              onPress={() => setShowingCode(true)}
            />
            <Button
              small
              label="Unpublish"
              variant="quiet"
              onPress={() => change({ published: false }, 'Form unpublished')}
            />
          </Inline>
        </Card>
      ) : (
        <Card stripe="gray">
          <Text variant="heading">Not published</Text>
          <Text variant="secondary">Publish it to get a link and a QR code for PNMs.</Text>
          <Button label="Publish" onPress={() => change({ published: true }, 'Form published')} />
        </Card>
      )}
      <Card rows>
        <SwitchRow
          title="Create PNMs automatically"
          subtitle="Also gives each event a QR code for checking in"
          value={form.autoCreatePnm}
          onChange={(autoCreatePnm) => change({ autoCreatePnm })}
        />
      </Card>
      <Sheet visible={showingCode} title={form.title} onClose={() => setShowingCode(false)}>
        <QrCode value={link} label={`QR code for ${form.title}`} size={240} />
      </Sheet>
    </>
  );
}
