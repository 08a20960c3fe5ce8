import { useCan } from '@/data/hooks';
import { InviteCode } from '@/features/chapters/InviteCode';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Section } from '@/ui/Section';

/** Stands in for the numbers until the chapter has a PNM. */
export function FirstSteps() {
  const { navigate } = useNavigator();
  const canAdd = useCan('managePnms');
  const isAdmin = useCan('manageMembers');
  return (
    <>
      <Card>
        <EmptyState
          compact
          icon="people-outline"
          title="No PNMs yet"
          message={
            canAdd
              ? 'Add the people you meet, or share a form and let them add themselves.'
              : 'They show up here as soon as your execs add them.'
          }
        >
          {canAdd && (
            <>
              <Button label="Add your first PNM" onPress={() => navigate('AddPnm')} />
              <Button
                label="Create an interest form"
                variant="outline"
                onPress={() => navigate('Forms')}
              />
            </>
          )}
        </EmptyState>
      </Card>
      {isAdmin && (
        <Section
          title="Invite your chapter"
          icon="person-add"
          link={{ label: 'QR code', onPress: () => navigate('Invite') }}
        >
          <InviteCode />
        </Section>
      )}
    </>
  );
}
