import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { startCrashReports } from '@/device/crash-reports';
import { keepAppOffline } from '@/device/offline-copy';

registerRootComponent(App);
keepAppOffline();
startCrashReports();
