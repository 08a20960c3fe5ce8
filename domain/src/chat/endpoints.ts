import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { removed } from '../common/fields';
import { channel, channelRead, message, newChannel, newMessage } from './schema';

export const listChannels = endpoint({
  method: 'GET',
  path: '/channels',
  summary: 'List the channels that you may see',
  access: 'view',
  answer: z.array(channel),
});

export const addChannel = endpoint({
  method: 'POST',
  path: '/channels',
  summary: 'Add a channel for the whole chapter',
  access: 'manageChannels',
  body: newChannel,
  answer: channel,
});

export const deleteChannel = endpoint({
  method: 'DELETE',
  path: '/channels/:id',
  summary: 'Delete an added channel with its messages',
  access: 'manageChannels',
  answer: removed,
});

export const listMessages = endpoint({
  method: 'GET',
  path: '/channels/:id/messages',
  summary: 'The latest 100 messages, or the 100 `before` a position, oldest first',
  access: 'view',
  query: z.object({ before: z.coerce.number().int().positive().optional() }),
  answer: z.array(message),
});

export const sendMessage = endpoint({
  method: 'POST',
  path: '/messages',
  summary: "Send a message; a PNM's id names their thread",
  access: 'chat',
  body: newMessage,
  answer: message,
});

export const markRead = endpoint({
  method: 'PUT',
  path: '/channels/:id/read',
  summary: 'Note how far you have read',
  access: 'chat',
  body: z.object({ position: z.int().nonnegative() }),
  answer: channelRead,
});
