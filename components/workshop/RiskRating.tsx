import { useState } from 'react';
import { View } from 'react-native';

import { AssetNeeds } from '@/components/assets/AssetSummary';
import { ScoreTag } from '@/components/risks/RiskTags';
import type { Starter } from '@/components/starter/useStarter';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Scroll } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { LinkPicker } from '@/components/workbench/links/LinkPicker';
import { useWidth, useWording } from '@/context/appearance';
import { criteriaOf } from '@/domain/risks/criteria';
import { ratingSteps, scoreOf } from '@/domain/risks/rating';
import type { Risk } from '@/domain/risks/risk';
import { stepMeaning } from '@/domain/wording/values';
import { measuresFor, toggleMeasure } from '@/domain/workshop/rating';
import { edit } from '@/domain/writing/edit';
import { useCharacterKeys } from '@/hooks/useCharacterKeys';
import { useIsms } from '@/hooks/useIsms';
import { useShortcut } from '@/hooks/useShortcut';

import { KeyedChoices } from './KeyedChoices';

const scales = ['likelihood', 'impact'] as const;
const measuresPart = scales.length;
const measureTargets = ['measures'] as const;

function RiskHeading({ risk, place }: { risk: Risk; place: string }) {
  const { t, title } = useWording();
  const { records } = useIsms();
  const asset = records.get('assets', risk.assetId);
  const description = risk.description || records.get('threats', risk.threatId)?.description;
  const vulnerability = records.get('vulnerabilities', risk.vulnerabilityId);
  return (
    <View className="gap-1">
      <Text variant="caption">{`${place} · ${risk.ref}`}</Text>
      <Text role="heading" variant="heading">
        {title('risks', risk, records)}
      </Text>
      {description ? (
        <Text color="muted" numberOfLines={3}>
          {description}
        </Text>
      ) : null}
      {vulnerability && <Text color="muted">{`${t('vulnerabilities.one')}: ${vulnerability.title}`}</Text>}
      <View className="mt-1 flex-row items-center gap-3">
        <ScoreTag score={scoreOf(risk)} />
        {asset && <AssetNeeds record={asset} />}
      </View>
    </View>
  );
}

/** Each choice is saved at once and hands the digit keys to the next part. */
export function RiskRating({ starter, risk, place }: { starter: Starter; risk: Risk; place: string }) {
  const { offers, write } = starter;
  const wording = useWording();
  const { t } = wording;
  const isPhone = useWidth() === 'phone';
  const hasKeys = useCharacterKeys();
  const [part, setPart] = useState(0);
  const [picking, setPicking] = useState(false);
  useShortcut('ArrowUp', () => setPart(Math.max(0, part - 1)));
  useShortcut('ArrowDown', () => setPart(Math.min(measuresPart, part + 1)));
  const toggle = (measureId: string) => void write((current) => toggleMeasure(risk.id, measureId, current));

  return (
    <Scroll>
      <RiskHeading risk={risk} place={place} />
      <Columns minWidth={300}>
        {scales.map((scale, index) => (
          <KeyedChoices
            key={scale}
            title={t(`risks.fields.${scale}`)}
            role="radio"
            hasKeys={hasKeys && part === index}
            choices={ratingSteps.map((step) => {
              const { label, definition } = stepMeaning(scale, step, wording, criteriaOf(offers.records));
              function choose() {
                setPart(index + 1);
                void write(() => [edit('risks', risk.id, { [scale]: step })]);
              }
              return { label, note: definition, checked: risk[scale] === step, choose };
            })}
          />
        ))}
        <KeyedChoices
          title={t('measures.many')}
          role="checkbox"
          hasKeys={hasKeys && part === measuresPart}
          choices={measuresFor(risk, offers).map(({ id, exists, values }) => ({
            label: values.title,
            note: exists ? values.ref : t('workshop.rating.newMeasure'),
            checked: risk.measureIds.includes(id),
            choose: () => toggle(id),
          }))}
        >
          <Button
            variant="link"
            icon="add"
            label={t('workshop.rating.otherMeasure')}
            onPress={() => setPicking(true)}
          />
        </KeyedChoices>
      </Columns>
      <Text variant="caption">
        {t(isPhone || !hasKeys ? 'workshop.rating.saved' : 'workshop.rating.keys')}
      </Text>
      {picking && (
        <LinkPicker
          multiple
          title={t('measures.many')}
          targets={measureTargets}
          createWith={{ responsibleId: offers.ownerId }}
          chosen={risk.measureIds}
          onPick={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </Scroll>
  );
}
