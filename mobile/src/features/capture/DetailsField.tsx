import type { Detail } from '@chapter/domain/pnms/schema';
import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Input } from '@/ui/form/Input';
import { Labelled } from '@/ui/form/Labelled';
import { useField, type FieldState } from '@/ui/form/use-field';
import { IconButton } from '@/ui/IconButton';
import { Inline, Stack } from '@/ui/Layout';

const FIELD = { name: 'details', label: 'Details' };

/** Label and value pairs, for whatever has no field of its own. */
export function DetailsField() {
  return <Details {...useField<Detail[]>(FIELD)} />;
}

const Details = memo(function Details({ value: details, setValue, error }: FieldState<Detail[]>) {
  const change = (at: number, part: Partial<Detail>) =>
    setValue(details.map((detail, index) => (index === at ? { ...detail, ...part } : detail)));

  return (
    <Labelled label={FIELD.label} error={error}>
      <Stack gap="sm">
        {details.map(({ label, value }, index) => (
          <Inline key={index} gap="xs">
            <View style={styles.label}>
              <Input
                hideLabel
                label={`Label of detail ${index + 1}`}
                placeholder="Label"
                value={label}
                onChangeText={(text) => change(index, { label: text })}
              />
            </View>
            <View style={styles.value}>
              <Input
                hideLabel
                label={`Value of detail ${index + 1}`}
                placeholder="Value"
                value={value}
                // A one-line box would drop the line breaks of an imported answer.
                multiline={value.includes('\n')}
                onChangeText={(text) => change(index, { value: text })}
              />
            </View>
            <IconButton
              icon="close"
              variant="plain"
              label={`Remove detail ${index + 1}`}
              onPress={() => setValue(details.filter((_, other) => other !== index))}
            />
          </Inline>
        ))}
        <Button
          label="Add a detail"
          icon="add"
          variant="outline"
          small
          onPress={() => setValue([...details, { label: '', value: '' }])}
        />
      </Stack>
    </Labelled>
  );
}, isEqual);

const styles = StyleSheet.create({ label: { flex: 4 }, value: { flex: 5 } });
