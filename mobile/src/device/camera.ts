import { isRunningInExpoGo } from 'expo';
import { lazy } from 'react';

/** The camera inside the app. Null in Expo Go, where importing vision-camera throws. */
export const Viewfinder = isRunningInExpoGo()
  ? null
  : lazy(async () => ({ default: (await import('./VisionViewfinder')).VisionViewfinder }));
