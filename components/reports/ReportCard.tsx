import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { approvalCovering } from '@/domain/reports/approved';
import { formatsOf, type ReportDefinition } from '@/domain/reports/report';
import { type OwnSource, useExportReport } from '@/hooks/useExportReport';
import { useIsms } from '@/hooks/useIsms';

const icons = { pdf: 'document-text-outline', xlsx: 'grid-outline' } as const;

interface Props {
  report: ReportDefinition;
  subjectId?: string;
  source: () => OwnSource;
  disabled?: boolean;
  /** A field for what the report needs to know first. */
  children?: ReactNode;
}

function Edition({ report, subjectId }: Pick<Props, 'report' | 'subjectId'>) {
  const { t } = useWording();
  const approval = approvalCovering(report, useIsms().records, subjectId);
  if (!approval) return <Tag label={t('reports.draft')} />;
  return <Tag tone="success" label={`${t('fields.version')} ${approval.version}`} />;
}

export function ReportCard({ report, subjectId, source, disabled, children }: Props) {
  const { t } = useWording();
  const exportReport = useExportReport();
  const title = t(report.title);
  return (
    <Card title={title} className="grow">
      <Text variant="caption" className="-mt-2 grow">
        {t(report.purpose)}
      </Text>
      {children}
      <View className="flex-row flex-wrap items-center gap-2.5">
        {formatsOf(report).map((format) => (
          <Button
            key={format}
            icon={icons[format]}
            label={t(`reports.formats.${format}`)}
            name={t('reports.inFormat', { title, format: t(`reports.formats.${format}`) })}
            disabled={disabled}
            onPress={() => exportReport(report, format, source())}
          />
        ))}
        {report.approves && !disabled && <Edition report={report} subjectId={subjectId} />}
      </View>
    </Card>
  );
}
