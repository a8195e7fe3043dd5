import { Button, type ButtonProps } from '@/components/ui/Button';
import { useShowDialog } from '@/components/ui/DialogHost';
import { useEditor } from '@/components/workbench/form/editor';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { saveAsTemplate, templateValues } from '@/domain/assets/assetTemplate';
import { mayAdd } from '@/domain/permissions/grants';
import { useActor } from '@/hooks/useActor';
import { useOpenCopy } from '@/hooks/useOpenCopy';
import { useWrite } from '@/hooks/useWrite';

import { TemplateSheet } from './TemplateSheet';

function FromTemplateButton(props: Pick<ButtonProps, 'variant' | 'className' | 'onPress'>) {
  const { t } = useWording();
  const allowed = mayAdd(useActor(), 'assets');
  return <Button {...props} icon="copy-outline" label={t('assetTemplates.apply')} disabled={!allowed} />;
}

export function ChooseTemplate(look: Pick<ButtonProps, 'variant' | 'className'>) {
  const showDialog = useShowDialog();
  return (
    <FromTemplateButton {...look} onPress={() => showDialog((close) => <TemplateSheet onClose={close} />)} />
  );
}

/** In a template's form. */
export function ApplyTemplate() {
  const { isms } = useWorkspace();
  const editor = useEditor();
  const openCopy = useOpenCopy();

  async function apply() {
    const template = (await editor.save()) && isms.getState().records.get('assetTemplates', editor.id);
    if (template) openCopy('assets', templateValues(template));
  }
  return editor.isNew ? null : <FromTemplateButton onPress={apply} />;
}

/** In an asset's form. It saves the asset first, so that the template holds what the form shows. */
export function SaveAsTemplate() {
  const { t } = useWording();
  const editor = useEditor();
  const write = useWrite();
  const allowed = mayAdd(useActor(), 'assetTemplates');
  if (editor.isNew) return null;

  async function save() {
    if (await editor.save())
      await write((context) => saveAsTemplate(editor.id, context), t('assetTemplates.saved'));
  }
  return <Button icon="copy-outline" label={t('assetTemplates.save')} disabled={!allowed} onPress={save} />;
}
