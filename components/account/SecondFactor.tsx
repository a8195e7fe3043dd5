import { useState } from 'react';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useWording } from '@/context/appearance';
import type { ProofRequest, SecondFactorOffer, SecondFactorReply } from '@/domain/api/auth';
import { useRequestForm } from '@/hooks/useRequestForm';

import { CodeField } from './CodeField';
import { monospaced } from './monospaced';
import type { StepProps } from './PasswordChange';
import { currentPasswordField, PasswordField } from './PasswordField';
import { QrCode } from './QrCode';
import { RecoveryCodes } from './RecoveryCodes';
import { Submit } from './Submit';

interface AskProps extends Pick<StepProps, 'session'> {
  hint: string;
  label: string;
  send: (request: ProofRequest) => Promise<unknown>;
}

const codeField = { blamedFor: ['serverErrors.wrongCode'] } as const;

function AskFactors({ session, hint, label, send }: AskProps) {
  const { t } = useWording();
  const { hasSecondFactor } = useStore(session.profile);
  const form = useRequestForm(
    { password: currentPasswordField, otp: { ...codeField, optional: !hasSecondFactor } },
    send,
  );
  return (
    <>
      <Text color="muted">{hint}</Text>
      <PasswordField label={t('signIn.password')} autoFocus {...form.input('password')} />
      {hasSecondFactor && <CodeField {...form.input('otp')} />}
      <Submit form={form} label={label} />
    </>
  );
}

function Pairing({
  offer,
  send,
}: {
  offer: SecondFactorOffer;
  send: (code: { otp: string }) => Promise<void>;
}) {
  const { t } = useWording();
  const form = useRequestForm({ otp: codeField }, send);
  return (
    <>
      <Text color="muted">{t('secondFactor.scan')}</Text>
      <QrCode text={offer.uri} label={t('secondFactor.qrCode')} />
      <Text variant="tag" selectable className="text-center" style={monospaced}>
        {offer.secret.match(/.{1,4}/g)?.join(' ')}
      </Text>
      <TextField
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.input('otp')}
      />
      <Submit form={form} label={t('secondFactor.confirm')} />
    </>
  );
}

/** The factors that the account has, then the QR code, then the recovery codes. */
export function SecondFactorSetup({ session, onDone }: StepProps) {
  const { backend } = session;
  const { hasSecondFactor } = useStore(session.profile);
  const { t } = useWording();
  const [offer, setOffer] = useState<SecondFactorOffer>();
  const [reply, setReply] = useState<SecondFactorReply>();

  if (reply) {
    const { recoveryCodes, ...profile } = reply;
    return <RecoveryCodes codes={recoveryCodes} onKept={() => onDone(profile)} />;
  }
  return offer ? (
    <Pairing
      offer={offer}
      send={(code) => backend.call('POST /auth/second-factor/confirm', code).then(setReply)}
    />
  ) : (
    <AskFactors
      session={session}
      hint={t(hasSecondFactor ? 'secondFactor.replaceHint' : 'secondFactor.hint')}
      label={t('common.continue')}
      send={(request) => backend.call('POST /auth/second-factor', request).then(setOffer)}
    />
  );
}

export function SecondFactorRemoval({ session, onDone }: StepProps) {
  const { t } = useWording();
  return (
    <AskFactors
      session={session}
      hint={t('secondFactor.removeHint')}
      label={t('secondFactor.remove')}
      send={(request) => session.backend.call('POST /auth/second-factor/remove', request).then(onDone)}
    />
  );
}
