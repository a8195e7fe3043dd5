import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { FileList } from '@/components/workbench/files/FileList';
import { useTextScale, useWording } from '@/context/appearance';
import { shownFieldsOf } from '@/domain/frameworks/chosen';
import { pastValueInWords } from '@/domain/history/differences';
import type { NamedField } from '@/domain/records/descriptions';
import type { StoredFile } from '@/domain/records/files';
import { type Kind, valueAt } from '@/domain/records/types';
import { useIsms } from '@/hooks/useIsms';

/** Shorter values stand two to a line. */
const shortValue = 40;

/** The filled fields of a record, to be read. */
export function RecordValues({ kind, values }: { kind: Kind; values: object }) {
  const wording = useWording();
  const { records } = useIsms();
  const textScale = useTextScale();
  const asBullets = (field: NamedField, rows: object[]) =>
    rows.map((row) => `• ${pastValueInWords(field, [row], wording, records)}`).join('\n');
  return (
    <View className="flex-row flex-wrap gap-4">
      {shownFieldsOf(kind, records).map((field) => {
        const value = valueAt(values, field.name);
        const words = field.internal ? '' : pastValueInWords(field, value, wording, records);
        if (!words) return null;
        const label = wording.field(kind, field.name);
        const isShort = words.length <= shortValue && field.type !== 'files';
        return (
          <View
            key={field.name}
            role="group"
            aria-label={label}
            className={isShort ? 'shrink grow basis-[45%] gap-0.5' : 'w-full gap-0.5'}
            style={isShort && { minWidth: 160 * textScale }}
          >
            <Text variant="caption">{label}</Text>
            {field.type === 'files' ? (
              <View className="pt-2">
                <FileList files={value as StoredFile[]} />
              </View>
            ) : (
              <Text selectable>{field.type === 'rows' ? asBullets(field, value as object[]) : words}</Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
