import type { TextField as FieldName } from '@chapter/domain/capture/reading';
import {
  suggestHometowns,
  suggestMajors,
  suggestTags,
  type Vocabulary,
} from '@chapter/domain/capture/suggestions';
import { memo, useMemo, useState } from 'react';
import { useMembers } from '@/data/hooks';
import { ChipsField } from '@/ui/form/ChipsField';
import { FieldRow, FormGroup } from '@/ui/form/FormGroup';
import { Labelled } from '@/ui/form/Labelled';
import { PickerField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import { useField } from '@/ui/form/use-field';
import { InterestPicker } from '../interests/InterestPicker';
import { DetailsField } from './DetailsField';

interface ProfileFieldsProps {
  vocabulary: Vocabulary;
  /** Keep it the same function, or each keystroke redraws the whole form. */
  onLeave(fields: FieldName[]): void;
}

/** Every field of a profile, for both adding and editing. */
export const ProfileFields = memo(function ProfileFields({
  vocabulary,
  onLeave,
}: ProfileFieldsProps) {
  const members = useMembers();
  const people = useMemo(
    () => members.map(({ id, displayName }) => ({ id, title: displayName })),
    [members],
  );
  // Not cleared on blur: in a browser, the tap on a suggestion blurs its field first.
  const [entered, setEntered] = useState<FieldName>();
  const field = (name: FieldName) => ({
    name,
    onFocus: () => setEntered(name),
    onBlur: () => onLeave([name]),
  });

  return (
    <>
      <FormGroup title="Name and contact">
        <FieldRow>
          <TextField {...field('firstName')} label="First name" kind="name" required />
          <TextField {...field('lastName')} label="Last name" kind="name" required />
        </FieldRow>
        <TextField {...field('phone')} label="Phone" kind="phone" />
        <TextField {...field('email')} label="Email" kind="email" />
      </FormGroup>

      <FormGroup title="About them">
        <TextField
          {...field('hometown')}
          label="Hometown"
          kind="name"
          suggestions={(typed) =>
            entered === 'hometown' ? suggestHometowns(vocabulary, typed) : []
          }
        />
        <TextField
          {...field('major')}
          label="Major"
          kind="name"
          suggestions={(typed) => (entered === 'major' ? suggestMajors(vocabulary, typed) : [])}
        />
        <FieldRow>
          <TextField {...field('gradYear')} label="Graduation year" kind="integer" />
          <TextField {...field('gpa')} label="GPA" kind="decimal" />
        </FieldRow>
        <InterestsField />
      </FormGroup>

      <FormGroup title="For the chapter">
        <FieldRow>
          <TextField {...field('pnmNumber')} label="PNM number" kind="code" />
          <PickerField
            name="pointPersonId"
            label="Point person"
            items={people}
            noneLabel="Nobody"
          />
        </FieldRow>
        <ChipsField
          name="tags"
          label="Tags"
          suggestions={(typed) => suggestTags(vocabulary, typed)}
        />
        <DetailsField />
      </FormGroup>
    </>
  );
});

function InterestsField() {
  const { value, setValue, error } = useField<string[]>({ name: 'interests', label: 'Interests' });
  return (
    <Labelled error={error}>
      <InterestPicker label="Interests" value={value} onChange={setValue} />
    </Labelled>
  );
}
