import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { FieldError, type InputProps } from '@/components/ui/Labelled';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import type { AnyValues } from '@/domain/records/types';

interface Props extends InputProps<readonly AnyValues[]> {
  blankRow: AnyValues;
  renderRow: (row: AnyValues, onChange: (row: AnyValues) => void) => ReactNode;
}

export function RowsInput({
  label,
  placeholder,
  value: rows,
  onChange,
  error,
  readOnly,
  blankRow,
  renderRow,
}: Props) {
  const { t } = useWording();
  const rowName = (index: number) => t('detail.row', { number: index + 1 });
  return (
    <Card
      title={label}
      aside={
        !readOnly && (
          <Button
            variant="link"
            icon="add"
            label={t('detail.addRow')}
            onPress={() => onChange([...rows, blankRow])}
          />
        )
      }
    >
      {rows.length === 0 && placeholder ? <Text variant="caption">{placeholder}</Text> : null}
      {rows.map((row, index) => (
        <View
          key={index}
          role="group"
          aria-label={rowName(index)}
          className="flex-row items-start gap-1 border-t border-line pb-1 pt-3"
        >
          <View className="flex-1">
            <Columns minWidth={180}>
              {renderRow(row, (changed) =>
                onChange(rows.map((other, at) => (at === index ? changed : other))),
              )}
            </Columns>
          </View>
          {!readOnly && (
            <View className="-mr-2 mt-7">
              <IconButton
                icon="trash-outline"
                label={t('common.remove', { name: rowName(index) })}
                onPress={() => onChange(rows.filter((_, at) => at !== index))}
              />
            </View>
          )}
        </View>
      ))}
      <FieldError error={error} />
    </Card>
  );
}
