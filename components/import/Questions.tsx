import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { type Answers, isOpen, type Question, type Switch } from '@/domain/import/Inquiry';
import { isKind } from '@/domain/records/descriptions';

import { recordCount } from './recordCount';

type OnAnswer = (answers: Answers) => void;

const questionsAhead = 30;

/** Those without a proposal come first. A column of free text raises one a row, so more appear as they are answered. */
function shownOf(questions: readonly Question[]): Question[] {
  const next = new Set(questions.filter(isOpen).slice(0, questionsAhead));
  const rank = ({ proposed }: Question) => Number(proposed !== undefined);
  return questions
    .filter((question, index) => index < questionsAhead || next.has(question) || question.answer != null)
    .sort((one, other) => rank(one) - rank(other));
}

export function Questions({ questions, onAnswer }: { questions: readonly Question[]; onAnswer: OnAnswer }) {
  const { t } = useWording();
  const optional = questions
    .filter(isOpen)
    .filter(({ options }) => options.some(({ value }) => value === null));
  return (
    <>
      {shownOf(questions).map(({ key, text, options, answer }) => (
        <Select
          key={key}
          label={text}
          options={options}
          value={answer}
          onChange={(value) => onAnswer({ [key]: value ?? null })}
        />
      ))}
      {optional.length > 1 && (
        <Button
          label={t('importing.leaveRestEmpty')}
          onPress={() => onAnswer(Object.fromEntries(optional.map(({ key }) => [key, null])))}
        />
      )}
    </>
  );
}

export function Switches({ switches, onAnswer }: { switches: readonly Switch[]; onAnswer: OnAnswer }) {
  const wording = useWording();
  const { t } = wording;
  const labelOf = ({ key, names: { length: count } }: Switch) =>
    isKind(key)
      ? t('importing.create', { records: recordCount(key, count, wording) })
      : t(`importing.exceptions.${key}`, { count });

  return switches.map((each) => (
    <View key={each.key}>
      <Checkbox label={labelOf(each)} value={each.on} onChange={(on) => onAnswer({ [each.key]: on })} />
      <Text variant="caption" numberOfLines={3} className="pl-[38px]">
        {each.names.slice(0, 30).join(' · ')}
      </Text>
    </View>
  ));
}
