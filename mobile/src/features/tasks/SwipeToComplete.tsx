import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { Icon } from '@/ui/Icon';
import { Inline } from '@/ui/Layout';
import { makeStyles, radius } from '@/ui/theme';

const FAR_ENOUGH = 80;

interface SwipeToCompleteProps {
  onComplete(): unknown;
  /** True from the start of a drag until the row is back in place. */
  onDragging(dragging: boolean): void;
  children: ReactNode;
}

/** Works in either direction, for either thumb. */
export function SwipeToComplete({ onComplete, onDragging, children }: SwipeToCompleteProps) {
  return (
    <Swipeable
      // Otherwise the library wraps the row in a touchable that swallows a mouse's drag.
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      directionalDistanceChangeThreshold={12}
      swipeGestureBegan={() => onDragging(true)}
      onRowDidClose={() => onDragging(false)}
      swipeGestureEnded={(_, { gestureState: { dx, dy } }) => {
        if (Math.abs(dx) > Math.max(FAR_ENOUGH, Math.abs(dy))) onComplete();
      }}
    >
      <Beneath />
      <Above>{children}</Above>
    </Swipeable>
  );
}

// The library's types leave out the two children that it requires.
const Swipeable = SwipeRow as ComponentType<PropsWithChildren<SwipeRow<never>['props']>>;

// Components of their own, since the library passes its children props that a View doesn't know.
function Beneath() {
  return (
    <Inline aria-hidden grow padding="lg" justify="space-between" style={useStyles().beneath}>
      <Icon name="checkmark-circle" size={28} hue="green" />
      <Icon name="checkmark-circle" size={28} hue="green" />
    </Inline>
  );
}

function Above({ children }: { children: ReactNode }) {
  return <View style={useStyles().above}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  beneath: { borderRadius: radius.md, backgroundColor: colors.tint.green.fill },
  // A browser would otherwise take a mouse's drag for selecting text, and a finger's for Back.
  above: { userSelect: 'none', touchAction: 'pan-y' } as object,
}));
