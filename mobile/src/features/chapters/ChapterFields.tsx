import { ChoiceField } from '@/ui/form/ChoiceField';
import { TextField } from '@/ui/form/TextField';

const ORG_OPTIONS = [
  { value: 'fraternity', label: 'Fraternity' },
  { value: 'sorority', label: 'Sorority' },
];

export function ChapterFields() {
  return (
    <>
      <TextField name="name" label="Chapter name" kind="name" required />
      <ChoiceField name="orgType" label="Organization" options={ORG_OPTIONS} required />
      <TextField name="school" label="School" kind="name" required />
      <TextField name="term" label="Term" kind="name" required />
    </>
  );
}
