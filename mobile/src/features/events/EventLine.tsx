import type { RushEvent } from '@chapter/domain/events/schema';
import type { ComponentType } from 'react';

export const EventLine: ComponentType<{ event: RushEvent }> = () => null;
