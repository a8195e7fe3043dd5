import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useToast } from '@/hooks/useToast';

import { monospaced } from './monospaced';

export function RecoveryCodes({ codes, onKept }: { codes: readonly string[]; onKept: () => unknown }) {
  const { t } = useWording();
  const { files } = useServices();
  const { showError } = useToast();
  const title = t('secondFactor.recoveryCodes');
  const save = () =>
    files
      .save({
        name: `${t('common.appName')} ${title}.txt`,
        mime: 'text/plain',
        parts: codes.map((code) => new TextEncoder().encode(`${code}\n`)),
      })
      .catch((error: unknown) => showError(t('errors.notSaved'), error));

  return (
    <>
      <Text color="muted">{t('secondFactor.recoveryHint')}</Text>
      <View role="list" aria-label={title} className="gap-2 rounded-2xl bg-field px-2 py-4">
        {codes.map((code) => (
          <Text
            key={code}
            role="listitem"
            variant="label"
            selectable
            className="text-center"
            style={monospaced}
          >
            {code}
          </Text>
        ))}
      </View>
      <Button icon="download-outline" label={t('secondFactor.saveCodes')} onPress={save} />
      <Button variant="primary" label={t('secondFactor.codesKept')} onPress={onKept} />
    </>
  );
}
