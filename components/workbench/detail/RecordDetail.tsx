import { clsx } from 'clsx';
import { Fragment, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { AfterPaint } from '@/components/ui/AfterPaint';
import { BannerContext, Scroll, useGutter } from '@/components/ui/Page';
import { Tabs } from '@/components/ui/Tabs';
import { useWidth, useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import { entryOf, type Kind, type RecordOf } from '@/domain/records/types';
import { useHasDraft } from '@/hooks/useHasDraft';
import { useIsms } from '@/hooks/useIsms';
import { useParams } from '@/hooks/useParams';

import { RecordForm } from '../form/RecordForm';
import { SaveBar } from '../form/SaveBar';
import { useFrame } from '../register';
import { DetailHeader, type DetailHeaderProps } from './DetailHeader';

const formTab = 'details';

interface Props<K extends Kind> extends Omit<DetailHeaderProps, 'entry'> {
  kind: K;
  record: RecordOf<K> | undefined;
  onCreated?: (id: string) => void;
  actions?: ReactNode;
  /** The fields. */
  children: ReactNode;
}

/** One record: its header, the tabs that every record has, and its form. */
export function RecordDetail<K extends Kind>({
  kind,
  record,
  onCreated,
  actions,
  children,
  ...header
}: Props<K>) {
  const { t, number } = useWording();
  const { records } = useIsms();
  const { tabs, formSections } = useFrame();
  const [params, setParams] = useParams();
  const gutter = useGutter();
  const banner = useContext(BannerContext);
  const coversList = useWidth() === 'phone' && header.onClose !== undefined;
  const entry = record && entryOf(kind, record);
  const hasDraft = useHasDraft(kind, params.tab && record ? record.id : '');
  const tab = tabs.find(({ name }) => name === params.tab);

  return (
    <View role="region" aria-label={t('detail.details')} className="flex-1">
      <View className={clsx('gap-1 pt-4', gutter)}>
        <DetailHeader entry={entry} {...header} />
        {coversList && banner}
        {entry && (
          <Tabs
            tabs={[
              { value: formTab, label: t('detail.details') },
              ...tabs.map(({ name, label, count }) => {
                const amount = count?.(entry, records) ?? 0;
                return { value: name, label: present([t(label), amount > 0 && number(amount)]).join(' · ') };
              }),
            ]}
            value={tab?.name ?? formTab}
            onChange={(name) => setParams({ tab: name === formTab ? undefined : name })}
          />
        )}
      </View>
      {entry && tab ? (
        <Fragment key={entry.record.id}>
          <Scroll>
            <tab.Content entry={entry} />
          </Scroll>
          {hasDraft && (
            <RecordForm kind={kind} record={record}>
              <SaveBar>{actions}</SaveBar>
            </RecordForm>
          )}
        </Fragment>
      ) : (
        <RecordForm key={record?.id} kind={kind} record={record} onCreated={onCreated}>
          <Scroll>
            {children}
            <AfterPaint>
              {formSections.map((Section, index) => (
                <Section key={index} />
              ))}
            </AfterPaint>
          </Scroll>
          <SaveBar>{actions}</SaveBar>
        </RecordForm>
      )}
    </View>
  );
}
