import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { useShowDialog } from '@/components/ui/DialogHost';
import { IconButton } from '@/components/ui/IconButton';
import { Labelled } from '@/components/ui/Labelled';
import { ShortList } from '@/components/ui/ShortList';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { DetailTab } from '@/components/workbench/register';
import { Signer } from '@/components/workbench/Signer';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { daysLater, type Instant, monthsLater } from '@/domain/calendar';
import { endOf, pastMonths } from '@/domain/history/past';
import { type TimelineItem, timelineOf } from '@/domain/history/timeline';
import type { Entry } from '@/domain/records/types';
import { useFetched } from '@/hooks/useFetched';
import { useIsms } from '@/hooks/useIsms';

import { Differences } from './Differences';
import { Loading } from './Loading';
import { PastSheet } from './PastSheet';

const eventTones = {
  created: 'accent',
  changed: 'neutral',
  deleted: 'danger',
  restored: 'info',
  signed: 'success',
} as const;

/** An audit looks back over the year since the last one. Any other day can be picked. */
const monthsOffered = 13;

function Item({ item, onShow }: { item: TimelineItem; onShow: (moment: Instant) => void }) {
  const { t, instant } = useWording();
  const when = instant(item.at);
  return (
    <View role="article" className="gap-3 py-4">
      <View className="-mr-2 flex-row items-start gap-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <View className="shrink grow basis-56 flex-row">
            <Signer signature={item.who} when={when} />
          </View>
          {item.event !== 'changed' && <Tag tone={eventTones[item.event]} label={item.label} />}
        </View>
        <IconButton
          icon="eye-outline"
          label={t('history.showAsOf', { when })}
          onPress={() => onShow(item.at)}
        />
      </View>
      {item.note ? <Text selectable>{item.note}</Text> : null}
      {item.comparison && <Differences comparison={item.comparison} />}
    </View>
  );
}

export function RecordHistory({ entry }: { entry: Entry }) {
  const { record } = entry;
  const wording = useWording();
  const { t, formatDay } = wording;
  const { records, today } = useIsms();
  const workspace = useWorkspace();
  const showDialog = useShowDialog();
  const { value: history, ...loading } = useFetched(() => workspace.history.of(record.id), record);
  if (!history) return <Loading {...loading} />;

  const items = timelineOf(entry, history, records, wording);
  const months = pastMonths(history, today, monthsOffered);
  const show = (moment: Instant) =>
    showDialog((close) => <PastSheet entry={entry} history={history} moment={moment} onClose={close} />);

  return (
    <>
      {months.length > 0 && (
        <Labelled label={t('history.atEndOf')}>
          <ScrollView horizontal contentContainerClassName="gap-1.5">
            {months.map((month) => (
              <View key={month}>
                <Chip
                  label={formatDay(month, 'LLL yyyy')}
                  onPress={() => show(endOf(daysLater(monthsLater(month, 1), -1)))}
                />
              </View>
            ))}
          </ScrollView>
        </Labelled>
      )}
      {items.length === 0 ? (
        <Text variant="caption">{t('history.none')}</Text>
      ) : (
        <Card className="!py-0">
          <ShortList
            items={items}
            first={12}
            keyOf={({ key }) => key}
            renderItem={(item) => <Item item={item} onShow={show} />}
          />
        </Card>
      )}
    </>
  );
}

export const historyTab: DetailTab = { name: 'history', label: 'history.tab', Content: RecordHistory };
