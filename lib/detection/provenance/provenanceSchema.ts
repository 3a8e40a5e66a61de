import { z } from 'zod';

export const provenanceSchema = z.object({
  declaresAi: z.boolean(),
  generator: z.string().nullable(),
});
/** What a shared file's metadata claims. It is never verified and never enters pAi. */
export type Provenance = z.infer<typeof provenanceSchema>;
