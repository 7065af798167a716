import { z } from 'zod/v3';

/** Unsaved form input, stored while the camera is open because Android may kill the app then. */
export const draftSchema = z.object({});
