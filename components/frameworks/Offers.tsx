import { useImportAction } from '@/components/import/ImportActions';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useWording } from '@/context/appearance';
import type { FrameworkId } from '@/domain/frameworks/fields';
import { frameworks } from '@/domain/frameworks/frameworks';

import { OpenCheckButton } from './grundschutz/CheckActions';

export function CatalogueImportButton() {
  const { t } = useWording();
  return <Button {...useImportAction('controls')} label={t('frameworks.importCatalogue')} />;
}

/** The first steps with a framework. */
export function Offers({ id }: { id: FrameworkId }) {
  const { offers } = frameworks[id];
  const buttons = [
    offers.includes('catalogueImport') && <CatalogueImportButton key="import" />,
    offers.includes('requirementChecks') && <OpenCheckButton key="check" />,
  ];
  return buttons.some(Boolean) && <ButtonRow>{buttons}</ButtonRow>;
}
