import { Avatar, type AvatarLook } from '@/components/ui/Avatar';
import { nameOf } from '@/domain/organisation/user';
import { useFromRecords } from '@/hooks/useIsms';

export function PersonAvatar({ id, ...look }: AvatarLook & { id: string | null | undefined }) {
  const name = useFromRecords((records) => nameOf(id, records));
  return name ? <Avatar name={name} {...look} /> : null;
}
