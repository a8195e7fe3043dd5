import { ScrollView } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { routes } from '@/constants/routes';
import { useWording } from '@/context/appearance';

import { type Register, type RegisterKind, useFrame } from '../register';

export function FirstRecordPrompt<K extends RegisterKind>({
  register,
  creation,
}: {
  register: Register<K>;
  creation: ButtonProps;
}) {
  const { t } = useWording();
  const { emptyActions } = useFrame();
  const kind: RegisterKind = register.list.kind;
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState icon={routes[kind].icon} title={t(`${kind}.empty`)} text={t(`${kind}.purpose`)}>
        <Button {...creation} variant="primary" icon="add" />
        {register.EmptyActions && <register.EmptyActions />}
        {emptyActions.map((Action, index) => (
          <Action key={index} kind={kind} />
        ))}
      </EmptyState>
    </ScrollView>
  );
}

export function NoMatch({ onClear }: { onClear: () => void }) {
  const { t } = useWording();
  return (
    <EmptyState icon="search-outline" tone="neutral" title={t('list.noMatch')} text={t('list.noMatchHint')}>
      <Button label={t('list.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}
