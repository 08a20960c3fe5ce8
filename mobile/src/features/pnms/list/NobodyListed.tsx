import { useCan } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import type { Chooser } from './use-listing';

export function NoPnmsYet() {
  const { navigate } = useNavigator();
  const manages = useCan('managePnms');
  return (
    <EmptyState
      icon="people-outline"
      title="No PNMs yet"
      message={
        manages
          ? 'Type one line about someone, or bring in the spreadsheet you already have.'
          : 'They appear here as soon as an exec adds them.'
      }
    >
      {manages && (
        <>
          <Button label="Add your first PNM" icon="add" onPress={() => navigate('AddPnm')} />
          <Button
            label="Import a spreadsheet"
            variant="outline"
            onPress={() => navigate('Import')}
          />
        </>
      )}
    </EmptyState>
  );
}

interface NoMatchesProps {
  query: string;
  chooser: Chooser;
  /** Someone cut does match, so adding the name again would make a duplicate. */
  matchesCut: boolean;
}

export function NoMatches({ query, chooser, matchesCut }: NoMatchesProps) {
  const { navigate } = useNavigator();
  const manages = useCan('managePnms');
  const line = query.trim();
  if (matchesCut) return <EmptyState compact icon="search" title="Only cut PNMs match" />;
  if (chooser.isFiltered)
    return (
      <EmptyState icon="funnel-outline" title="Nobody fits these filters">
        <Button label="Clear filters" variant="outline" onPress={() => chooser.reset()} />
      </EmptyState>
    );
  return (
    <EmptyState
      icon="search"
      title="Nobody found"
      message="Try fewer letters, a PNM number or the end of a phone number."
    >
      {manages && (
        <Button label="Add as a new PNM" icon="add" onPress={() => navigate('AddPnm', { line })} />
      )}
    </EmptyState>
  );
}
