import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/context/appearance';
import { useOpen } from '@/hooks/useOpen';

import { useStanding } from './useStanding';

const renewalWarningDays = 30;

export function LicenceNotice() {
  const { t } = useWording();
  const open = useOpen();
  const standing = useStanding();
  if (!standing) return null;
  if (standing.daysLeft > renewalWarningDays)
    return <Notice tone="neutral" icon="ribbon-outline" text={standing.text} />;

  return (
    <Notice
      tone={standing.name === 'trial' ? 'accent' : 'warning'}
      icon={standing.readOnly ? 'lock-closed-outline' : 'hourglass-outline'}
      text={standing.text}
      action={
        standing.name !== 'unconfirmed' && (
          <Button
            variant="link"
            label={t('licence.enter')}
            onPress={() => open.screen('settings', { focus: 'licence' })}
          />
        )
      }
    />
  );
}
