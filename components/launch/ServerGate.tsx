import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { PasswordChange } from '@/components/account/PasswordChange';
import { SecondFactorSetup } from '@/components/account/SecondFactor';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/context/app';
import { useColors, useWording } from '@/context/appearance';
import type { RequiredStep } from '@/domain/api/auth';
import { errorInWords } from '@/domain/wording/errors';
import type { Session } from '@/store/session';
import type { Sync } from '@/store/sync/openSync';

import { Welcome } from './Welcome';

const forms = { passwordChangeRequired: PasswordChange, secondFactorRequired: SecondFactorSetup };

function Step({ step, session }: { step: RequiredStep; session: Session }) {
  const { t } = useWording();
  const Form = forms[step];
  return (
    <>
      <Notice icon="lock-closed-outline" text={t(`account.steps.${step}`)} />
      <Form session={session} onDone={session.adopt} />
    </>
  );
}

function FirstSync({ sync }: { sync: Sync }) {
  const wording = useWording();
  const { t } = wording;
  const { accent } = useColors();
  const { received, error } = useStore(sync.status);
  const title = t('sync.first', { name: sync.session.signIn.profile.organisationName });
  return error ? (
    <>
      <Notice tone="danger" text={errorInWords(error, wording)} />
      <Button variant="primary" label={t('common.retry')} onPress={sync.run} />
    </>
  ) : (
    <View role="progressbar" aria-label={title} className="items-center gap-2 py-4">
      <ActivityIndicator aria-hidden size="large" color={accent} />
      <Text variant="strong" className="text-center">
        {title}
      </Text>
      <Text variant="caption">{t('sync.received', { count: received })}</Text>
    </View>
  );
}

/** Stands between signing in and the workspace: what the server wants done first, then the first sync. */
export function ServerGate({ sync, children }: { sync: Sync; children: ReactNode }) {
  const { t } = useWording();
  const { signOut } = useStores().launch.getState();
  const step = useStore(sync.session.profile, (profile) => profile.requiredStep);
  const complete = useStore(sync.status, (status) => status.complete);
  if (complete && !step) return children;
  return (
    <Welcome>
      {step ? <Step step={step} session={sync.session} /> : <FirstSync sync={sync} />}
      <Button variant="link" label={t('signOut.here')} onPress={() => signOut('here')} />
    </Welcome>
  );
}
