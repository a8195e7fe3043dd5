import { toBase64 } from '@exodus/bytes/base64.js';
import { Image, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { mayEdit } from '@/domain/permissions/grants';
import type { StoredFile } from '@/domain/records/files';
import { entryOf } from '@/domain/records/types';
import { edit } from '@/domain/writing/edit';
import { useActor } from '@/hooks/useActor';
import { useFetched } from '@/hooks/useFetched';
import { useIsms } from '@/hooks/useIsms';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import { pickLogo } from '@/store/logo';

/** On white in both themes, as on paper. */
function Preview({ file: { name, mime, hash } }: { file: StoredFile }) {
  const { blobs } = useWorkspace();
  const { value: uri } = useFetched(async () => {
    const bytes = await blobs.get(hash);
    return bytes && `data:${mime};base64,${toBase64(bytes)}`;
  }, hash);

  if (!uri) return <Text>{name}</Text>;
  return (
    <View className="self-start rounded-2xl border border-line bg-white p-3">
      <Image aria-label={name} source={{ uri }} resizeMode="contain" style={{ width: 170, height: 56 }} />
    </View>
  );
}

export function LogoSection() {
  const { t } = useWording();
  const services = useServices();
  const { blobs } = useWorkspace();
  const { records } = useIsms();
  const actor = useActor();
  const write = useWrite();
  const toast = useToast();
  const organisation = records.get('organisation', 'organisation');
  const logo = organisation?.logo[0];
  const locked = !organisation || !mayEdit(actor, entryOf('organisation', organisation), records);
  const setLogo = (files: StoredFile[], done: string) =>
    write([edit('organisation', 'organisation', { logo: files })], done);

  const choose = () =>
    pickLogo(services, blobs).then(
      (picked) => picked && setLogo([picked], t('reports.logo.saved')),
      (error: unknown) => toast.showError(t('errors.notSaved'), error),
    );

  return (
    <Card large title={t('reports.logo.title')}>
      <Text color="muted">{t('reports.logo.hint')}</Text>
      {logo && <Preview file={logo} />}
      <ButtonRow>
        <Button icon="image-outline" label={t('reports.logo.choose')} disabled={locked} onPress={choose} />
        {logo && (
          <Button
            label={t('reports.logo.remove')}
            disabled={locked}
            onPress={() => setLogo([], t('reports.logo.removed'))}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
