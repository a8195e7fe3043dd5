import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { tintClass } from '@/components/ui/tones';
import { DraftMark } from '@/components/workbench/list/Row';
import { useTextScale, useWording } from '@/context/appearance';
import { type CheckStatus, checkStatuses } from '@/domain/frameworks/grundschutz/requirementCheck';
import {
  type lackOf,
  type Pair,
  type Requirement,
  standingTones,
} from '@/domain/frameworks/grundschutz/requirements';

export interface RowProps extends Requirement {
  lack: ReturnType<typeof lackOf>;
  startsModule: boolean;
  /** The keys act on it. */
  isCurrent: boolean;
  readOnly: boolean;
  onPoint: (id: string) => void;
  onAnswer: (pair: Pair, status: CheckStatus | null) => void;
  onDetails: (pair: Pair) => unknown;
}

function Answers(row: RowProps) {
  const { t } = useWording();
  return (
    <View
      role="radiogroup"
      aria-label={row.control.ref}
      className="shrink grow flex-row flex-wrap rounded-2xl bg-field"
    >
      {checkStatuses.map((status) => {
        const checked = status === row.standing;
        return (
          <Tap
            key={status}
            role="radio"
            aria-checked={checked}
            disabled={row.readOnly}
            onPress={() => {
              row.onPoint(row.id);
              row.onAnswer(row, checked ? null : status);
            }}
            className={clsx(
              'min-h-11 min-w-11 grow items-center justify-center rounded-2xl border px-2',
              checked
                ? ['border-muted !opacity-100', tintClass[standingTones[status]]]
                : 'border-transparent',
            )}
          >
            <Text variant="label" color={checked ? standingTones[status] : 'faint'}>
              {t(`requirementChecks.statuses.${status}`)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

export const RequirementRow = memo(function RequirementRow(row: RowProps) {
  const { id, control, check, lack } = row;
  const { t } = useWording();
  const textScale = useTextScale();
  return (
    <View className="border-b border-line">
      {row.startsModule && (
        <Text
          role="heading"
          variant="label"
          color="muted"
          className="border-b border-line bg-drawer px-4 py-2"
        >
          {control.section}
        </Text>
      )}
      <View
        aria-current={row.isCurrent}
        className={clsx(
          'flex-row flex-wrap items-center gap-x-4 gap-y-2 border-l-4 py-3 pl-3 pr-1',
          row.isCurrent ? 'border-accent bg-accent-tint' : 'border-transparent',
        )}
      >
        <View className="shrink grow-[100] basis-60 items-start gap-1">
          <Text variant="strong">{`${control.ref} ${control.title}`}</Text>
          {control.description ? (
            <Text variant="caption" color="muted">
              {control.description}
            </Text>
          ) : null}
          {check?.note ? (
            <Text variant="caption" color="accent" numberOfLines={2}>
              {check.note}
            </Text>
          ) : null}
          {lack && <Tag tone="warning" label={t(`requirementChecks.lacks.${lack}`)} />}
        </View>
        <View className="shrink grow flex-row items-center" style={{ flexBasis: 344 * textScale }}>
          <Answers {...row} />
          <IconButton
            icon="chevron-forward"
            label={t('requirementChecks.details', { ref: control.ref })}
            disabled={row.readOnly && !check}
            onPress={() => row.onDetails(row)}
          />
        </View>
        <DraftMark kind="requirementChecks" id={id} />
      </View>
    </View>
  );
});
