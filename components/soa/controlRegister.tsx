import type { Register } from '@/components/workbench/register';
import { controlFromWords } from '@/domain/controls/control';
import { controlList } from '@/domain/controls/list';

import { AnnexAButton, AnnexAMenuItem } from './AnnexAActions';
import { ControlForm } from './ControlForm';
import { ControlRow, ControlTable } from './ControlTable';
import { ControlStatus } from './ControlTags';
import { NextControlButton } from './NextControlButton';
import { SoaActions, SoaSummary } from './SoaHeader';

export const controlRegister: Register<'controls'> = {
  list: controlList,
  title: 'controls.title',
  wide: true,
  Row: ControlRow,
  rowHeight: 97,
  List: ControlTable,
  Summary: SoaSummary,
  Form: ControlForm,
  FormActions: NextControlButton,
  Status: ControlStatus,
  fromTitle: controlFromWords,
  ListActions: SoaActions,
  ListMenu: AnnexAMenuItem,
  EmptyActions: AnnexAButton,
};
