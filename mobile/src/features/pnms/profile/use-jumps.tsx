import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { Chip } from '@/ui/Chip';
import { Inline } from '@/ui/Layout';
import { space } from '@/ui/theme';

/**
 * Links that scroll a `Page` to one of its children. Offsets are summed from heights, because on
 * web a view is told of a new size but not of a new position.
 */
export function useJumps<Name extends string>(names: readonly Name[]) {
  const scrollRef = useRef<ScrollView>(null);
  const heights = useRef(new Map<Name, number>());

  function jumpTo(index: number) {
    const above = names.slice(0, index).map((name) => (heights.current.get(name) ?? 0) + space.lg);
    scrollRef.current?.scrollTo({ y: above.reduce((sum, height) => sum + height, 0) });
  }

  return {
    scrollRef,
    links: (
      <Inline gap="xs" wrap role="navigation" aria-label="On this page">
        {names.map((name, index) => (
          <Chip key={name} label={name} grow onPress={() => jumpTo(index)} />
        ))}
      </Inline>
    ),
    part: (name: Name) => ({
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        void heights.current.set(name, nativeEvent.layout.height),
    }),
  };
}
