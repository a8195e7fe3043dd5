import { useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import type { Subject } from '@/domain/approvals/approval';
import { approvalStanding, latestApproval } from '@/domain/approvals/standing';
import { dayOf } from '@/domain/calendar';
import { useIsms } from '@/hooks/useIsms';

import { Approvals, ApproveButton } from './Approvals';
import { ApprovalTag } from './ApprovalTag';
import { ApproveSheet } from './ApproveSheet';

/** Says above a list where its approval stands, and opens the versions. */
export function ApprovalLine({ subject }: { subject: Subject }) {
  const { t, date } = useWording();
  const { records } = useIsms();
  const latest = latestApproval(subject, records);
  const [sheet, setSheet] = useState<'versions' | 'signing'>();
  return (
    <>
      <Tap
        aria-label={`${t('approvals.many')}: ${t(`approvals.standings.${approvalStanding(subject, records)}`)}`}
        onPress={() => setSheet('versions')}
        className="min-h-11 max-w-full shrink flex-row flex-wrap content-center items-center gap-x-2 self-start rounded-lg"
      >
        <ApprovalTag subject={subject} />
        <Text variant="tag" color="accent">
          {latest?.approvedAt
            ? t('approvals.versionOf', {
                version: latest.version ?? '',
                date: date(dayOf(latest.approvedAt)),
              })
            : t('approvals.approve')}{' '}
          <Icon name="chevron-forward" size={11} color="accent" />
        </Text>
      </Tap>
      {sheet === 'versions' && (
        <Sheet
          title={t('approvals.many')}
          subtitle={t(`approvals.subjects.${subject.kind}`)}
          light
          onClose={() => setSheet(undefined)}
          footer={<ApproveButton subject={subject} variant="primary" onPress={() => setSheet('signing')} />}
        >
          <Approvals subject={subject} />
        </Sheet>
      )}
      {sheet === 'signing' && <ApproveSheet subject={subject} onClose={() => setSheet(undefined)} />}
    </>
  );
}
