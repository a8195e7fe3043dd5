import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import { icalendarOf } from '@/domain/myWork/icalendar';
import type { Task } from '@/domain/myWork/task';
import { useIsms } from '@/hooks/useIsms';
import { useToast } from '@/hooks/useToast';

export function CalendarExport({ tasks }: { tasks: readonly Task[] }) {
  const wording = useWording();
  const { t } = wording;
  const { files, clock } = useServices();
  const { records, today } = useIsms();
  const toast = useToast();
  const count = tasks.filter(({ due }) => due !== null).length;

  async function save() {
    const text = icalendarOf(tasks, records, clock.now().toISOString(), wording);
    const name = `${t('routes.myWork')} ${today}.ics`;
    try {
      await files.save({ name, mime: 'text/calendar', parts: [new TextEncoder().encode(text)] });
      toast.show({ tone: 'success', title: t('exporting.done', { records: t('myWork.count', { count }) }) });
    } catch (error) {
      toast.showError(t('exporting.failed'), error);
    }
  }

  return (
    <>
      <Button icon="download-outline" label={t('myWork.export')} disabled={count === 0} onPress={save} />
      <Text variant="caption">{t('myWork.exportHint')}</Text>
    </>
  );
}
