import { ExportPdfButton } from '@/components/reports/ExportPdfButton';
import type { Register } from '@/components/workbench/register';
import { controlFromWords } from '@/domain/controls/control';
import { controlList } from '@/domain/controls/list';
import { soaReport } from '@/domain/reports/definitions/soa';

import { AnnexAButton, AnnexAMenuItem } from './AnnexAActions';
import { ControlForm } from './ControlForm';
import { ControlRow, ControlTable } from './ControlTable';
import { ControlStatus } from './ControlTags';
import { NextControlButton } from './NextControlButton';
import { SoaProgress } from './SoaProgress';

export const controlRegister: Register<'controls'> = {
  list: controlList,
  title: 'controls.title',
  wide: true,
  Row: ControlRow,
  rowHeight: 97,
  List: ControlTable,
  Summary: SoaProgress,
  Form: ControlForm,
  FormActions: NextControlButton,
  Status: ControlStatus,
  fromTitle: controlFromWords,
  ListActions: ({ selection }) => <ExportPdfButton report={soaReport} filters={selection.filters} />,
  ListMenu: AnnexAMenuItem,
  EmptyActions: AnnexAButton,
};
