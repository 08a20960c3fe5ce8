import { settleSuggestions } from '@chapter/domain/interests/endpoints';
import { openSuggestions } from '@chapter/domain/interests/suggestions';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useCan, useClient, useRowsBy } from '@/data/hooks';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { IconButton } from '@/ui/IconButton';
import { Inline } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

/** Interests that members heard about and put on their notes, for an exec to accept. */
export function SuggestedInterests({ pnm }: { pnm: Pnm }) {
  const client = useClient();
  const { attempt } = useFeedback();
  const suggestions = openSuggestions(pnm, useRowsBy('notes', 'pnmId', pnm.id));
  if (!useCan('managePnms') || suggestions.length === 0) return null;

  const settle = (body: { accept?: string[]; dismiss?: string[] }) =>
    attempt(() => client.call(settleSuggestions, { params: { id: pnm.id }, body }));

  return (
    <Section
      title="Suggested interests"
      icon="sparkles-outline"
      link={{ label: 'Accept all', onPress: () => settle({ accept: suggestions }) }}
    >
      <Card rows>
        {suggestions.map((name) => (
          <Row
            key={name}
            compact
            title={name}
            trailing={
              <Inline gap="none">
                <IconButton
                  icon="close"
                  label={`Dismiss ${name}`}
                  onPress={() => settle({ dismiss: [name] })}
                />
                <IconButton
                  variant="primary"
                  icon="checkmark"
                  label={`Accept ${name}`}
                  onPress={() => settle({ accept: [name] })}
                />
              </Inline>
            }
          />
        ))}
      </Card>
    </Section>
  );
}
