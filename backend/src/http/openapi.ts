import { clientId, type Endpoint } from '@chapter/domain/api/endpoint';
import { refusalBody } from '@chapter/domain/api/refusal';
import { can, ROLES } from '@chapter/domain/members/roles';
import * as z from 'zod';

const jsonSchema = (schema: z.ZodType) =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

const content = (schema: z.ZodType) => ({
  content: { 'application/json': { schema: jsonSchema(schema) } },
});

function whoMayCall({ access }: Endpoint): string {
  if (access === 'public') return 'Needs no sign-in.';
  if (access === 'account') return 'For anyone signed in.';
  return `Roles: ${ROLES.filter((role) => can({ role }, access)).join(', ')}.`;
}

function parameters({ method, path, query }: Endpoint) {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const inQuery = {
    ...(query && jsonSchema(query).properties),
    ...(method !== 'GET' && { clientId: jsonSchema(clientId) }),
  };
  return [
    ...inPath,
    ...Object.entries(inQuery).map(([name, schema]) => ({ name, in: 'query', schema })),
  ];
}

export function openApiDocument(endpoints: readonly Endpoint[]) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const endpoint of endpoints) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] = {
      summary: endpoint.summary,
      description: whoMayCall(endpoint),
      security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
      parameters: parameters(endpoint),
      requestBody: endpoint.body && content(endpoint.body),
      responses: {
        200: { description: 'Done', ...content(endpoint.answer) },
        '4XX': { $ref: '#/components/responses/refusal' },
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Chapter Recruitment Manager', version: '1' },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { refusal: { description: 'Refused', ...content(refusalBody) } },
    },
  };
}
