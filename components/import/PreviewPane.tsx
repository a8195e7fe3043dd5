import clsx from 'clsx';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useWidth, useWording } from '@/context/appearance';
import type { Answers } from '@/domain/import/Inquiry';
import type { ImportRequest, Preview } from '@/domain/import/preview';

import { CatalogueField, EditionReport } from './Catalogue';
import { LayoutNotices } from './LayoutNotices';
import { OutcomeTiles, useShownOutcome } from './OutcomeTiles';
import { Questions, Switches } from './Questions';
import { RowList } from './RowList';

interface Props {
  request: ImportRequest;
  preview: Preview;
  onChange: (request: ImportRequest) => void;
  onAssign: () => void;
}

export function PreviewPane({ request, preview, onChange, onAssign }: Props) {
  const { t } = useWording();
  const isWide = useWidth() !== 'phone';
  const { rows, questions, switches, catalogue, toCheck } = preview;
  const { records } = preview.plan;
  const [shown, setShown] = useShownOutcome(preview);
  const answer = (answers: Answers) => onChange({ ...request, answers: { ...request.answers, ...answers } });
  const hasChoices =
    catalogue !== undefined || questions.length + switches.length + toCheck.length + preview.gone.length > 0;

  return (
    <>
      <OutcomeTiles rows={rows} shown={shown} onChange={setShown} />
      <LayoutNotices request={request} preview={preview} onAssign={onAssign} />
      <View className={clsx('gap-4', isWide && 'flex-row items-start')}>
        {hasChoices && (
          <View className={clsx('gap-4', isWide && 'w-2/5')}>
            {catalogue !== undefined && (
              <CatalogueField
                value={request.catalogue ?? catalogue}
                onChange={(name) => onChange({ ...request, catalogue: name })}
              />
            )}
            <Questions questions={questions} onAnswer={answer} />
            <Switches switches={switches} onAnswer={answer} />
            {request.kind === 'controls' && <EditionReport preview={preview} />}
            {toCheck.length > 0 && (
              <Card title={t('importing.toCheck', { count: toCheck.length })}>
                <RowList rows={toCheck} records={records} withLines={!request.source.fixed} first={3} />
              </Card>
            )}
          </View>
        )}
        <View className={clsx(isWide && 'flex-1')}>
          {shown ? (
            <Card title={t(`importing.outcomes.${shown}`)}>
              <RowList key={shown} rows={rows[shown]} records={records} withLines={!request.source.fixed} />
            </Card>
          ) : (
            <Notice tone="warning" text={t('importing.noRows')} />
          )}
        </View>
      </View>
    </>
  );
}
