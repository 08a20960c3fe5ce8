import type { Pnm } from '@chapter/domain/pnms/schema';
import type { ComponentType } from 'react';

export const PnmAvatar: ComponentType<{ pnm: Pnm; size?: number }> = () => null;
