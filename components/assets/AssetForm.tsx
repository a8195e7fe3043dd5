import { Columns } from '@/components/ui/Columns';
import { useEditor } from '@/components/workbench/form/editor';
import { formFor, useField } from '@/components/workbench/form/Field';
import { More } from '@/components/workbench/form/More';
import { Backlinks } from '@/components/workbench/links/Backlinks';
import { LinksInput } from '@/components/workbench/links/LinkInputs';
import { useWording } from '@/context/appearance';
import { hasRoomForPrimary, primariesOf } from '@/domain/assets/protection';
import { useIsms } from '@/hooks/useIsms';

import { ProtectionNeeds } from './ProtectionNeeds';
import { TypeField } from './TypeField';
import { useRefuseLink } from './useRefuseLink';

const { Field, useValues } = formFor('assets');
const targets = ['assets'] as const;

function Primaries() {
  const { records } = useIsms();
  const { id } = useEditor();
  const { primaryIds } = useValues('primaryIds');
  const input = useField('primaryIds');
  const refuseLink = useRefuseLink();
  const isFull = !hasRoomForPrimary({ primaryIds }, records);
  return (
    <LinksInput
      {...input}
      targets={targets}
      offers={({ kind, record }) => kind === 'assets' && record.kind === 'primary' && record.id !== id}
      value={primaryIds}
      onChange={(ids) => (isFull && ids.length > primaryIds.length ? refuseLink() : input.onChange(ids))}
    />
  );
}

function Secondaries() {
  const { t } = useWording();
  const { records } = useIsms();
  const { id } = useEditor();
  return (
    <Backlinks
      kind="assets"
      field="primaryIds"
      label={t('assets.secondaries')}
      placeholder={t('assets.secondariesHint')}
      createWith={{ kind: 'secondary' }}
      offers={({ kind, record }) =>
        kind === 'assets' &&
        record.kind === 'secondary' &&
        record.id !== id &&
        (record.primaryIds.includes(id) || hasRoomForPrimary(record, records))
      }
    />
  );
}

export function AssetForm() {
  const { records } = useIsms();
  const { kind, primaryIds } = useValues('kind', 'primaryIds');
  const isLinked = primariesOf({ primaryIds }, records).length > 0;
  return (
    <>
      <Field name="name" />
      <Field name="kind" />
      <Columns>
        <TypeField />
        <Field name="ownerId" />
      </Columns>
      <ProtectionNeeds primaryIds={primaryIds} />
      {kind === 'secondary' || isLinked ? <Primaries /> : <Secondaries />}
      <Columns minWidth={300}>
        <Backlinks kind="threats" field="assetIds" />
        <Backlinks kind="vulnerabilities" field="assetIds" />
      </Columns>
      <More>
        <Field name="rationale" />
        <Field name="description" />
        <Field name="fields" />
        <Field name="ref" />
      </More>
    </>
  );
}
