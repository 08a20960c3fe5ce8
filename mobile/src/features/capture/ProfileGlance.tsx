import { summaryOf, type PnmForm } from '@chapter/domain/capture/form';
import { fullName } from '@chapter/domain/pnms/schema';
import type { ComponentProps } from 'react';
import { Card } from '@/ui/Card';
import { Inline, Stack } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { PhotoButton } from '../photos/PhotoButton';

interface ProfileGlanceProps {
  values: PnmForm;
  photo: Pick<ComponentProps<typeof PhotoButton>, 'source' | 'hasPhoto' | 'onChange'>;
}

/** The photo, and what the form holds so far. */
export function ProfileGlance({ values, photo }: ProfileGlanceProps) {
  const name = fullName(values).trim();
  const summary = summaryOf(values);
  return (
    <Card>
      <Inline gap="lg">
        <PhotoButton name={name} size={60} {...photo} />
        <Stack gap="xxs" grow>
          <Text variant="heading" color={name ? 'text' : 'muted'} numberOfLines={2}>
            {name || 'New PNM'}
          </Text>
          {name && !values.lastName.trim() ? (
            <Text variant="meta" hue="orange">
              Add a last name. An initial will do.
            </Text>
          ) : null}
          <Text variant="meta" numberOfLines={5}>
            {summary || 'Only a name is needed. The rest can come later.'}
          </Text>
        </Stack>
      </Inline>
    </Card>
  );
}
