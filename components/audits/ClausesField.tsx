import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Chip } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { SelectBox } from '@/components/ui/Select';
import { Sheet } from '@/components/ui/Sheet';
import { useField } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { type Clause, clauseNumbers, clausesByChapter, clausesInShort } from '@/domain/audits/clauses';
import { idsIn } from '@/domain/records/values';
import { useOffer } from '@/hooks/useOffer';

interface PickerProps {
  title: string;
  chosen: readonly string[];
  onChange: (clauses: Clause[]) => void;
  onClose: () => void;
}

function ClausePicker({ title, chosen, onChange, onClose }: PickerProps) {
  const { t, option } = useWording();
  const hasAll = (some: readonly Clause[]) => some.every((clause) => chosen.includes(clause));
  const toggle = (some: readonly Clause[]) =>
    onChange(
      clauseNumbers.filter((clause) => (some.includes(clause) ? !hasAll(some) : chosen.includes(clause))),
    );

  return (
    <Sheet
      title={title}
      subtitle={`ISO/IEC 27001 · ${t('picker.selected', { count: chosen.length })}`}
      size="large"
      light
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(hasAll(clauseNumbers) ? 'picker.clear' : 'audits.allClauses')}
            onPress={() => toggle(clauseNumbers)}
          />
          <Button variant="primary" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <View>
        {[...clausesByChapter].map(([chapter, clauses]) => (
          <View key={chapter} className="flex-row flex-wrap items-start gap-x-2 border-t border-line py-1.5">
            <View className="min-w-36">
              <Checkbox
                label={chapter === 'A' ? t('audits.annex') : t('audits.chapter', { chapter })}
                value={hasAll(clauses)}
                onChange={() => toggle(clauses)}
              />
            </View>
            <View className="shrink grow basis-64 flex-row flex-wrap gap-x-1.5">
              {clauses.map((clause) => (
                <Chip
                  key={clause}
                  role="checkbox"
                  label={option('clauses', clause)}
                  selected={hasAll([clause])}
                  trailingIcon={hasAll([clause]) ? 'checkmark' : 'add'}
                  onPress={() => toggle([clause])}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

/** The clauses of the form's audit or finding, in one line. */
export function ClausesField() {
  const wording = useWording();
  const { label, value, onChange, error, readOnly } = useField('clauses');
  const [picking, setPicking] = useState(false);
  if (!useOffer('clausePicker')) return null;
  const chosen = idsIn(value);
  const numbers = clausesInShort(chosen, wording);
  return (
    <>
      <Labelled label={label} error={error}>
        {(description) => (
          <SelectBox
            {...description}
            label={label}
            chosen={chosen.length === 1 ? wording.option('clauses', numbers) : numbers || undefined}
            error={error}
            readOnly={readOnly}
            onPress={() => setPicking(true)}
          />
        )}
      </Labelled>
      {picking && (
        <ClausePicker title={label} chosen={chosen} onChange={onChange} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
