import { View } from 'react-native';
import { Calendar, de, enGB, registerTranslation } from 'react-native-paper-dates';

import { useWording } from '@/context/appearance';
import { dateOf, type Day, dayOf } from '@/domain/calendar';

import { Sheet } from './Sheet';

registerTranslation('en', enGB);
registerTranslation('de', de);

interface Props {
  title: string;
  day: Day | undefined;
  onPick: (day: Day) => void;
  onClose: () => void;
}

export default function CalendarSheet({ title, day, onPick, onClose }: Props) {
  const { language } = useWording();
  return (
    <Sheet title={title} size="small" light onClose={onClose}>
      <View className="-mx-4 h-[400px]">
        <Calendar
          mode="single"
          locale={language}
          startWeekOnMonday
          date={day ? dateOf(day) : undefined}
          onChange={({ date }) => {
            if (date) onPick(dayOf(date));
            onClose();
          }}
        />
      </View>
    </Sheet>
  );
}
