import { Notice } from '@/components/ui/Notice';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { unique } from '@/domain/collections';

export function MissingFiles({ names }: { names: readonly string[] }) {
  const { t } = useWording();
  if (names.length === 0) return null;
  return (
    <>
      <Notice tone="warning" text={t('backup.missing', { count: names.length })} />
      <ShortList
        items={unique(names)}
        keyOf={String}
        renderItem={(name) => <Text className="px-1 py-2">{name}</Text>}
      />
    </>
  );
}
