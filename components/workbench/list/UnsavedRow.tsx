import { Tag } from '@/components/ui/Tag';
import { useWording } from '@/context/appearance';
import { useHasDraft } from '@/hooks/useHasDraft';
import { unsavedId } from '@/store/drafts';

import type { RegisterKind } from '../register';
import { RowButton, RowText } from './Row';

/** Leads back to a new record that was begun and not saved. */
export function UnsavedRow({
  kind,
  selected,
  onPress,
}: {
  kind: RegisterKind;
  selected: boolean;
  onPress: () => void;
}) {
  const { t } = useWording();
  if (!useHasDraft(kind, unsavedId) || selected) return null;
  return (
    <RowButton selected={false} onPress={onPress}>
      <RowText title={t(`${kind}.one`)} caption={[t('list.resumeDraft')]}>
        <Tag tone="warning" label={t('list.draft')} />
      </RowText>
    </RowButton>
  );
}
