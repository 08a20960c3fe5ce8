import { SwitchRow } from '../SwitchRow';
import { Labelled } from './Labelled';
import { useField, type FieldProps } from './use-field';

export function SwitchField({ disabled, ...field }: FieldProps & { disabled?: boolean }) {
  const { value, setValue, error } = useField<boolean>(field);
  return (
    <Labelled error={error}>
      <SwitchRow
        title={field.label}
        subtitle={field.hint}
        value={value}
        onChange={setValue}
        disabled={disabled}
      />
    </Labelled>
  );
}
