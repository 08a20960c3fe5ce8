import type { ComponentType } from 'react';

export const PasteSelectSheet: ComponentType<{
  onSelect(pnmIds: string[]): void;
  onClose(): void;
}> = () => null;
