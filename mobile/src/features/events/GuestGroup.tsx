import type { Pnm } from '@chapter/domain/pnms/schema';
import { useState, type ReactNode } from 'react';
import { PnmRow } from '@/features/pnms/PnmRow';
import { useNavigator } from '@/navigation/use-navigator';
import { Card } from '@/ui/Card';
import type { IconName } from '@/ui/Icon';
import { List } from '@/ui/List';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import type { Hue } from '@/ui/theme';

const PREVIEW = 4;
const idOf = ({ id }: Pnm) => id;

interface GuestGroupProps {
  title: string;
  icon: IconName;
  hue?: Hue;
  pnms: readonly Pnm[];
  /** Keeps the section on the page when nobody is in it. */
  children?: ReactNode;
}

/** The first few of a group that may run to hundreds. The rest are in a sheet. */
export function GuestGroup({ pnms, children, ...section }: GuestGroupProps) {
  const { navigate } = useNavigator();
  const [listing, setListing] = useState(false);
  if (pnms.length === 0 && !children) return null;

  const rowOf = (pnm: Pnm) => (
    <PnmRow
      key={pnm.id}
      pnm={pnm}
      onPress={() => {
        setListing(false);
        navigate('Pnm', { id: pnm.id });
      }}
    />
  );
  const link =
    pnms.length > PREVIEW ? { label: 'See all', onPress: () => setListing(true) } : undefined;

  return (
    <Section {...section} count={pnms.length} link={link}>
      {pnms.length > 0 && <Card rows>{pnms.slice(0, PREVIEW).map(rowOf)}</Card>}
      {children}
      <Sheet
        visible={listing}
        title={section.title}
        scroll={false}
        onClose={() => setListing(false)}
      >
        <List bare items={pnms} keyOf={idOf} renderItem={rowOf} />
      </Sheet>
    </Section>
  );
}
