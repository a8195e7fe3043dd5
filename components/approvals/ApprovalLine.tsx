import { useCallback, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import type { Subject } from '@/domain/approvals/approval';
import { latestApproval, standingInSteps } from '@/domain/approvals/standing';
import { dayOf } from '@/domain/calendar';
import type { Records } from '@/domain/records/Records';
import { useInSlices } from '@/hooks/useInSlices';
import { useIsms } from '@/hooks/useIsms';

import { Approvals, ApproveButton } from './Approvals';
import { StandingTag } from './ApprovalTag';
import { ApproveSheet } from './ApproveSheet';

/** Says above a list where its approval stands, and opens the versions. */
export function ApprovalLine({ subject }: { subject: Subject }) {
  const { t, date } = useWording();
  const { records } = useIsms();
  const latest = latestApproval(subject, records);
  // The first comparison of a large SoA with its release takes a moment.
  const compare = useCallback((now: Records) => standingInSteps(subject, now), [subject]);
  const standing = useInSlices(compare, records) ?? 'checking';
  const [sheet, setSheet] = useState<'versions' | 'signing'>();
  return (
    <>
      <Tap
        aria-label={`${t('approvals.many')}: ${t(`approvals.standings.${standing}`)}`}
        onPress={() => setSheet('versions')}
        className="min-h-11 max-w-full shrink flex-row flex-wrap content-center items-center gap-x-2 self-start rounded-lg"
      >
        <StandingTag standing={standing} />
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
