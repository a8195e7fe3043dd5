import { Button, type ButtonProps } from '@/components/ui/Button';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import type { Subject } from '@/domain/approvals/approval';
import { isReadyForApproval } from '@/domain/approvals/approval';
import { approvalsOf, standingApproval, stillMatches } from '@/domain/approvals/standing';
import { mayAdd } from '@/domain/permissions/grants';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';

import { ApprovedVersion } from './ApprovedVersion';
import { ChangesSince } from './ChangesSince';

/** What has changed since the last approval, and every approved version. */
export function Approvals({ subject }: { subject: Subject }) {
  const { t } = useWording();
  const { records } = useIsms();
  const approvals = approvalsOf(subject, records);
  const [latest] = approvals;
  return (
    <>
      {!latest && <Text variant="caption">{t(`approvals.purposes.${subject.kind}`)}</Text>}
      {latest && !stillMatches(latest, records) && <ChangesSince key={latest.id} approval={latest} />}
      {latest && (
        <ShortList
          items={approvals}
          first={3}
          keyOf={({ id }) => id}
          renderItem={(approval) => <ApprovedVersion approval={approval} />}
        />
      )}
    </>
  );
}

export function ApproveButton({ subject, ...button }: { subject: Subject } & Omit<ButtonProps, 'label'>) {
  const { t } = useWording();
  const { records } = useIsms();
  const actor = useActor();
  return (
    <Button
      {...button}
      icon="checkmark-done-outline"
      label={t(standingApproval(subject, records) ? 'approvals.approveAgain' : 'approvals.approve')}
      disabled={!mayAdd(actor, 'approvals') || !isReadyForApproval(subject, records)}
    />
  );
}
