import { editList } from '@chapter/domain/common/lists';
import { interestsIn } from '@chapter/domain/interests/catalogue';
import { CATEGORIES, type Category } from '@chapter/domain/interests/catalogue/categories';
import { applyMerges, interestKey } from '@chapter/domain/interests/reader';
import { useState } from 'react';
import { useChapter } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { Divider } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';

interface CategorySheetProps {
  value: readonly string[];
  onChange(interests: string[]): void;
  onClose(): void;
}

export function CategorySheet({ value, onChange, onClose }: CategorySheetProps) {
  const { interestMerges } = useChapter();
  const [open, setOpen] = useState<Category>('Sports');
  const chosen = new Set(value.map(interestKey));

  return (
    <Sheet
      visible
      title="Browse interests"
      onClose={onClose}
      actions={<Button grow label={`Done (${value.length})`} onPress={onClose} />}
    >
      <ChipRow>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            hue="blue"
            label={category}
            selected={category === open}
            onPress={() => setOpen(category)}
          />
        ))}
      </ChipRow>
      <Divider />
      <ChipRow wrap>
        {applyMerges(interestsIn(open), interestMerges).map((name) => {
          const selected = chosen.has(interestKey(name));
          const toggle = () =>
            onChange(editList(value, { [selected ? 'remove' : 'add']: [name] }, interestKey));
          return <Chip key={name} label={name} selected={selected} onPress={toggle} />;
        })}
      </ChipRow>
    </Sheet>
  );
}
