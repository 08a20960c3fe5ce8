import type { ComponentType } from 'react';

export const LinkedTasks: ComponentType<{ pnmId?: string; eventId?: string }> = () => null;
