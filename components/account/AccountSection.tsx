import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { inServerMode } from '@/components/sync/inServerMode';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { useShowDialog } from '@/components/ui/DialogHost';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { keysOf, present } from '@/domain/collections';

import { PasswordChange } from './PasswordChange';
import { SecondFactorRemoval, SecondFactorSetup } from './SecondFactor';
import { SignOutDialog, signOutIcons } from './SignOutDialog';

export const AccountSection = inServerMode(function AccountSection({ sync }) {
  const { t } = useWording();
  const showDialog = useShowDialog();
  const { session } = sync;
  const { username, role, hasSecondFactor, secondFactorAvailable, recoveryCodesLeft } = useStore(
    session.profile,
  );
  useEffect(() => void session.refresh(), [session]);

  const changes = present([
    { label: t('account.changePassword'), Step: PasswordChange },
    secondFactorAvailable && {
      label: t(hasSecondFactor ? 'secondFactor.replace' : 'secondFactor.setUp'),
      Step: SecondFactorSetup,
    },
    hasSecondFactor && { label: t('secondFactor.remove'), Step: SecondFactorRemoval },
  ]);

  const begin = ({ label, Step }: (typeof changes)[number]) =>
    showDialog((close) => {
      function finish() {
        close();
        void session.refresh();
      }
      return (
        <Sheet title={label} size="small" onClose={finish}>
          <Step session={session} onDone={finish} />
        </Sheet>
      );
    });

  return (
    <Card
      large
      title={t('account.title')}
      aside={
        <Tag
          tone={hasSecondFactor ? 'success' : 'neutral'}
          label={t(hasSecondFactor ? 'secondFactor.on' : 'secondFactor.off')}
        />
      }
    >
      <Text color="muted">
        {present([
          username,
          t(`users.roles.${role}`),
          hasSecondFactor && t('secondFactor.codesLeft', { count: recoveryCodesLeft }),
        ]).join(' · ')}
      </Text>
      {!secondFactorAvailable && <Notice text={t('serverErrors.secondFactorUnavailable')} />}
      <ButtonRow>
        {changes.map((change) => (
          <Button key={change.label} label={change.label} onPress={() => begin(change)} />
        ))}
      </ButtonRow>
      <View className="border-t border-line" />
      <ButtonRow>
        {keysOf(signOutIcons).map((kind) => (
          <Button
            key={kind}
            variant={kind === 'erase' ? 'danger' : 'outlined'}
            icon={signOutIcons[kind]}
            label={t(`signOut.${kind}`)}
            onPress={() => showDialog((close) => <SignOutDialog sync={sync} kind={kind} onClose={close} />)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
});
