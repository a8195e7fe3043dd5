import { Avatar } from '@/components/ui/Avatar';
import { nameOf } from '@/domain/organisation/user';
import { useIsms } from '@/hooks/useIsms';

export function PersonAvatar({ id, large }: { id: string | null | undefined; large?: boolean }) {
  const name = nameOf(id, useIsms().records);
  return name ? <Avatar name={name} large={large} /> : null;
}
