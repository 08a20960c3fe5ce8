import { editNotifications } from '@chapter/domain/notifications/endpoints';
import { theRow } from '../../http/handlers';
import type { Feature } from '../feature';

/** Devices work out the notifications themselves. Only each member's choices are kept here. */
export const notifications: Feature = {
  reactions: {
    async memberLeft(tx, { memberId }) {
      await tx.remove('notificationStates', { id: memberId });
    },
  },

  routes(api) {
    api.write(editNotifications, {
      async apply({ tx, actor: { id }, body }) {
        const before = await tx.find('notificationStates', id);
        const switches = { ...before?.switches, ...body.switches };
        const seenIds = body.seenIds ?? before?.seenIds ?? [];
        await tx.save('notificationStates', [{ id, switches, seenIds }]);
        return id;
      },
      answer: theRow('notificationStates'),
    });
  },
};
