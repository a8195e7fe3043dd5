import { Tag } from '@/components/ui/Tag';
import { useWording } from '@/context/appearance';
import { approvalStanding } from '@/domain/approvals/standing';
import { useIsms } from '@/hooks/useIsms';

const tones = { none: 'neutral', checking: 'neutral', approved: 'success', changed: 'warning' } as const;

export function StandingTag({ standing }: { standing: keyof typeof tones }) {
  return <Tag tone={tones[standing]} label={useWording().t(`approvals.standings.${standing}`)} />;
}

/** `quiet` shows nothing for what was never approved, as most evidence never is. */
export function ApprovalTag({ subject, quiet }: { subject: { id: string }; quiet?: boolean }) {
  const standing = approvalStanding(subject, useIsms().records);
  if (quiet && standing === 'none') return null;
  return <StandingTag standing={standing} />;
}
