import type { Screens } from '@/navigation/screen';
import { AddPnm } from './AddPnm';
import { EditPnm } from './EditPnm';

export const screens: Screens = {
  AddPnm: { component: AddPnm, permission: 'managePnms', hideTabBar: true },
  EditPnm: { component: EditPnm, permission: 'managePnms', hideTabBar: true },
};
