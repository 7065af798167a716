import { useEffect, useMemo, useState } from 'react';
import type { Method } from '../../../domain/records';
import { selectToday } from '../../../store/clock/clockSlice';
import { parseSheet, type ParseChoices, type ParsedSheet } from '../../../store/csv/parseSheet';
import type { Sheet } from '../../../store/csv/readSheet';
import { useAppSelector } from '../../../store/hooks';

export interface PreviewChoices extends ParseChoices {
  defaultMethod: Method;
  hasReminders: boolean;
  restoresDeleted: boolean;
}

interface PerSheet<Value> {
  sheet: Sheet;
  value: Value;
}

const NO_COLUMNS = {};

/** Holds the user's choices for `sheet`, and parses it again when they change. */
export function useSheetPreview(sheet: Sheet | null) {
  const today = useAppSelector(selectToday);
  const [edits, setEdits] = useState<PerSheet<Partial<PreviewChoices>> | null>(null);
  const [parse, setParse] = useState<(PerSheet<ParsedSheet> & { input: ParseChoices }) | null>(
    null,
  );
  const currentEdits = edits?.sheet === sheet ? edits.value : {};
  const choices: PreviewChoices = {
    mapping: sheet?.mapping ?? NO_COLUMNS,
    dateOrder: null,
    defaultMethod: 'water',
    hasReminders: true,
    restoresDeleted: false,
    ...currentEdits,
  };
  const { mapping, dateOrder } = choices;
  const input = useMemo(() => ({ mapping, dateOrder }), [mapping, dateOrder]);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    if (sheet) {
      parseSheet(sheet, input, today, signal).then(
        value => !signal.aborted && setParse({ sheet, value, input }),
        (error: unknown) => {
          if (!signal.aborted) {
            throw error;
          }
        },
      );
    }
    return () => controller.abort();
  }, [sheet, input, today]);

  function updateChoices(changes: Partial<PreviewChoices>): void {
    setEdits(sheet && { sheet, value: { ...currentEdits, ...changes } });
  }

  return {
    choices,
    updateChoices,
    /** The previous result stays on screen while `isParsing`. */
    parsedSheet: parse?.sheet === sheet ? parse.value : null,
    isParsing: parse?.input !== input,
  };
}

export type SheetPreview = ReturnType<typeof useSheetPreview>;
