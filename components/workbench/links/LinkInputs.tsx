import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { FieldError, type InputProps, Labelled } from '@/components/ui/Labelled';
import { SelectBox } from '@/components/ui/Select';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { present, toggled } from '@/domain/collections';
import { useIsms } from '@/hooks/useIsms';

import { PersonAvatar } from '../PersonAvatar';
import { RecordLine } from '../RecordLine';
import { LinkPicker, type PickerOptions, type Targets } from './LinkPicker';

type Props<Value> = InputProps<Value> & PickerOptions & { targets: Targets };

export function LinkInput({
  label,
  value,
  onChange,
  error,
  readOnly,
  targets,
  offers,
  createWith,
}: Props<string | null>) {
  const { title } = useWording();
  const { records } = useIsms();
  const [picking, setPicking] = useState(false);
  const linked = records.find(value);
  return (
    <>
      <Labelled label={label} error={error}>
        {(description) => (
          <SelectBox
            {...description}
            label={label}
            chosen={linked && title(linked.kind, linked.record, records)}
            leading={<PersonAvatar id={value} besideName />}
            error={error}
            readOnly={readOnly}
            onPress={() => setPicking(true)}
          />
        )}
      </Labelled>
      {picking && (
        <LinkPicker
          {...{ targets, offers, createWith }}
          title={label}
          chosen={present([linked?.record.id])}
          onPick={onChange}
          onClear={() => onChange(null)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function LinksInput({
  label,
  placeholder,
  value,
  onChange,
  error,
  readOnly,
  targets,
  offers,
  createWith,
}: Props<readonly string[]>) {
  const { t, title } = useWording();
  const { records } = useIsms();
  const [picking, setPicking] = useState(false);
  const linked = present(value.map((id) => records.find(id)));
  const mixesKinds = targets === 'any' || targets.length > 1;
  const toggle = (id: string) => onChange(toggled(value, id));

  return (
    <Card
      title={label}
      aside={
        !readOnly && (
          <Button
            variant="link"
            icon="add"
            label={t('picker.link')}
            name={t('picker.linkNamed', { name: label })}
            onPress={() => setPicking(true)}
          />
        )
      }
    >
      {linked.length === 0 && <Text variant="caption">{placeholder || t('picker.nothingLinked')}</Text>}
      {linked.length > 0 && (
        <View className="-my-2">
          <ShortList
            items={linked}
            keyOf={({ record }) => record.id}
            renderItem={(entry) => (
              <RecordLine
                entry={entry}
                note={mixesKinds ? t(`${entry.kind}.one`) : undefined}
                trailing={
                  !readOnly && (
                    <IconButton
                      icon="close"
                      label={t('picker.unlink', { name: title(entry.kind, entry.record, records) })}
                      onPress={() => toggle(entry.record.id)}
                    />
                  )
                }
              />
            )}
          />
        </View>
      )}
      <FieldError error={error} />
      {picking && (
        <LinkPicker
          {...{ targets, offers, createWith }}
          multiple
          title={label}
          chosen={linked.map(({ record }) => record.id)}
          onPick={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
