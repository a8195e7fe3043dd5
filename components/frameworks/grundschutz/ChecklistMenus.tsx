import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, MenuHeading, MenuItem } from '@/components/ui/Menu';
import { useWording } from '@/context/appearance';
import { toggled } from '@/domain/collections';
import { checkStatuses } from '@/domain/frameworks/grundschutz/requirementCheck';
import {
  answer,
  isAnswered,
  type Requirement,
  type Standing,
  standings,
} from '@/domain/frameworks/grundschutz/requirements';
import { useWrite } from '@/hooks/useWrite';

interface FilterProps {
  requirements: readonly Requirement[];
  wanted: Standing[];
  onChange: (wanted: Standing[]) => void;
}

export function StandingFilter({ requirements, wanted, onChange }: FilterProps) {
  const { t, number } = useWording();
  const label = t('fields.status');
  const [only, ...further] = wanted;
  return (
    <Menu
      label={label}
      trigger={(open) => (
        <Chip
          label={
            only
              ? t(`requirementChecks.statuses.${only}`) + (further.length > 0 ? ` +${further.length}` : '')
              : label
          }
          selected={only !== undefined}
          trailingIcon="chevron-down"
          onPress={open}
        />
      )}
    >
      {standings.map((standing) => (
        <MenuItem
          key={standing}
          role="checkbox"
          label={t(`requirementChecks.statuses.${standing}`)}
          detail={number(requirements.filter((each) => each.standing === standing).length)}
          checked={wanted.includes(standing)}
          onPress={() => onChange(toggled(wanted, standing))}
        />
      ))}
    </Menu>
  );
}

/** Gives one answer to all that have none. It overwrites nothing. */
export function AnswerRestMenu({
  requirements,
  disabled,
}: {
  requirements: readonly Requirement[];
  disabled: boolean;
}) {
  const { t } = useWording();
  const write = useWrite();
  const rest = requirements.filter((each) => !isAnswered(each));
  const label = t('requirementChecks.answerRest');
  const done = t('requirementChecks.answered', { count: rest.length });
  return (
    <Menu
      label={label}
      trigger={(open) => (
        <IconButton
          icon="checkmark-done-outline"
          label={label}
          disabled={disabled || rest.length === 0}
          onPress={open}
        />
      )}
    >
      <MenuHeading label={`${label} · ${rest.length}`} />
      {checkStatuses.map((status) => (
        <MenuItem
          key={status}
          label={t(`requirementChecks.statuses.${status}`)}
          onPress={() =>
            write(
              rest.map((each) => answer(each, status)),
              done,
            )
          }
        />
      ))}
    </Menu>
  );
}
