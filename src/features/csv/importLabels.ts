import type { MatchableField } from '../../domain/csv/fields';
import type { RowProblem } from '../../domain/csv/parseRow';
import type { SheetColumn } from '../../domain/csv/sheetColumns';
import { LIMITS, METHODS, OUTCOMES, STAGES } from '../../domain/records';
import { i18n } from '../../i18n/i18n';

/** Returns a cell's text as one short line. A cell can be megabytes long. */
export function shortenCell(text: string): string {
  const line = text.slice(0, LIMITS.nameLength).replace(/\s+/g, ' ');
  return text.length > LIMITS.nameLength ? `${line}…` : line;
}

export function getColumnName({ heading, index }: SheetColumn): string {
  return heading ? shortenCell(heading) : i18n.t('csv:columns.unnamed', { number: index + 1 });
}

function getChoiceLabels(field: MatchableField): string[] {
  switch (field) {
    case 'method':
      return METHODS.map(method => i18n.t(`method.${method}`));
    case 'stage':
      return STAGES.map(stage => i18n.t(`stage.${stage}`));
    case 'outcome':
      return [i18n.t('csv:active'), ...OUTCOMES.map(outcome => i18n.t(`outcome.${outcome}`))];
    default:
      return [i18n.t('csv:yes'), i18n.t('csv:no')];
  }
}

export function describeProblem(problem: RowProblem): string {
  if (!('field' in problem)) {
    return i18n.t(`csv:problem.${problem.code}`);
  }
  return i18n.t(`csv:problem.${problem.code}`, {
    field: i18n.t(`csv:field.${problem.field}`),
    value: shortenCell(problem.value),
    limit: problem.limit,
    choices: getChoiceLabels(problem.field).join(i18n.t('reminders:listSeparator')),
  });
}
