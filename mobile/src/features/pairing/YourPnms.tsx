import type { ComponentType } from 'react';

export const YourPnms: ComponentType<{ eventId?: string }> = () => null;
