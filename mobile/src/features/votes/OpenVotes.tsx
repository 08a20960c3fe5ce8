import type { ComponentType } from 'react';

export const OpenVotes: ComponentType = () => null;
