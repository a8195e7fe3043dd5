import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/context/appearance';
import { mapValues, present } from '@/domain/collections';
import type { ImportRequest, Preview } from '@/domain/import/preview';

interface Props {
  request: ImportRequest;
  preview: Preview;
  onAssign: () => void;
}

/** Says what of the file is left out, and what may be misread. */
export function LayoutNotices({ request: { source, layout }, preview, onAssign }: Props) {
  const { t } = useWording();
  const ignored = preview.ignored.join(', ');
  const guessed = preview.guessed.join(', ');
  const others = source.tables
    .flatMap((table) => (table !== layout.table && table.rows.length > 0 ? table.name : []))
    .join(', ');
  const frameworks = mapValues(preview.frameworks, (ids) =>
    ids.map((id) => t(`scope.frameworks.${id}`)).join(', '),
  );
  const text = present([
    guessed && t('importing.guessed', { columns: guessed }),
    ignored && t('importing.ignored', { names: ignored }),
    ignored && frameworks.ignored && t('importing.chooseFrameworks', { frameworks: frameworks.ignored }),
    others && t('importing.otherSheets', { name: layout.table.name, others }),
  ]).join('\n');

  return (
    <>
      {text !== '' && (
        <Notice
          tone="neutral"
          text={text}
          action={<Button variant="link" label={t('importing.assign')} onPress={onAssign} />}
        />
      )}
      {frameworks.imported !== '' && (
        <Notice tone="neutral" text={t('importing.hiddenFrameworks', { frameworks: frameworks.imported })} />
      )}
    </>
  );
}
