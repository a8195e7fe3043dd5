import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { RecordLine } from '@/components/workbench/RecordLine';
import { isRouteName } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import type { Rule } from '@/domain/readiness/rule';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';

interface Props {
  rule: Rule;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** The records that fail a rule, each a link, and the way to the screen where it is met. */
export function RuleSheet({ rule: { kind, judge }, children, ...sheet }: Props) {
  const { t } = useWording();
  const open = useOpen();
  const { state, failing, missing = [] } = judge(useIsms());
  return (
    <Sheet
      {...sheet}
      light={!children}
      footer={
        isRouteName(kind) && (
          <Button
            variant="primary"
            label={t('readiness.goTo', { name: t(`routes.${kind}`) })}
            onPress={() => open.screen(kind)}
          />
        )
      }
    >
      {failing.length > 0 ? (
        <Card title={t('readiness.failing', { count: failing.length })} className="!gap-1 !pb-1">
          <ShortList
            items={failing}
            first={5}
            keyOf={({ record }) => record.id}
            renderItem={(entry) => <RecordLine entry={entry} />}
          />
        </Card>
      ) : (
        <Text color="muted">{t(`readiness.explanations.${state}`)}</Text>
      )}
      {state === 'open' && missing.length > 0 && (
        <Text color="muted">{t('readiness.missing', { list: missing.join(', ') })}</Text>
      )}
      {children}
    </Sheet>
  );
}
