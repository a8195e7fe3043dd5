import { useWording } from '@/context/appearance';
import type { Deed } from '@/domain/api/accounts';
import { nameOf } from '@/domain/organisation/user';
import { useIsms } from '@/hooks/useIsms';

/** When something was done to an account and by whom, in words. */
export function useDeed() {
  const { t, instant } = useWording();
  const { records } = useIsms();
  return ({ at, by }: Deed) => ({ at: instant(at), name: by ? nameOf(by, records) : t('accounts.operator') });
}
