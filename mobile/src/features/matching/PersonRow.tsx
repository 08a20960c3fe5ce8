import type { Member } from '@chapter/domain/members/schema';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { useNavigator } from '@/navigation/use-navigator';
import { Avatar } from '@/ui/Avatar';
import { joinFacts } from '@/ui/format';
import { Row, type RowProps } from '@/ui/Row';
import { PnmAvatar } from '../photos/PnmAvatar';

export type Someone = Member | Pnm;

export const isMember = (person: Someone): person is Member => 'displayName' in person;
export const idOf = ({ id }: Someone): string => id;
export const nameOf = (person: Someone): string =>
  isMember(person) ? person.displayName : fullName(person);

/** A member or a PNM, opening their page. */
export function PersonRow({ person, ...row }: { person: Someone } & Partial<RowProps>) {
  const { navigate } = useNavigator();
  return (
    <Row
      compact
      title={nameOf(person)}
      subtitle={joinFacts(person.major, person.hometown)}
      leading={isMember(person) ? <Avatar name={person.displayName} /> : <PnmAvatar pnm={person} />}
      onPress={() => navigate(isMember(person) ? 'Member' : 'Pnm', { id: person.id })}
      {...row}
    />
  );
}
