import { Button } from '@/components/ui/Button';
import { useEditor } from '@/components/workbench/form/editor';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { controlList } from '@/domain/controls/list';
import { selection } from '@/domain/lists/list';
import { select } from '@/domain/lists/select';
import { useIsms } from '@/hooks/useIsms';
import { useParams } from '@/hooks/useParams';

/** For working through the table as it is filtered, with one press for each control. */
export function NextControlButton({ record }: Partial<RecordProps<'controls'>>) {
  const { t } = useWording();
  const editor = useEditor();
  const [params, setParams] = useParams();
  const shown = select(selection(controlList, params), useIsms());
  if (!record) return null;
  const next = shown[shown.indexOf(record) + 1];

  return (
    <Button
      variant="link"
      icon="arrow-down"
      label={t('controls.next')}
      name={t('controls.saveAndNext')}
      disabled={!next}
      onPress={() => editor.save().then((saved) => saved && setParams({ id: next?.id }))}
    />
  );
}
