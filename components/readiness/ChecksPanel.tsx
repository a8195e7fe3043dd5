import { Fragment } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { groupBy } from '@/domain/collections';
import { type CheckResult, metCount, readinessOf } from '@/domain/readiness/results';
import type { RuleState } from '@/domain/readiness/rule';
import { useHasPainted } from '@/hooks/useHasPainted';
import { useIsms } from '@/hooks/useIsms';
import { useParams } from '@/hooks/useParams';

import { CheckSheet } from './CheckSheet';
import { ClauseCard } from './ClauseCard';

const clausesInView = 6;
const mostPressingFirst = ['open', 'noData', 'met'] as const satisfies RuleState[];

function Summary({ results }: { results: readonly CheckResult[] }) {
  const { t } = useWording();
  const met = metCount(results);
  const outside = results.filter(({ answer }) => answer).length;
  return (
    <Card
      large
      title={t('readiness.summary', { met, total: results.length })}
      aside={
        outside > 0 && (
          <View className="shrink py-2">
            <Tag tone="info" label={t('readiness.ofThemOutside', { count: outside })} />
          </View>
        )
      }
    >
      <ProgressBar label={t('readiness.tabs.checks')} share={met / Math.max(results.length, 1)} />
      <Text variant="caption">{t('readiness.limits')}</Text>
    </Card>
  );
}

/** The open check is part of the address, so Back from a record leads to the others that fail it. */
export function ChecksPanel() {
  const { t } = useWording();
  const [params, setParams] = useParams();
  const results = readinessOf(useIsms());
  const inState = (state?: RuleState) => results.filter((result) => !state || result.state === state);
  const chosenState = mostPressingFirst.find((state) => state === params.state);
  const states = mostPressingFirst.filter((state) => state === chosenState || inState(state).length > 0);
  const clauses = (chosenState ? [chosenState] : states).flatMap((state) =>
    [...groupBy(inState(state), ({ check }) => check.clause)].map(([clause, ofClause]) => ({
      state,
      clause,
      ofClause,
    })),
  );
  const shown = useHasPainted() ? clauses : clauses.slice(0, clausesInView);
  const opened = results.find(({ check }) => check.id === params.check);

  return (
    <>
      <Summary results={results} />
      <View role="radiogroup" aria-label={t('fields.status')} className="-my-1 flex-row flex-wrap gap-x-1.5">
        {[undefined, ...states].map((state) => (
          <Chip
            key={state ?? 'all'}
            role="radio"
            label={`${t(state ? `readiness.states.${state}` : 'readiness.all')} · ${inState(state).length}`}
            selected={state === chosenState}
            onPress={() => setParams({ state })}
          />
        ))}
      </View>
      <View className="gap-2">
        {shown.map(({ state, clause, ofClause }, index) => (
          <Fragment key={state + clause}>
            {!chosenState && state !== shown[index - 1]?.state && (
              <Text role="heading" variant="heading" className={index > 0 ? 'pt-4' : undefined}>
                {t(`readiness.states.${state}`)}
              </Text>
            )}
            <ClauseCard title={t(clause)} results={ofClause} onOpen={(check) => setParams({ check })} />
          </Fragment>
        ))}
        {clauses.length === 0 && <Text color="faint">{t('readiness.noneInState')}</Text>}
      </View>
      {opened && <CheckSheet result={opened} onClose={() => setParams({ check: undefined })} />}
    </>
  );
}
