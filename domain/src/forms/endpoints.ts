import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { removed } from '../common/fields';
import { formEdit, formResponse, interestForm, newForm, newResponse } from './schema';

export const listForms = endpoint({
  method: 'GET',
  path: '/forms',
  summary: 'List interest forms, oldest first',
  access: 'view',
  answer: z.array(interestForm),
});

export const getFormsAddress = endpoint({
  method: 'GET',
  path: '/forms/address',
  summary: "Get the address that starts a form's link, or null if the server has none set",
  access: 'view',
  answer: z.object({ publicUrl: z.string().nullable() }),
});

export const getForm = endpoint({
  method: 'GET',
  path: '/forms/:id',
  summary: 'Get an interest form',
  access: 'view',
  answer: interestForm,
});

export const addForm = endpoint({
  method: 'POST',
  path: '/forms',
  summary: 'Create an interest form',
  access: 'manageForms',
  body: newForm,
  answer: interestForm,
});

export const editForm = endpoint({
  method: 'PATCH',
  path: '/forms/:id',
  summary: 'Edit, publish or unpublish a form',
  access: 'manageForms',
  body: formEdit,
  answer: interestForm,
});

export const deleteForm = endpoint({
  method: 'DELETE',
  path: '/forms/:id',
  summary: 'Delete a form and its responses. PNMs made from them stay',
  access: 'manageForms',
  answer: removed,
});

export const submitResponse = endpoint({
  method: 'POST',
  path: '/forms/:id/responses',
  summary: 'Answer a published form. One address may send 5 valid answers a minute',
  access: 'public',
  body: newResponse,
  answer: formResponse,
});

export const listResponses = endpoint({
  method: 'GET',
  path: '/forms/:id/responses',
  summary: "List a form's responses, oldest first",
  access: 'manageForms',
  answer: z.array(formResponse),
});

export const createPnmFromResponse = endpoint({
  method: 'POST',
  path: '/form-responses/:id/pnm',
  summary: 'Create a PNM from a response, unless it has one',
  access: 'managePnms',
  answer: formResponse,
});

export const deleteResponse = endpoint({
  method: 'DELETE',
  path: '/form-responses/:id',
  summary: 'Delete a response. Its PNM stays',
  access: 'manageForms',
  answer: removed,
});
