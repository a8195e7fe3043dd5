import { Notice } from '@/components/ui/Notice';
import { formFor } from '@/components/workbench/form/Field';
import type { RecordProps, Register } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { assetList, assetTemplateList } from '@/domain/assets/list';
import { orphanedWithout } from '@/domain/assets/protection';
import { useIsms } from '@/hooks/useIsms';

import { AssetForm } from './AssetForm';
import { AssetMenu } from './AssetMenu';
import { AssetNeeds, AssetSummary, NeedTags } from './AssetSummary';
import { ProtectionNeeds } from './ProtectionNeeds';
import { ApplyTemplate, ChooseTemplate, SaveAsTemplate } from './TemplateButtons';
import { TemplateRow, templateRowHeight } from './TemplateRow';
import { AssetTree } from './tree/AssetTree';
import { TypeField } from './TypeField';

const { Field } = formFor('assetTemplates');
const siblings = ['assets', 'assetTemplates'] as const;
const mostNames = 5;

function OrphanWarning({ record }: RecordProps<'assets'>) {
  const { t } = useWording();
  const orphans = orphanedWithout(record, useIsms().records).map(({ name }) => name);
  if (orphans.length === 0) return null;
  const names = orphans.slice(0, mostNames).join(', ') + (orphans.length > mostNames ? ', …' : '');
  return <Notice tone="warning" text={t('assets.orphanWarning', { count: orphans.length, names })} />;
}

function TemplateForm() {
  return (
    <>
      <Field name="name" />
      <Field name="kind" />
      <TypeField />
      <ProtectionNeeds />
      <Field name="fields" />
    </>
  );
}

export const assetRegister: Register<'assets'> = {
  list: assetList,
  Row: AssetSummary,
  rowHeight: 68,
  Form: AssetForm,
  Status: AssetNeeds,
  FormActions: SaveAsTemplate,
  RecordMenu: AssetMenu,
  DeleteWarning: OrphanWarning,
  siblings,
  List: AssetTree,
  Summary: () => <ChooseTemplate variant="link" className="-my-1 self-start" />,
  EmptyActions: ChooseTemplate,
};

export const assetTemplateRegister: Register<'assetTemplates'> = {
  list: assetTemplateList,
  Row: TemplateRow,
  rowHeight: templateRowHeight,
  Form: TemplateForm,
  Status: NeedTags,
  FormActions: ApplyTemplate,
  siblings,
};
