import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/context/appearance';
import { errorInWords } from '@/domain/wording/errors';

export function FetchFailure({ error, reload }: { error?: unknown; reload: () => unknown }) {
  const wording = useWording();
  if (!error) return null;
  return (
    <Notice
      tone="warning"
      text={errorInWords(error, wording)}
      action={<Button variant="link" label={wording.t('common.retry')} onPress={reload} />}
    />
  );
}
