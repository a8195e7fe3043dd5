import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import type { Signature } from '@/domain/organisation/signature';

/** Who signs or has signed, in which role, and when. */
export function Signer({ signature, when }: { signature: Signature; when: string }) {
  const { t } = useWording();
  const { signerName, signerRole, recordedBeforeMove } = signature;
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <Avatar name={signerName} large besideName />
      <View className="flex-1">
        <Text variant="strong">{signerName}</Text>
        <Text variant="caption">
          {present([
            t(`users.roles.${signerRole}`),
            when,
            recordedBeforeMove && t('fields.recordedBeforeMove'),
          ]).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
