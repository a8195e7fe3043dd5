import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/app';
import { useColors, useWording } from '@/context/appearance';
import { type ImportRequest, proposeImport } from '@/domain/import/preview';
import { importLimits, type Source } from '@/domain/import/table';
import type { Kind } from '@/domain/records/types';
import { errorInWords } from '@/domain/wording/errors';
import { useIsms } from '@/hooks/useIsms';
import { pause } from '@/lib/pause';
import { readSource } from '@/lib/spreadsheet/readSource';
import { readText } from '@/lib/spreadsheet/readText';

interface Props {
  title: string;
  kind: Kind;
  pasted: string;
  onPaste: (text: string) => void;
  onRead: (request: ImportRequest) => void;
  onClose: () => void;
}

export function SourceSheet({ title, kind, pasted, onPaste, onRead, onClose }: Props) {
  const wording = useWording();
  const { t } = wording;
  const colors = useColors();
  const { files } = useServices();
  const { records } = useIsms();
  const [reading, setReading] = useState<string>();
  const [error, setError] = useState<string>();

  async function read(name: string, source: () => Source | Promise<Source>) {
    setError(undefined);
    setReading(name);
    try {
      await pause();
      const content = await source();
      await pause();
      onRead(proposeImport(kind, content, records));
    } catch (cause) {
      setError(`${name}: ${errorInWords(cause, wording)}`);
    }
    setReading(undefined);
  }

  // Not awaited: some browsers never tell that their file dialog was cancelled.
  const pick = () =>
    void files.pick().then(
      ([file]) => file && read(file.name, () => readSource(file)),
      (cause: unknown) => setError(errorInWords(cause, wording)),
    );

  return (
    <Sheet
      title={title}
      subtitle={t('importing.intro')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button
            variant={pasted ? 'primary' : 'outlined'}
            label={t('common.continue')}
            disabled={!pasted || reading !== undefined}
            onPress={() => read(t('importing.pasted'), () => readText(t('importing.pasted'), pasted))}
          />
        </>
      }
    >
      <View className="items-center gap-3 rounded-2xl border border-dashed border-line p-6">
        <IconTile name="document-text-outline" large />
        <Button
          variant={pasted ? 'outlined' : 'primary'}
          icon="folder-open-outline"
          label={t('importing.chooseFile')}
          disabled={reading !== undefined}
          onPress={pick}
        />
        <Text variant="caption" className="text-center">
          {t(kind === 'controls' ? 'importing.catalogueFormats' : 'importing.formats', importLimits)}
        </Text>
      </View>
      {reading !== undefined && (
        <Notice
          icon="hourglass-outline"
          action={<ActivityIndicator aria-hidden color={colors.info} />}
          text={t('importing.reading', { name: reading })}
        />
      )}
      {error !== undefined && <Notice tone="danger" text={error} />}
      <TextField
        multiline
        autoCorrect={false}
        label={t('importing.paste')}
        placeholder={t('importing.pasteHint')}
        value={pasted}
        onChange={onPaste}
      />
    </Sheet>
  );
}
