import { formFor } from '@/components/workbench/form/Field';
import { More } from '@/components/workbench/form/More';
import { RowText } from '@/components/workbench/list/Row';
import type { RecordProps, Register } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { threatList, vulnerabilityList } from '@/domain/threats/list';
import { useIsms } from '@/hooks/useIsms';

const { Field } = formFor('threats');

function CatalogueRow({ record, field }: RecordProps<'threats'> & { field: 'threatId' | 'vulnerabilityId' }) {
  const { t } = useWording();
  const { records } = useIsms();
  const assets = records.getMany('assets', record.assetIds).length;
  const risks = records.where('risks', field, record.id).length;
  return (
    <RowText
      title={record.title}
      caption={[
        record.ref,
        assets > 0 ? t('assets.count', { count: assets }) : t('threats.unlinked'),
        risks > 0 && t('risks.count', { count: risks }),
      ]}
    />
  );
}

function CatalogueForm() {
  return (
    <>
      <Field name="title" />
      <Field name="description" />
      <Field name="assetIds" />
      <More>
        <Field name="ref" />
      </More>
    </>
  );
}

const catalogue = { rowHeight: 65, Form: CatalogueForm, siblings: ['threats', 'vulnerabilities'] } as const;

export const threatRegister: Register<'threats'> = {
  ...catalogue,
  list: threatList,
  Row: ({ record }) => <CatalogueRow record={record} field="threatId" />,
};

export const vulnerabilityRegister: Register<'vulnerabilities'> = {
  ...catalogue,
  list: vulnerabilityList,
  Row: ({ record }) => <CatalogueRow record={record} field="vulnerabilityId" />,
};
