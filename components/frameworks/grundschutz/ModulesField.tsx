import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Labelled } from '@/components/ui/Labelled';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { useEditor } from '@/components/workbench/form/editor';
import { formFor, useField } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { present, toggled } from '@/domain/collections';
import { isGone, modulesNamed, namesOf } from '@/domain/frameworks/grundschutz/modules';
import { useIsms } from '@/hooks/useIsms';

import { OpenCheckButton } from './CheckActions';
import { moduleKey, ModulePicker, useModuleCaption } from './ModulePicker';

const { useValues } = formFor('assets');

export function ModulesField() {
  const { t } = useWording();
  const { id, isNew } = useEditor();
  const { label, onChange, error, readOnly } = useField('modules');
  const names = useValues('modules').modules;
  const modules = modulesNamed(names, useIsms().records);
  const captionOf = useModuleCaption();
  const [picking, setPicking] = useState(false);

  return (
    <Labelled label={label} error={error}>
      <ShortList
        items={modules}
        first={5}
        keyOf={moduleKey}
        renderItem={(module) => (
          <View className="min-h-14 flex-row items-center py-1 pl-1">
            <View className="flex-1">
              <Text>{module.section}</Text>
              <Text variant="caption" color={isGone(module) ? 'danger' : 'faint'}>
                {present(captionOf(module)).join(' · ')}
              </Text>
            </View>
            {!readOnly && (
              <IconButton
                icon="close"
                label={t('frameworks.grundschutz.modules.remove', { name: module.section })}
                onPress={() => onChange(namesOf(toggled(modules, module)))}
              />
            )}
          </View>
        )}
      />
      <ButtonRow>
        <Button
          icon="add"
          label={t('frameworks.grundschutz.modules.assign')}
          disabled={readOnly}
          onPress={() => setPicking(true)}
        />
        {!isNew && modules.length > 0 && <OpenCheckButton assetId={id} />}
      </ButtonRow>
      {picking && (
        <ModulePicker
          names={names}
          onDone={(picked) => {
            setPicking(false);
            onChange(picked);
          }}
        />
      )}
    </Labelled>
  );
}
