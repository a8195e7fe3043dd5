import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useWording } from '@/context/appearance';
import { cataloguesOf } from '@/domain/controls/control';
import type { Preview } from '@/domain/import/preview';
import { refOf } from '@/domain/records/titles';
import { useIsms } from '@/hooks/useIsms';

export function CatalogueField({ value, onChange }: { value: string; onChange: (name: string) => void }) {
  const { t } = useWording();
  const isKnown = cataloguesOf(useIsms().records).includes(value.trim());
  return (
    <TextField
      label={t('controls.fields.catalogue')}
      note={t(isKnown ? 'importing.catalogueNote.known' : 'importing.catalogueNote.new')}
      value={value}
      onChange={onChange}
    />
  );
}

function Lines({ title, lines }: { title: string; lines: readonly string[] }) {
  return (
    <Card title={title}>
      <ShortList
        first={3}
        items={lines}
        keyOf={(line) => line}
        renderItem={(line) => <Text className="py-2 !text-13">{line}</Text>}
      />
    </Card>
  );
}

/** What a new edition of a catalogue renumbers or drops. */
export function EditionReport({ preview: { rows, gone } }: { preview: Preview }) {
  const { t } = useWording();
  const renumbered = rows.changed.flatMap(({ change, label }) =>
    change?.before && refOf(change.before) !== refOf(change.after)
      ? `${refOf(change.before)} → ${label}`
      : [],
  );
  if (renumbered.length + gone.length === 0) return null;
  const figures = {
    matched: rows.changed.length + rows.unchanged.length,
    renumbered: renumbered.length,
    added: rows.new.length,
    gone: gone.length,
  };
  return (
    <>
      <Notice text={t('importing.edition', figures)} />

      {renumbered.length > 0 && (
        <Lines title={t('importing.renumbered', { count: renumbered.length })} lines={renumbered} />
      )}
      {gone.length > 0 && (
        <Lines
          title={t('importing.gone', { count: gone.length })}
          lines={gone.map(({ ref, title }) => `${ref} ${title}`)}
        />
      )}
    </>
  );
}
