import * as z from 'zod';

export const refusalBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

/** Messages by the dotted path of the field that each belongs beside. */
export type FieldErrors = Record<string, string>;

/** A final "no" with a stable code and a message that is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }

  toJSON(): z.infer<typeof refusalBody> {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

export const invalid = (field: string, message: string): Refusal =>
  new Refusal(400, 'invalid', message, { [field]: message });

export const forbidden = (message = 'Your role in the chapter does not allow that'): Refusal =>
  new Refusal(403, 'forbidden', message);

export const notFound = (noun: string): Refusal =>
  new Refusal(404, 'not_found', `That ${noun} no longer exists`);

export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);

/** The first complaint about each field. */
export function fieldErrors(error: z.ZodError): FieldErrors {
  const fields = new Map<string, string>();
  for (const { path, message } of error.issues) {
    const field = path.join('.');
    if (!fields.has(field)) fields.set(field, message);
  }
  return Object.fromEntries(fields);
}

const plainComplaint: z.core.$ZodErrorMap = ({ path, input }) =>
  path?.length
    ? `${path.join('.')} is ${input === undefined ? 'required' : 'not valid'}`
    : 'Send a JSON object';

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  // Parsing with options is several times slower, so they are passed only to word a refusal.
  const plain = schema.safeParse(input);
  const result = plain.success ? plain : schema.safeParse(input, { error: plainComplaint });
  if (result.success) return result.data;
  const fields = fieldErrors(result.error);
  throw new Refusal(400, 'invalid', Object.values(fields)[0] ?? 'Check what you entered', fields);
}
