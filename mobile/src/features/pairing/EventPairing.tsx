import type { RushEvent } from '@chapter/domain/events/schema';
import type { ComponentType } from 'react';

export const EventPairing: ComponentType<{ event: RushEvent }> = () => null;
