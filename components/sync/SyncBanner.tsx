import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { useShowDialog } from '@/components/ui/DialogHost';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import { errorInWords } from '@/domain/wording/errors';
import { isOutOfReach } from '@/lib/backend/Backend';
import type { SyncStatus } from '@/store/sync/status';

import { ConflictSheet } from './ConflictSheet';
import { inServerMode } from './inServerMode';
import { RefusedSheet } from './RefusedSheet';
import { summaryOf } from './summary';

/** While saves go straight through, the banner stays away and nothing on the screen jumps. */
const ifWorthShowing = (status: SyncStatus) =>
  status.delayed || status.transfer || status.conflict.length + status.refused.length > 0
    ? status
    : undefined;

export const SyncBanner = inServerMode(function SyncBanner({ sync }) {
  const wording = useWording();
  const showDialog = useShowDialog();
  const status = useStore(sync.status, ifWorthShowing);
  if (!status) return null;

  const { text, ...look } = summaryOf(status, wording);
  const cause = Boolean(status.error) && !isOutOfReach(status.error) && errorInWords(status.error, wording);
  const dialogs = present([
    status.conflict.length > 0 && { label: wording.t('sync.resolve'), Dialog: ConflictSheet },
    status.refused.length > 0 && { label: wording.t('sync.review'), Dialog: RefusedSheet },
  ]);
  return (
    <View className="mt-2">
      <Notice
        {...look}
        text={present([text, cause]).join('\n')}
        action={
          <View className="flex-row">
            {dialogs.map(({ label, Dialog }) => (
              <Button
                key={label}
                variant="link"
                label={label}
                onPress={() => showDialog((close) => <Dialog sync={sync} onClose={close} />)}
              />
            ))}
          </View>
        }
      />
    </View>
  );
});
