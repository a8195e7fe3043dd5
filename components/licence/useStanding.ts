import { useStore } from 'zustand';

import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import { isReadOnly } from '@/domain/licence/standing';

/** How trial and licence stand, and a sentence that says so. */
export function useStanding() {
  const { t, date } = useWording();
  const { status, standing } = useStore(useStores().licence);
  if (!standing) return undefined;

  const { licensee = '', validUntil } = status?.licence ?? {};
  const readOnly = isReadOnly(standing);
  const sentence = t(`licence.standings.${standing.name}`, {
    count: standing.daysLeft,
    licensee,
    until: validUntil ? date(validUntil) : '',
  });
  return { ...standing, readOnly, text: present([sentence, readOnly && t('licence.readOnly')]).join(' ') };
}
