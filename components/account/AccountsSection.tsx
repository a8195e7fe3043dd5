import { useStore } from 'zustand';

import { Loading } from '@/components/history/Loading';
import { inServerMode } from '@/components/sync/inServerMode';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useShowDialog } from '@/components/ui/DialogHost';
import { ShortList } from '@/components/ui/ShortList';
import { useWording } from '@/context/appearance';
import { useActor } from '@/hooks/useActor';
import { useFetched } from '@/hooks/useFetched';
import { useToast } from '@/hooks/useToast';

import { AccountLog } from './AccountLog';
import { AccountRow } from './AccountRow';
import { NewAccountSheet } from './AccountSheets';

/** Everyone sees who has an account, and who created or reset it. Only the officer changes them. */
export const AccountsSection = inServerMode(function AccountsSection({ sync }) {
  const { t } = useWording();
  const { showError } = useToast();
  const showDialog = useShowDialog();
  const { role, readOnly } = useActor();
  const { backend, profile } = sync.session;
  const { secondFactorAvailable } = useStore(profile);
  const { value, error, reload } = useFetched(() => backend.call('GET /accounts'));
  const isOfficer = role === 'officer';

  const setPolicy = (requireSecondFactor: boolean) =>
    backend
      .call('PUT /accounts/policy', { requireSecondFactor })
      .then(reload, (cause: unknown) => showError(t('errors.notSaved'), cause));
  const askToRequire = () =>
    showDialog((close) => (
      <ConfirmDialog
        title={t('accounts.require')}
        text={t('accounts.requireHint')}
        icon="shield-checkmark-outline"
        confirmLabel={t('accounts.requireConfirm')}
        onConfirm={() => setPolicy(true).then(close)}
        onClose={close}
      />
    ));

  return (
    <Card large title={t('accounts.title')}>
      {(!value || error !== undefined) && <Loading error={error} reload={reload} />}
      {value && (
        <>
          <ShortList
            items={value.accounts}
            keyOf={({ username }) => username}
            renderItem={(account) => <AccountRow account={account} sync={sync} onChanged={reload} />}
          />
          {(secondFactorAvailable || value.requireSecondFactor) && (
            <Checkbox
              label={t('accounts.require')}
              value={value.requireSecondFactor}
              readOnly={!isOfficer}
              onChange={(required) => (required ? askToRequire() : setPolicy(false))}
            />
          )}
          <ButtonRow>
            <Button
              icon="person-add-outline"
              label={t('accounts.add')}
              disabled={!isOfficer || readOnly}
              onPress={() =>
                showDialog((close) => (
                  <NewAccountSheet existing={value.accounts} sync={sync} onChanged={reload} onClose={close} />
                ))
              }
            />
            <Button
              icon="time-outline"
              label={t('accounts.log')}
              disabled={!isOfficer}
              onPress={() => showDialog((close) => <AccountLog backend={backend} onClose={close} />)}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
});
