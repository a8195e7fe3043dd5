import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useShowDialog } from '@/components/ui/DialogHost';
import { FieldError } from '@/components/ui/Labelled';
import { Notice } from '@/components/ui/Notice';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { useEditor } from '@/components/workbench/form/editor';
import { formFor, useField } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { isInstant } from '@/domain/calendar';
import { groupBy, present } from '@/domain/collections';
import { type Deadline, deadlinesOf } from '@/domain/incidents/deadlines';
import { dueInWords } from '@/domain/incidents/inWords';
import { personalDataRegimes, statutesAsOf } from '@/domain/incidents/regimes';
import { useNow } from '@/hooks/useNow';

import { Countdown } from './Countdown';
import { ReportSheet } from './ReportSheet';

const { Field, useValues } = formFor('incidents');

function DeadlineRow({ deadline }: { deadline: Deadline }) {
  const wording = useWording();
  const { t, instant } = wording;
  const editor = useEditor();
  const showDialog = useShowDialog();
  const { stage, sent } = deadline;

  async function log() {
    if (await editor.save())
      showDialog((close) => <ReportSheet incidentId={editor.id} deadline={deadline} onClose={close} />);
  }

  return (
    <View
      role="group"
      aria-label={t(`incidents.stages.${stage}`)}
      className="flex-row flex-wrap items-center gap-x-3 py-2"
    >
      <View className="shrink grow basis-52">
        <Text variant="label">{t(`incidents.stages.${stage}`)}</Text>
        <Text variant="caption">{dueInWords(deadline, wording)}</Text>
        {sent?.sentAt ? (
          <Text variant="caption" color="ink" selectable>
            {present([t('incidents.sentAt', { when: instant(sent.sentAt) }), sent.reference]).join(' · ')}
          </Text>
        ) : null}
      </View>
      <View className="-mr-2 shrink grow basis-72 flex-row flex-wrap items-center justify-between gap-x-2">
        <Countdown deadline={deadline} />
        <Button
          variant="link"
          icon={sent ? 'create-outline' : 'checkmark-done-outline'}
          label={t(sent ? 'incidents.editReport' : 'incidents.logReport')}
          disabled={editor.readOnly}
          onPress={log}
        />
      </View>
    </View>
  );
}

/** The regimes, and the deadlines that follow from what the form shows, saved or not. */
export function Reporting() {
  const { t, date } = useWording();
  const now = useNow();
  const {
    awareAt: typed,
    regimes,
    reports,
    personalData,
  } = useValues('awareAt', 'regimes', 'reports', 'personalData');
  const { error } = useField('reports');
  const awareAt = typed !== null && isInstant(typed) ? typed : null;
  const byRegime = groupBy(deadlinesOf({ awareAt, regimes, reports }), ({ regime }) => regime);

  return (
    <>
      <Field
        name="regimes"
        note={`${t('incidents.statutes', { date: date(statutesAsOf) })} ${t('incidents.recordsOnly')}`}
      />
      {personalData === true && !regimes.some((regime) => personalDataRegimes.includes(regime)) && (
        <Notice text={t('incidents.considerDataProtection')} />
      )}
      {awareAt !== null && Date.parse(awareAt) > Date.parse(now) && (
        <Notice tone="warning" text={t('incidents.awareInFuture')} />
      )}
      {[...byRegime].map(([regime, deadlines]) => (
        <Card
          key={regime}
          title={t(`incidents.regimes.${regime}`)}
          aside={<Text variant="caption">{t(`incidents.recipients.${regime}`)}</Text>}
          className="!gap-2 !pb-1"
        >
          <ShortList
            items={deadlines}
            keyOf={({ stage }) => stage}
            renderItem={(each) => <DeadlineRow deadline={each} />}
          />
        </Card>
      ))}
      <FieldError error={error} />
    </>
  );
}
