import type { ComponentType } from 'react';

export const InterestPrompt: ComponentType = () => null;
