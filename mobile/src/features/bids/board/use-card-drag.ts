import type { Pnm } from '@chapter/domain/pnms/schema';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  measure,
  scrollTo,
  useAnimatedRef,
  useDerivedValue,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptic } from '@/device/haptics';
import { columnAt, edgeSpeed } from './geometry';

const NOWHERE = -1;
const LONGEST_FRAME_MS = 50;

/** A card in the air. `x` and `y` are the finger's, within the board. */
interface Hold {
  x: number;
  y: number;
  startX: number;
  /** How far into the card it was picked up. */
  grabX: number;
  board: { pageX: number; pageY: number; width: number; height: number };
}

/** Letting go above or below the board moves nothing. */
function columnUnder(held: Hold | null, offset: number, columnWidth: number, count: number) {
  'worklet';
  if (!held || held.y < 0 || held.y > held.board.height) return NOWHERE;
  return columnAt(held.x + offset, columnWidth, count);
}

/** Follows a dragged card on the UI thread, and scrolls the board while it is held at an edge. */
export function useCardDrag(
  columnWidth: number,
  count: number,
  onDrop: (pnm: Pnm, column: number) => void,
) {
  const frame = useAnimatedRef<Animated.View>();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(scroller);
  const hold = useSharedValue<Hold | null>(null);
  const [lifted, setLifted] = useState<Pnm | null>(null);

  const target = useDerivedValue(() => columnUnder(hold.get(), offset.get(), columnWidth, count));

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const held = hold.get();
    const speed = held ? edgeSpeed(held.x, held.startX, held.board.width) : 0;
    const step = speed * Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    if (step !== 0) scrollTo(scroller, Math.max(0, offset.get() + step), 0, false);
  }, false);
  useEffect(() => edgeScroll.setActive(lifted !== null), [edgeScroll, lifted]);

  const carried = useRef<Pnm | null>(null);
  const latestOnDrop = useRef(onDrop);
  useEffect(() => void (latestOnDrop.current = onDrop));

  const cards = useMemo(() => {
    function release(column = NOWHERE) {
      if (carried.current && column !== NOWHERE) latestOnDrop.current(carried.current, column);
      hold.set(null);
      setLifted(null);
      // A browser follows a mouse drag with a click, which must not count as a tap.
      setTimeout(() => (carried.current = null));
    }

    /** `inset` is how far into the card the gesture's own view starts. */
    function panFor(pnm: Pnm, inset: number) {
      function lift() {
        carried.current = pnm;
        setLifted(pnm);
        haptic('tap');
      }
      return Gesture.Pan()
        .onStart(({ absoluteX, absoluteY, x: within, translationX }) => {
          const board = measure(frame);
          if (!board) return;
          const x = absoluteX - board.pageX;
          const grabX = inset + within - translationX;
          hold.set({ x, y: absoluteY - board.pageY, startX: x, grabX, board });
          scheduleOnRN(lift);
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          const held = hold.get();
          if (!held) return;
          hold.set({ ...held, x: absoluteX - held.board.pageX, y: absoluteY - held.board.pageY });
        })
        .onEnd((_event, finished) => {
          const held = finished ? hold.get() : null;
          scheduleOnRN(release, columnUnder(held, offset.get(), columnWidth, count));
        });
    }

    return {
      panFor,
      isCarrying: () => carried.current !== null,
      /** For a card that leaves its list in mid-air, whose gesture then never ends. */
      abandon: (pnmId: string) => void (carried.current?.id === pnmId && release()),
    };
  }, [frame, hold, offset, columnWidth, count]);

  return { frame, scroller, hold, target, lifted, cards };
}

export type CardDrag = ReturnType<typeof useCardDrag>;
