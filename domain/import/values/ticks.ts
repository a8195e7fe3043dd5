import type { Field } from '@/domain/records/fields';

import type { SourceCell } from '../table';
import { isYesOrNo } from '../vocabulary/values';
import { optionLookUp, yesOrNo } from './meanings';

const withoutNote = (header: string) => header.replace(/\(.*/, '').trim();

/** A choice may be spread over a column for each option, which the rows tick. */
export const optionNamedBy = (header: string, field: Field): string | undefined =>
  'options' in field && !isYesOrNo(header) ? optionLookUp(field)(withoutNote(header)) : undefined;

const reading = (ticked: string, unticked: string) => (cell: SourceCell) => {
  if (!isYesOrNo(String(cell))) return cell;
  return yesOrNo(String(cell)) ? ticked : unticked;
};

/** Under "Not applicable" a tick means no, and under "Partly" it means that. Absent for any other column. */
export function tickReader(field: Field, header: string, standsAlone: boolean) {
  if (field.type === 'flag' || field.type === 'answer')
    return yesOrNo(withoutNote(header)) === false ? reading('no', 'yes') : undefined;
  const option = optionNamedBy(header, field);
  if (!option || !('options' in field)) return undefined;
  // Only under "Implemented?" alone does a no give a status too.
  const asksIfDone = standsAlone && option === optionLookUp(field)('yes');
  return reading(withoutNote(header), asksIfDone ? 'no' : '');
}
