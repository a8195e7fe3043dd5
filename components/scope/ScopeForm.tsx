import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AfterPaint } from '@/components/ui/AfterPaint';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formFor } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { isEmpty, isFilled } from '@/domain/records/values';

const { Field, useValues } = formFor('scope');

function Part({
  name,
  children,
}: {
  name: 'scope' | 'context' | 'parties' | 'frameworks';
  children: ReactNode;
}) {
  const { t } = useWording();
  return (
    <View className="gap-4 pb-3">
      <View className="gap-0.5 px-1">
        <Text role="heading" variant="heading">
          {t(`scope.parts.${name}.title`)}
        </Text>
        <Text variant="caption">{t(`scope.parts.${name}.help`)}</Text>
      </View>
      {children}
    </View>
  );
}

function ExclusionNotice() {
  const { t } = useWording();
  const { exclusions, exclusionReason } = useValues('exclusions', 'exclusionReason');
  return (
    isFilled(exclusions) && isEmpty(exclusionReason) && <Notice text={t('scope.exclusionNeedsReason')} />
  );
}

export function ScopeForm() {
  return (
    <>
      <Part name="scope">
        <Field name="statement" />
        <Field name="interfaces" />
        <Columns minWidth={280}>
          <Field name="exclusions" />
          <Field name="exclusionReason" />
        </Columns>
        <ExclusionNotice />
      </Part>
      <Part name="context">
        <Columns minWidth={280}>
          <Field name="issuesInt" />
          <Field name="issuesExt" />
        </Columns>
        <Field name="climateRelevant" />
      </Part>
      <AfterPaint>
        <Part name="parties">
          <Field name="parties" />
        </Part>
        <Part name="frameworks">
          <Field name="frameworks" />
        </Part>
      </AfterPaint>
    </>
  );
}
