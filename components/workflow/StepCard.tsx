import clsx from 'clsx';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { tintClass, toneColor } from '@/components/ui/tones';
import { useTextScale, useWidth, useWording } from '@/context/appearance';
import { type Gap, type StepProgress, steps } from '@/domain/workflow/steps';
import { useOpen } from '@/hooks/useOpen';

const stateTones = { notStarted: 'neutral', inProgress: 'info', done: 'success' } as const;

interface Props {
  step: StepProgress;
  number: number;
  isNext: boolean;
  /** Lists the records of a gap that has several. */
  onShow: (gap: Gap) => void;
}

function GapLine({ gap, onShow }: { gap: Gap } & Pick<Props, 'onShow'>) {
  const { t, number } = useWording();
  const open = useOpen();
  const [first, second] = gap.failing;

  function seeTo() {
    if (second) onShow(gap);
    else if (first) open.record(first);
    else open.list({ list: gap.rule, filters: {} });
  }

  return (
    <Tap onPress={seeTo} className="min-h-11 flex-row items-center gap-2.5 rounded-xl px-3 py-2">
      <Icon name="ellipse-outline" size={16} color="faint" />
      <Text variant="label" className="flex-1">
        {t(`workflow.needs.${gap.name}`)}
      </Text>
      {second && <Text variant="caption">{number(gap.failing.length)}</Text>}
      <Icon name="chevron-forward" size={16} />
    </Tap>
  );
}

export function StepCard({ step: { name, state, gaps }, number, isNext, onShow }: Props) {
  const { t } = useWording();
  const open = useOpen();
  const textScale = useTextScale();
  const title = t(`workflow.steps.${name}`);
  const tone = stateTones[state];
  // On a phone, finished steps would push the next one out of view.
  const isFolded = useWidth() === 'phone' && state === 'done';
  return (
    <View
      role="group"
      aria-label={title}
      className={clsx('gap-3 rounded-2xl border bg-surface p-4', isNext ? 'border-accent' : 'border-line')}
    >
      <View className="flex-row flex-wrap items-center justify-end gap-3">
        <View className={clsx('min-h-10 min-w-10 items-center justify-center rounded-full', tintClass[tone])}>
          {state === 'done' ? (
            <Icon name="checkmark" color="success" />
          ) : (
            <Text variant="strong" color={toneColor(tone)}>
              {number}
            </Text>
          )}
        </View>
        <View
          className="shrink grow flex-row flex-wrap items-center gap-x-2 gap-y-1"
          style={{ flexBasis: 130 * textScale }}
        >
          <Text role="heading" variant="strong" className="mr-1 shrink !text-16">
            {title}
          </Text>
          <Tag tone={tone} label={t(`workflow.states.${state}`)} />
          {isNext && <Tag tone="accent" label={t('workflow.next')} />}
        </View>
        <Button
          variant={isNext ? 'primary' : 'outlined'}
          label={t('workflow.go')}
          name={t('workflow.goTo', { name: title })}
          onPress={() => open.screen(steps[name].module)}
        />
      </View>
      <View className={clsx('flex-row flex-wrap items-start gap-x-8 gap-y-3', isFolded && 'hidden')}>
        <Text color="muted" className="shrink grow basis-80">
          {t(`workflow.purposes.${name}`)}
        </Text>
        {gaps.length > 0 && (
          <View className="shrink grow basis-80 rounded-xl bg-field">
            {gaps.map((gap) => (
              <GapLine key={gap.name} gap={gap} onShow={onShow} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
