import { useState } from 'react';
import { View } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { DateField } from '@/components/ui/DateField';
import { Segments } from '@/components/ui/Segments';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useWidth, useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { type Day, isDay } from '@/domain/calendar';
import { subjectsOf } from '@/domain/reports/approved';
import { reportCatalogue } from '@/domain/reports/catalogue';
import { changesReport } from '@/domain/reports/definitions/changes';
import type { ReportDefinition } from '@/domain/reports/report';
import { currentSince } from '@/domain/risks/criteria';
import { type Wording, wordingFor } from '@/domain/wording/wording';
import { useIsms } from '@/hooks/useIsms';
import { type Language, languages } from '@/locales';
import { readChanges } from '@/store/reportFiles';

import { AuditPackCard } from './AuditPackCard';
import { ReportCard } from './ReportCard';

function CatalogueCard({ report, wording }: { report: ReportDefinition; wording: Wording }) {
  const { t, label } = useWording();
  const { records, today } = useIsms();
  const [pickedId, pick] = useState<string>();
  const subjects = subjectsOf(report, records);
  if (!subjects) return <ReportCard report={report} source={() => ({ wording })} />;

  const subject =
    subjects.find(({ record }) => record.id === pickedId) ??
    subjects.find(({ record }) => (record.date ?? '') <= today) ??
    subjects.at(-1);
  const subjectId = subject?.record.id;
  return (
    <ReportCard
      report={report}
      subjectId={subjectId}
      disabled={!subject}
      source={() => ({ wording, subjectId })}
    >
      {subject ? (
        <Select
          label={t(`${subject.kind}.one`)}
          options={subjects.map(({ kind, record }) => ({
            value: record.id,
            label: label(kind, record, records),
          }))}
          value={subject.record.id}
          onChange={pick}
        />
      ) : (
        <Text color="muted">{t(report.approves === 'audits' ? 'audits.empty' : 'reviews.empty')}</Text>
      )}
    </ReportCard>
  );
}

function ChangesCard({ wording }: { wording: Wording }) {
  const { t } = useWording();
  const workspace = useWorkspace();
  const [typed, setTyped] = useState<Day | null>(currentSince(useIsms()));
  const since = typed ?? '';
  return (
    <ReportCard
      report={changesReport}
      disabled={!isDay(since)}
      source={async () => ({ wording, changes: await readChanges(since, workspace) })}
    >
      <DateField
        label={t('reports.changes.since')}
        value={typed}
        onChange={setTyped}
        error={isDay(since) ? undefined : t('problems.notADate')}
      />
    </ReportCard>
  );
}

/** The audit pack and every report, in the language of whoever will read them. */
export function ReportsPanel() {
  const { t, language: ownLanguage } = useWording();
  const { records } = useIsms();
  const [language = ownLanguage, setLanguage] = useState<Language>();
  const wording = wordingFor(language);
  const isPhone = useWidth() === 'phone';
  const cards = (perRecord: boolean) =>
    reportCatalogue(records)
      .filter((report) => Boolean(subjectsOf(report, records)) === perRecord)
      .map((report) => <CatalogueCard key={report.title} report={report} wording={wording} />);

  return (
    <>
      <View className={isPhone ? 'max-w-full' : 'max-w-[320px]'}>
        <Segments
          label={t('reports.language')}
          options={languages.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
          value={language}
          onChange={setLanguage}
        />
      </View>
      <AuditPackCard wording={wording} />
      <Columns minWidth={290}>{cards(false)}</Columns>
      <Columns minWidth={290}>
        {cards(true)}
        <ChangesCard wording={wording} />
      </Columns>
    </>
  );
}
