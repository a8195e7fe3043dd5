import type { Description } from '@/domain/records/description';
import { internal, line, required } from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
import type { RecordOf } from '@/domain/records/types';
import { type Edit, edit } from '@/domain/writing/edit';

/** The officer's word that what a check asks for is kept outside the app, and where. */
export const outsideAnswerFields = { checkId: internal(required(line())), reference: required(line()) };

export type OutsideAnswer = RecordOf<'outsideAnswers'>;

export const outsideAnswers: Description<'outsideAnswers'> = {
  fields: outsideAnswerFields,
  titleField: 'reference',
};

/** One id for each check, so that two devices that answer it write the same record. */
const idFor = (checkId: string) => `outside:${checkId}`;

export const outsideAnswerTo = (checkId: string, records: Records): OutsideAnswer | undefined =>
  records.get('outsideAnswers', idFor(checkId));

export const keepOutside = (checkId: string, reference: string): Edit =>
  edit('outsideAnswers', idFor(checkId), { checkId, reference: reference.trim(), deleted: false });

export const withdrawAnswer = (checkId: string): Edit =>
  edit('outsideAnswers', idFor(checkId), { deleted: true });
