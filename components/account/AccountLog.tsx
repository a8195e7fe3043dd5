import { View } from 'react-native';

import { Loading } from '@/components/history/Loading';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import type { AccountEvent, AccountLogEntry, AccountLogReply } from '@/domain/api/accounts';
import { present } from '@/domain/collections';
import { useFetched } from '@/hooks/useFetched';
import type { Backend } from '@/lib/backend/Backend';

import { useDeed } from './useDeed';

const doneByOthers: readonly AccountEvent[] = [
  'created',
  'reset',
  'roleChanged',
  'deactivated',
  'reactivated',
];

function LogLine({ entry }: { entry: AccountLogEntry }) {
  const { t } = useWording();
  const { at, name } = useDeed()(entry);
  const { event, username, role, address } = entry;
  return (
    <View role="listitem" className="border-b border-line py-2.5">
      <Text color={event === 'signInFailed' ? 'danger' : 'ink'}>
        {[username, t(`accounts.events.${event}`, { role: t(`users.roles.${role}`) })].join(': ')}
      </Text>
      <Text variant="caption">
        {present([at, doneByOthers.includes(event) && t('accounts.by', { name }), address]).join(' · ')}
      </Text>
    </View>
  );
}

export function AccountLog({ backend, onClose }: { backend: Backend; onClose: () => void }) {
  const { t } = useWording();
  const { value, error, reload } = useFetched<AccountLogReply>(async (shown) => {
    const { entries, next } = await backend.call('GET /accounts/log', { before: shown?.next ?? undefined });
    return { entries: [...(shown?.entries ?? []), ...entries], next };
  });
  return (
    <Sheet title={t('accounts.log')} light onClose={onClose}>
      <View role="list">
        {value?.entries.map((entry, index) => (
          <LogLine key={index} entry={entry} />
        ))}
      </View>
      {(!value || error !== undefined) && <Loading error={error} reload={reload} />}
      {value?.next && <Button variant="link" label={t('accounts.older')} onPress={reload} />}
    </Sheet>
  );
}
