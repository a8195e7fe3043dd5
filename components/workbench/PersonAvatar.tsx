import { Avatar, type AvatarLook } from '@/components/ui/Avatar';
import { nameOf } from '@/domain/organisation/user';
import { useIsms } from '@/hooks/useIsms';

export function PersonAvatar({ id, ...look }: AvatarLook & { id: string | null | undefined }) {
  const name = nameOf(id, useIsms().records);
  return name ? <Avatar name={name} {...look} /> : null;
}
