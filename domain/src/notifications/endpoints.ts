import { endpoint } from '../api/endpoint';
import { notificationEdit, notificationState } from './schema';

export const editNotifications = endpoint({
  method: 'PATCH',
  path: '/notifications',
  summary: 'Change your notification switches, or note which ones you have seen',
  access: 'view',
  body: notificationEdit,
  answer: notificationState,
});
