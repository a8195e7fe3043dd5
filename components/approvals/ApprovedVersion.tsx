import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FileList } from '@/components/workbench/files/FileList';
import { Signer } from '@/components/workbench/Signer';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import type { Approval } from '@/domain/approvals/approval';
import { asApproved } from '@/domain/reports/approved';
import { reportApproving } from '@/domain/reports/catalogue';
import { formatsOf } from '@/domain/reports/report';
import { useExportReport } from '@/hooks/useExportReport';
import { approvedRecords } from '@/store/approvals';

/** Who signed, and the way to what they signed: its report, or a document's files of that time. */
export function ApprovedVersion({ approval }: { approval: Approval }) {
  const { t, instant } = useWording();
  const { blobs } = useWorkspace();
  const exportReport = useExportReport();
  const report = reportApproving(approval.subjectKind);
  const title = `${t('fields.version')} ${approval.version}`;
  const frozenSource = async () => asApproved(approval, await approvedRecords(approval, blobs));

  return (
    <View role="group" aria-label={title} className="gap-3 py-3">
      <View className="flex-row flex-wrap items-center justify-end gap-x-1">
        <View className="shrink grow basis-56 flex-row">
          <Signer
            signature={approval}
            when={`${title} · ${instant(approval.approvedAt ?? approval.updatedAt)}`}
          />
        </View>
        <View className="flex-row gap-1">
          {report &&
            formatsOf(report).map((format) => (
              <Button
                key={format}
                variant="link"
                icon="download-outline"
                label={t(`reports.formats.${format}`)}
                name={t('reports.inFormat', { title, format: t(`reports.formats.${format}`) })}
                onPress={() => exportReport(report, format, frozenSource())}
              />
            ))}
        </View>
      </View>
      {approval.note ? <Text selectable>{approval.note}</Text> : null}
      {!report && approval.keptFiles.length > 0 && <FileList files={approval.keptFiles} />}
    </View>
  );
}
