import type { ComponentType } from 'react';

export const StartVoteSheet: ComponentType<{ pnmIds: readonly string[]; onClose(): void }> = () =>
  null;
