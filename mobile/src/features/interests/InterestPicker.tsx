import { editList } from '@chapter/domain/common/lists';
import { interestKey, readInterests } from '@chapter/domain/interests/reader';
import { completeInterest } from '@chapter/domain/interests/type-ahead';
import { likelyMeant } from '@chapter/domain/interests/typos';
import { memo, useMemo, useState } from 'react';
import isEqual from 'react-fast-compare';
import { Button } from '@/ui/Button';
import { ChipsInput } from '@/ui/form/ChipsInput';
import { Inline, Stack } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { CategorySheet } from './CategorySheet';
import { useChapterInterests } from './use-chapter-interests';

export interface InterestPickerProps {
  label: string;
  value: readonly string[];
  onChange(interests: string[]): void;
  error?: string;
}

/** Leads with what is common in this chapter, then offers type-ahead and the categories. */
export const InterestPicker = memo(function InterestPicker(props: InterestPickerProps) {
  const { value, onChange } = props;
  const chapter = useChapterInterests();
  const [browsing, setBrowsing] = useState(false);
  const [kept, setKept] = useState<readonly string[]>([]);

  const slip = useMemo(
    () =>
      editList(value, { remove: kept })
        .map((typed) => ({ typed, meant: likelyMeant(typed, chapter) }))
        .find(({ meant }) => meant !== null),
    [value, kept, chapter],
  );

  return (
    <Stack gap="xs">
      <ChipsInput
        {...props}
        placeholder="Type anything: hoops, baking, D&D"
        read={(typed) => readInterests([typed], chapter.merges)}
        suggestions={(typed, chosen) => completeInterest(typed, { ...chapter, chosen })}
      />
      {slip?.meant && (
        <Notice
          message={`Is “${slip.typed}” meant to be ${slip.meant}?`}
          actions={[
            {
              label: `Use ${slip.meant}`,
              onPress: () =>
                onChange(
                  editList(value, { remove: [slip.typed], add: [slip.meant ?? ''] }, interestKey),
                ),
            },
            { label: 'Keep it', onPress: () => setKept([...kept, slip.typed]) },
          ]}
        />
      )}
      <Inline>
        <Button
          small
          variant="quiet"
          icon="grid-outline"
          label="Browse by category"
          onPress={() => setBrowsing(true)}
        />
      </Inline>
      {browsing && (
        <CategorySheet value={value} onChange={onChange} onClose={() => setBrowsing(false)} />
      )}
    </Stack>
  );
}, isEqual);
