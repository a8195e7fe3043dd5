import { useCallback, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { FieldInput } from '@/components/workbench/inputs/FieldInput';
import { LinksInput } from '@/components/workbench/links/LinkInputs';
import { useWording } from '@/context/appearance';
import { type Batch, type Linkage, linkAll, reasonFields, setAll } from '@/domain/bulk/steps';
import type { NamedField } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import type { AnyValues } from '@/domain/records/types';
import { fieldProblem } from '@/domain/records/validation';

import { BulkSheet, type Ticked } from './BulkSheet';

type Props = Ticked & { onClose: () => void };

export function SetSheet({ field, ...sheet }: Props & { field: NamedField }) {
  const { kind } = sheet;
  const { t, field: labelOf, problem } = useWording();
  // A field that nobody has touched must not empty that field on every record.
  const [values, setValues] = useState<AnyValues>(field.type === 'flag' ? { [field.name]: field.blank } : {});
  const change = (name: string, value: unknown) => setValues({ ...values, [name]: value });
  const isGiven = field.name in values;
  const fault = isGiven ? fieldProblem(field, values[field.name]) : undefined;
  const isReady = isGiven && !fault;
  const editsFor = useCallback(
    (batch: Batch) => (isReady ? setAll(batch, field, values) : []),
    [isReady, field, values],
  );
  const canBeEmptied = field.type === 'link' || field.type === 'date';

  return (
    <BulkSheet {...sheet} step="change" title={t('bulk.set')} editsFor={editsFor}>
      <FieldInput
        kind={kind}
        field={field}
        label={labelOf(kind, field.name)}
        value={canBeEmptied && !isGiven ? null : values[field.name]}
        error={fault && problem(fault)}
        onChange={(value) => change(field.name, value)}
      />
      {canBeEmptied && !isGiven && (
        <Button
          variant="link"
          label={t('bulk.empty')}
          onPress={() => change(field.name, null)}
          className="-my-2 self-start"
        />
      )}
      {values[field.name] === null && <Notice text={t('bulk.emptied')} />}
      {reasonFields(kind, field).map((reason) => (
        <FieldInput
          key={reason.name}
          kind={kind}
          field={reason}
          label={labelOf(kind, reason.name)}
          placeholder={t('bulk.oneReason')}
          value={values[reason.name] ?? reason.blank}
          onChange={(value) => change(reason.name, value)}
        />
      ))}
    </BulkSheet>
  );
}

export function LinkSheet({ linkage, label, ...sheet }: Props & { linkage: Linkage; label: string }) {
  const { t } = useWording();
  const [otherIds, setOtherIds] = useState<readonly string[]>([]);
  const editsFor = useCallback(
    (batch: Batch, records: Records) =>
      otherIds.length > 0 ? linkAll(batch, linkage, otherIds, records) : [],
    [linkage, otherIds],
  );
  return (
    <BulkSheet {...sheet} step="change" title={t('bulk.link')} editsFor={editsFor}>
      <LinksInput
        label={label}
        targets={linkage.holder === sheet.kind ? linkage.field.targets : [linkage.holder]}
        placeholder={t('bulk.linksStay')}
        value={otherIds}
        onChange={setOtherIds}
      />
    </BulkSheet>
  );
}
