import { useState } from 'react';
import { useStore } from 'zustand';

import { SignOutDialog } from '@/components/account/SignOutDialog';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import type { Mode } from '@/domain/permissions/actor';
import type { SignedOut } from '@/store/launch';

import { SignInForm } from './SignInForm';
import { StandaloneSetup } from './StandaloneSetup';
import { Welcome } from './Welcome';

const modes = ['standalone', 'server'] as const;

function Standalone() {
  const { t } = useWording();
  const { standalone, leaveServer } = useStore(useStores().launch);
  if (!standalone) return <StandaloneSetup />;
  return (
    <>
      <Text color="muted">{t('mode.kept')}</Text>
      <Button variant="primary" label={t('mode.reopen')} onPress={leaveServer} />
    </>
  );
}

/** For someone who can no longer sign in, such as after leaving the organisation. */
function EraseCopy() {
  const { t } = useWording();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon="trash-outline"
        label={t('signOut.eraseCopy')}
        onPress={() => setAsking(true)}
      />
      {asking && <SignOutDialog kind="erase" onClose={() => setAsking(false)} />}
    </>
  );
}

export function FirstLaunch({ last, expired, erased }: SignedOut) {
  const { t } = useWording();
  const [mode, setMode] = useState<Mode>(last ? 'server' : 'standalone');
  return (
    <Welcome>
      <Segments<Mode>
        label={t('mode.label')}
        options={modes.map((value) => ({ value, label: t(`mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'standalone' ? (
        <Standalone />
      ) : (
        <>
          {expired && <Notice text={t('signIn.expired')} />}
          <SignInForm last={last} />
          <Text variant="caption" className="text-center">
            {t('signIn.hint')}
          </Text>
          {last && !erased && <EraseCopy />}
        </>
      )}
    </Welcome>
  );
}
