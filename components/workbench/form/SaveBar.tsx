import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { useGutter } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { useActor } from '@/hooks/useActor';
import { useBusy } from '@/hooks/useBusy';
import { useShortcut } from '@/hooks/useShortcut';

import { useEditor } from './editor';

/** The foot of a form. Its children are the module's own buttons. */
export function SaveBar({ children }: { children?: ReactNode }) {
  const { t } = useWording();
  const editor = useEditor();
  const whyReadOnly = t(useActor().readOnly ? 'detail.needsLicence' : 'detail.viewOnly');
  const isDirty = useStore(useWorkspace().drafts, ({ drafts }) => drafts[editor.draftKey] !== undefined);
  const canSave = !editor.readOnly && (isDirty || editor.isNew);
  const [save] = useBusy(() => canSave && editor.save());
  useShortcut('save', save);

  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center gap-2.5 border-t border-line bg-surface py-3',
        useGutter(),
      )}
    >
      {children}
      <View className="shrink grow flex-row flex-wrap items-center justify-end gap-2.5">
        <View className={clsx('w-0 grow', (isDirty || editor.readOnly) && 'min-w-20')}>
          <Text variant="caption" numberOfLines={2} className="text-right">
            {editor.readOnly ? whyReadOnly : isDirty && t('detail.unsaved')}
          </Text>
        </View>
        {isDirty && <Button label={t('common.discard')} onPress={editor.discard} />}
        <Button
          variant="primary"
          label={t('common.save')}
          shortcut="save"
          disabled={!canSave}
          onPress={save}
        />
      </View>
    </View>
  );
}
