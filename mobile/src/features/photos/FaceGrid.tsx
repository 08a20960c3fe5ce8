import type { Pnm } from '@chapter/domain/pnms/schema';
import type { ComponentType } from 'react';

export const FaceGrid: ComponentType<{ pnms: readonly Pnm[]; onOpen(pnm: Pnm): void }> = () => null;
