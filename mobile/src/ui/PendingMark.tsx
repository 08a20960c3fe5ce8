import { Meta } from './Meta';

/** Marks a change that is saved on this device and has not reached the server yet. */
export function PendingMark({ label = 'Pending' }: { label?: string }) {
  return <Meta icon="cloud-upload-outline" text={label} hue="orange" />;
}
