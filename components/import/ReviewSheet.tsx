import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Tabs } from '@/components/ui/Tabs';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { unique } from '@/domain/collections';
import { isOpen } from '@/domain/import/Inquiry';
import { type ImportRequest, outcomes } from '@/domain/import/preview';
import { errorInWords } from '@/domain/wording/errors';
import { useWrite } from '@/hooks/useWrite';

import { LayoutForm } from './LayoutForm';
import { PreviewPane } from './PreviewPane';
import { createProgress, Progress } from './Progress';
import { recordCount } from './recordCount';
import { usePreview } from './usePreview';

interface Props {
  title: string;
  request: ImportRequest;
  onChange: (request: ImportRequest) => void;
  onBack: () => void;
  onClose: () => void;
}

const tabs = ['preview', 'columns'] as const;

export function ReviewSheet({ title, request, onChange, onBack, onClose }: Props) {
  const wording = useWording();
  const { t, number } = wording;
  const write = useWrite();
  const [tab, setTab] = useState<(typeof tabs)[number]>('preview');
  const [progress] = useState(createProgress);
  const [isSaving, setSaving] = useState(false);
  const { preview, error, isCurrent } = usePreview(request, progress.setState, isSaving);
  const { kind, source, layout } = request;
  const written = preview ? preview.rows.new.length + preview.rows.changed.length : 0;
  const open = preview?.questions.filter(isOpen).length ?? 0;

  async function confirm() {
    if (!preview) return;
    const counts = outcomes
      .filter((outcome) => preview.rows[outcome].length > 0)
      .map((outcome) => `${t(`importing.outcomes.${outcome}`)}: ${number(preview.rows[outcome].length)}`);
    const done = t('importing.done', { records: recordCount(kind, written, wording) });
    setSaving(true);
    if (await write(preview.plan, done, counts.join(' · '), progress.setState)) return onClose();
    setSaving(false);
    progress.setState(0);
  }

  const choose = (next: ImportRequest) => isSaving || onChange(next);

  return (
    <Sheet
      fill
      size="large"
      title={title}
      subtitle={unique([source.name, layout.table.name]).join(' · ')}
      onClose={onClose}
      footer={
        <>
          {open > 0 && (
            <Text role="status" variant="label" color="warning" className="grow basis-72">
              {t('importing.open', { count: open })}
            </Text>
          )}
          <Button label={t('common.back')} disabled={isSaving} onPress={onBack} />
          <Button
            variant="primary"
            icon="download-outline"
            label={written > 0 ? t('importing.confirm', { count: written }) : t('importing.action')}
            disabled={!isCurrent || written === 0 || open > 0}
            onPress={confirm}
          />
        </>
      }
    >
      {!source.fixed && (
        <View className="px-6">
          <Tabs
            tabs={tabs.map((value) => ({ value, label: t(`importing.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      <Progress label={t(isSaving ? 'importing.saving' : 'importing.checking')} progress={progress} />
      <ScrollView key={tab} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-6 pb-6">
        {error !== undefined && <Notice tone="danger" text={errorInWords(error, wording)} />}
        {tab === 'columns' && (
          <LayoutForm request={request} onChange={(next) => choose({ ...request, layout: next })} />
        )}
        {tab === 'preview' && preview && (
          <PreviewPane
            request={request}
            preview={preview}
            onChange={choose}
            onAssign={() => setTab('columns')}
          />
        )}
        {tab === 'preview' && !preview && !isCurrent && <Text color="faint">{t('importing.checking')}</Text>}
      </ScrollView>
    </Sheet>
  );
}
