import type { Pnm } from '@chapter/domain/pnms/schema';
import type { ComponentType } from 'react';

export const PnmMatches: ComponentType<{ pnm: Pnm }> = () => null;
