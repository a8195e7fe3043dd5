import { useWording } from '@/context/appearance';
import { nameOf } from '@/domain/organisation/user';
import type { ScopeVersion } from '@/domain/scope/scope';
import { useIsms } from '@/hooks/useIsms';

export function useVersionWords() {
  const { t, instant } = useWording();
  const { records } = useIsms();
  return ({ version, savedAt, updatedAt, updatedBy }: ScopeVersion) => ({
    title: `${t('fields.version')} ${version}`,
    saved: instant(savedAt ?? updatedAt),
    by: nameOf(updatedBy, records),
  });
}
