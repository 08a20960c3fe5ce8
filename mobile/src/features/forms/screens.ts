import type { Screens } from '@/navigation/screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    InterestForm: { id: string };
    EditForm: { id?: string; from?: 'starter' };
  }
}

export const screens: Screens = {
  Forms: {
    permission: 'manageForms',
    load: () => import('./FormList').then((file) => file.FormList),
  },
  EditForm: {
    path: 'forms/edit',
    title: 'Edit form',
    tab: 'More',
    permission: 'manageForms',
    hideTabBar: true,
    load: () => import('./EditForm').then((file) => file.EditForm),
  },
  InterestForm: {
    path: 'forms/:id',
    title: 'Interest form',
    tab: 'More',
    permission: 'manageForms',
    load: () => import('./FormPage').then((file) => file.FormPage),
  },
};
