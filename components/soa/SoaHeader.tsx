import { ApprovalLine } from '@/components/approvals/ApprovalLine';
import { ExportPdfButton } from '@/components/reports/ExportPdfButton';
import { useWidth } from '@/context/appearance';
import { soaSubject } from '@/domain/approvals/approval';
import type { Selection } from '@/domain/lists/list';
import { soaReport } from '@/domain/reports/definitions/soa';

import { SoaProgress } from './SoaProgress';

interface Props {
  selection: Selection<'controls'>;
}

/** Only a desk has room for the export beside the long title. Elsewhere it stands in the summary. */
export function SoaActions({ selection }: Props) {
  return useWidth() === 'desk' && <ExportPdfButton report={soaReport} filters={selection.filters} />;
}

export function SoaSummary({ selection }: Props) {
  const isDesk = useWidth() === 'desk';
  return (
    <SoaProgress selection={selection}>
      <ApprovalLine subject={soaSubject} />
      {!isDesk && <ExportPdfButton report={soaReport} filters={selection.filters} />}
    </SoaProgress>
  );
}
