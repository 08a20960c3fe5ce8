import type { Pnm } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { useRow } from '@/data/hooks';
import { startCall, startEmail, startText } from '@/device/contact';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FactRow } from '@/ui/FactRow';
import { useFeedback } from '@/ui/feedback';
import { formatDate, joinFacts, plural } from '@/ui/format';
import type { IconName } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Section } from '@/ui/Section';

const DETAILS_AT_FIRST = 4;

/** Everything on the profile that its card leaves out or cuts short. */
export function About({ pnm }: { pnm: Pnm }) {
  const { attempt } = useFeedback();
  const adder = useRow('members', pnm.createdBy);
  const [expanded, setExpanded] = useState(false);
  const { phone, email, firstName } = pnm;
  const details = expanded ? pnm.details : pnm.details.slice(0, DETAILS_AT_FIRST);
  const hidden = pnm.details.length - details.length;

  const contact = (icon: IconName, verb: string, start: () => unknown) => (
    <IconButton icon={icon} label={`${verb} ${firstName}`} onPress={() => attempt(start)} />
  );
  const fact = (icon: IconName, label: string, value: string | undefined) =>
    value ? <FactRow icon={icon} label={label} value={value} /> : null;

  return (
    <Section title={`About ${firstName}`} icon="person-outline">
      <Card rows>
        {phone ? (
          <FactRow
            icon="phone-portrait-outline"
            label="Phone"
            value={phone}
            trailing={
              <>
                {contact('call-outline', 'Call', () => startCall(phone))}
                {contact('chatbubble-outline', 'Text', () => startText(phone))}
              </>
            }
          />
        ) : null}
        {email ? (
          <FactRow
            icon="at"
            label="Email"
            value={email}
            trailing={contact('mail-outline', 'Email', () => startEmail(email))}
          />
        ) : null}
        {fact('ribbon-outline', 'GPA', pnm.gpa?.toFixed(2))}
        {fact('heart-outline', 'Interests', pnm.interests.join(' · '))}
        {fact('pricetag-outline', 'Tags', pnm.tags.join(' · '))}
        {details.map(({ label, value }, index) => (
          <FactRow key={index} icon="information" hue="gray" label={label} value={value} />
        ))}
        {hidden > 0 && (
          <Button
            label={`Show ${plural(hidden, 'more detail')}`}
            variant="quiet"
            onPress={() => setExpanded(true)}
          />
        )}
        {fact(
          'time-outline',
          'Added',
          joinFacts(
            formatDate(pnm.createdAt),
            pnm.source === 'form' ? 'Interest form' : adder?.displayName,
          ),
        )}
      </Card>
    </Section>
  );
}
