import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useWording } from '@/context/appearance';
import { errorInWords } from '@/domain/wording/errors';

/** Stands in for what `useFetched` has not brought yet, or could not bring. */
export function Loading({ error, reload }: { error?: unknown; reload: () => unknown }) {
  const wording = useWording();
  if (!error) return <Skeleton />;
  return (
    <Notice
      tone="warning"
      text={errorInWords(error, wording)}
      action={<Button variant="link" label={wording.t('common.retry')} onPress={reload} />}
    />
  );
}
