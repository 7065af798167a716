import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { z } from 'zod/v3';
import { diagnosticsSchema } from './diagnostics';
import { draftSchema } from './draft';
import { entitlementSchema } from './entitlement';
import { preferencesSchema } from './preferences';
import { syncMetaSchema } from './syncMeta';

/** Small stored values. Every field has a default, so a later version can add fields. */
export const DOCUMENT_SCHEMAS = {
  diagnostics: diagnosticsSchema,
  draft: draftSchema,
  entitlement: entitlementSchema,
  preferences: preferencesSchema,
  syncMeta: syncMetaSchema,
};

export type DocumentName = keyof typeof DOCUMENT_SCHEMAS;
export type Documents = { [Name in DocumentName]: z.infer<(typeof DOCUMENT_SCHEMAS)[Name]> };

export const DEFAULT_DOCUMENTS: Documents = {
  diagnostics: diagnosticsSchema.parse({}),
  draft: draftSchema.parse({}),
  entitlement: entitlementSchema.parse({}),
  preferences: preferencesSchema.parse({}),
  syncMeta: syncMetaSchema.parse({}),
};

export const documentsSlice = createSlice({
  name: 'documents',
  initialState: DEFAULT_DOCUMENTS,
  reducers: {
    documentsChanged: (state, action: PayloadAction<Partial<Documents>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { documentsChanged } = documentsSlice.actions;
