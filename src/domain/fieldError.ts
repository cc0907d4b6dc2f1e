import { z } from 'zod';

/** A field that the server refused. `code` is any string, so that a newer server's code parses. */
export const fieldErrorSchema = z.object({
  field: z.string(),
  code: z.string(),
  limit: z.number().optional(),
});

export type FieldError = z.infer<typeof fieldErrorSchema>;
