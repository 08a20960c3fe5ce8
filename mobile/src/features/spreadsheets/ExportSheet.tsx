import type { Pnm } from '@chapter/domain/pnms/schema';
import type { ComponentType } from 'react';

export const ExportSheet: ComponentType<{ pnms: readonly Pnm[]; onClose(): void }> = () => null;
