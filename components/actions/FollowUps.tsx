import { Notice } from '@/components/ui/Notice';
import { useEditor } from '@/components/workbench/form/editor';
import { formFor } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { raiseFollowUp } from '@/domain/actions/raise';
import { followUpsOf } from '@/domain/actions/state';
import { useIsms } from '@/hooks/useIsms';

import { ActionsCard } from './ActionLines';
import { RaiseButton } from './RaiseButton';

const { useValues } = formFor('actions');

function useFollowUps() {
  const followUps = followUpsOf(useEditor(), useIsms().records);
  const { status, effective } = useValues('status', 'effective');
  return { followUps, isMissing: status !== 'open' && effective === false && followUps.length === 0 };
}

export function FollowUps() {
  const { t } = useWording();
  const { followUps, isMissing } = useFollowUps();
  if (isMissing) return <Notice tone="warning" text={t('actions.needsFollowUp')} />;
  return <ActionsCard title={t('actions.followUps')} actions={followUps} />;
}

export function FollowUpButton() {
  const { t } = useWording();
  if (!useFollowUps().isMissing) return null;
  return <RaiseButton kind="actions" raise={raiseFollowUp} label={t('actions.raiseFollowUp')} />;
}
