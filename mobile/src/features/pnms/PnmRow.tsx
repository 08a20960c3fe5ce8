import type { Pnm } from '@chapter/domain/pnms/schema';
import type { ComponentType, ReactNode } from 'react';

export const PnmRow: ComponentType<{
  pnm: Pnm;
  subtitle?: string;
  trailing?: ReactNode;
  onPress?(): void;
}> = () => null;
