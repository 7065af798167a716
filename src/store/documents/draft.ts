import { z } from 'zod/v3';
import { cuttingFormValuesSchema } from '../../domain/cuttingForm';
import { idSchema } from '../../domain/records';

const newCuttingDraftSchema = z.object({
  values: cuttingFormValuesSchema,
  sourceCuttingId: idSchema.nullable().default(null),
  photos: z.array(z.object({ uri: z.string(), takenAt: z.number().nullable() })).default([]),
});

/** Unsaved form input, stored while the camera is open because Android may kill the app then. */
export const draftSchema = z.object({ newCutting: newCuttingDraftSchema.nullable().default(null) });

export type NewCuttingDraft = z.output<typeof newCuttingDraftSchema>;
