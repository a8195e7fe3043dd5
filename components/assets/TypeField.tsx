import { IconButton } from '@/components/ui/IconButton';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { TextField } from '@/components/ui/TextField';
import { formFor, useField } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { kindOfType, usualTypes } from '@/domain/assets/usualTypes';

import { typeIcons } from './AssetSummary';

const { useValues } = formFor('assetTemplates');

/** Free text, with the usual types one tap away. For assets and templates alike. */
export function TypeField() {
  const { t } = useWording();
  const { kind, type } = useValues('kind', 'type');
  const { inputRef, ...input } = useField('type');
  const label = t('assets.usualTypes');

  const suggestions = (
    <Menu label={label} trigger={(open) => <IconButton icon="chevron-down" label={label} onPress={open} />}>
      {usualTypes
        .filter((usual) => kindOfType(usual) === kind)
        .map((usual) => (
          <MenuItem
            key={usual}
            icon={typeIcons[usual]}
            label={t(`assets.types.${usual}`)}
            onPress={() => input.onChange(t(`assets.types.${usual}`))}
          />
        ))}
    </Menu>
  );
  return <TextField {...input} ref={inputRef} value={type} trailing={!input.readOnly && suggestions} />;
}
