import type { Description } from '@/domain/records/description';
import { line, required } from '@/domain/records/fields';
import { files } from '@/domain/records/files';
import type { Records } from '@/domain/records/Records';

export const organisationFields = { name: required(line()), logo: files(1) };

export const organisation: Description<'organisation'> = {
  fields: organisationFields,
  titleField: 'name',
  lifetime: 'single',
};

export const organisationName = (records: Records): string =>
  records.get('organisation', 'organisation')?.name ?? '';
