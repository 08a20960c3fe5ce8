import type { ComponentType } from 'react';

export const InterestPicker: ComponentType<{
  label: string;
  value: readonly string[];
  onChange(interests: string[]): void;
}> = () => null;
