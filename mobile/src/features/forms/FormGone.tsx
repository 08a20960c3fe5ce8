import { GonePage } from '@/navigation/GonePage';

export const FormGone = () => <GonePage noun="form" icon="document-text-outline" list="Forms" />;
