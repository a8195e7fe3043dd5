import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { InstantField } from '@/components/ui/InstantField';
import { OnShortcut } from '@/components/ui/OnShortcut';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useWording } from '@/context/appearance';
import { minuteOf } from '@/domain/calendar';
import { type Deadline, withoutReport } from '@/domain/incidents/deadlines';
import { sendingProblem, type SentReport } from '@/domain/incidents/incident';
import { edit } from '@/domain/writing/edit';
import { useBusy } from '@/hooks/useBusy';
import { useIsms } from '@/hooks/useIsms';
import { useNow } from '@/hooks/useNow';
import { useWrite } from '@/hooks/useWrite';

interface Props {
  incidentId: string;
  deadline: Deadline;
  onClose: () => void;
}

/** Logs when a report was sent and under which reference, or corrects that entry. */
export function ReportSheet({ incidentId, deadline, onClose }: Props) {
  const { regime, stage, sent } = deadline;
  const { t, field, hint, problem } = useWording();
  const incident = useIsms().records.get('incidents', incidentId);
  const now = useNow();
  const write = useWrite();
  const [sentAt, setSentAt] = useState(sent ? sent.sentAt : minuteOf(now));
  const [reference, setReference] = useState(sent?.reference ?? '');
  const [tried, setTried] = useState(false);
  const code = sendingProblem(sentAt, incident?.awareAt ?? null, now);

  const [store] = useBusy(async (done: string, ...logged: SentReport[]) => {
    const reports = [...withoutReport(incident?.reports ?? [], deadline), ...logged];
    if (await write([edit('incidents', incidentId, { reports })], done)) onClose();
  });

  function save() {
    setTried(true);
    if (!code) store(t('incidents.logged'), { regime, stage, sentAt, reference: reference.trim() });
  }

  return (
    <Sheet
      title={t(`incidents.stages.${stage}`)}
      subtitle={`${t(`incidents.regimes.${regime}`)} · ${t(`incidents.recipients.${regime}`)}`}
      size="small"
      onClose={onClose}
      footer={
        <>
          {sent ? (
            <Button
              variant="danger"
              label={t('common.delete')}
              onPress={() => store(t('incidents.unlogged'))}
            />
          ) : (
            <Button label={t('common.cancel')} onPress={onClose} />
          )}
          <Button variant="primary" label={t('common.save')} shortcut="save" onPress={save} />
        </>
      }
    >
      <InstantField
        label={field('incidents', 'reports.sentAt')}
        value={sentAt}
        onChange={setSentAt}
        error={tried && code ? problem({ code }) : undefined}
      />
      <TextField
        label={field('incidents', 'reports.reference')}
        placeholder={hint('incidents', 'reports.reference')}
        autoFocus
        value={reference}
        onChange={setReference}
        onSubmitEditing={save}
      />
      <Text variant="caption">{t('incidents.recordsOnly')}</Text>
      <OnShortcut shortcut="save" run={save} />
    </Sheet>
  );
}
