import { useWording } from '@/context/appearance';
import { useToast } from '@/hooks/useToast';

/** Says why a secondary asset takes no fourth primary. */
export function useRefuseLink() {
  const { t } = useWording();
  const toast = useToast();
  return () =>
    toast.show({ tone: 'danger', title: t('assets.linkRefused'), detail: t('problems.tooManyPrimaries') });
}
