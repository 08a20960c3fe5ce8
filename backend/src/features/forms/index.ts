import { randomBytes, randomUUID } from 'node:crypto';
import { conflict } from '@chapter/domain/api/refusal';
import {
  addForm,
  createPnmFromResponse,
  deleteForm,
  deleteResponse,
  editForm,
  getForm,
  getFormsAddress,
  listForms,
  listResponses,
  submitResponse,
} from '@chapter/domain/forms/endpoints';
import { NAME_FIELDS, requireNamesToAutoCreate } from '@chapter/domain/forms/rules';
import type { InterestForm } from '@chapter/domain/forms/schema';
import { theId, theRow } from '../../http/handlers';
import { receiptKey } from '../../http/input';
import type { Feature } from '../feature';
import { servePublicPage } from './public-page';
import { chapterOfForm, pnmOf, publishedForm } from './queries';
import { submit } from './submit';

export const forms: Feature = {
  reactions: {
    pnmsRemoved: (tx, { pnmIds }) => tx.remove('formResponses', { pnmId: pnmIds }),
    pnmMerged: (tx, { fromId, toId }) =>
      tx.update('formResponses', { pnmId: fromId }, (response) => ({ ...response, pnmId: toId })),
  },

  async routes(api, services) {
    api.read(listForms, ({ store }) => store.list('forms', {}, 'createdAt'));

    api.read(getFormsAddress, () => ({ publicUrl: services.settings.publicUrl ?? null }));

    api.read(getForm, ({ store, params }) => store.get('forms', params.id));

    api.write(addForm, {
      async apply({ tx, body: { id = randomUUID(), ...body } }) {
        if (await chapterOfForm(tx.db, 'id', id))
          throw conflict('id_taken', 'That form already exists');
        const form: InterestForm = {
          id,
          chapterId: tx.chapterId,
          fields: NAME_FIELDS,
          published: false,
          autoCreatePnm: false,
          ...body,
          publicSlug: randomBytes(8).toString('hex'),
          createdAt: tx.now,
        };
        requireNamesToAutoCreate(form);
        await tx.save('forms', [form]);
        return id;
      },
      answer: theRow('forms'),
    });

    api.write(editForm, {
      async apply({ tx, params, body }) {
        const form = { ...(await tx.get('forms', params.id)), ...body };
        requireNamesToAutoCreate(form);
        await tx.save('forms', [form]);
        return form.id;
      },
      answer: theRow('forms'),
    });

    api.write(deleteForm, {
      async apply({ tx, params }) {
        const { id } = await tx.get('forms', params.id);
        await tx.remove('formResponses', { formId: id });
        await tx.remove('forms', { id });
        return id;
      },
      answer: theId,
    });

    api.open(submitResponse, async ({ params, body, request }) =>
      submit(services, await publishedForm(services.db, 'id', params.id), {
        sent: body.answers,
        address: request.ip,
        clientId: receiptKey(submitResponse, params.id, request)?.clientId,
      }),
    );

    api.read(listResponses, async ({ store, params }) => {
      const { id } = await store.get('forms', params.id);
      return store.list('formResponses', { formId: id }, 'submittedAt');
    });

    api.write(createPnmFromResponse, {
      async apply({ tx, params }) {
        const response = await tx.get('formResponses', params.id);
        if (response.pnmId) return response.id;
        const pnm = await pnmOf(tx, await tx.get('forms', response.formId), response.answers);
        await tx.save('pnms', [pnm]);
        await tx.save('formResponses', [{ ...response, pnmId: pnm.id }]);
        return response.id;
      },
      answer: theRow('formResponses'),
    });

    api.write(deleteResponse, {
      async apply({ tx, params }) {
        const { id } = await tx.get('formResponses', params.id);
        await tx.remove('formResponses', { id });
        return id;
      },
      answer: theId,
    });

    await api.app.register((scope) => servePublicPage(scope, services));
  },
};
