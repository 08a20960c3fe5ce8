import type { ComponentType } from 'react';

export const DoorQr: ComponentType<{ eventId: string }> = () => null;
