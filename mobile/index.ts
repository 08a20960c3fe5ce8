import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { keepAppOffline } from '@/device/offline-copy';

registerRootComponent(App);
keepAppOffline();
