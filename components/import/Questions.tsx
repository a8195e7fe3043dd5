import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import type { Answers, Question, Switch } from '@/domain/import/Inquiry';
import { isKind } from '@/domain/records/descriptions';

import { Grid } from './Grid';
import { recordCount } from './recordCount';

type OnAnswer = (answers: Answers) => void;

const questionsAhead = 30;

export function Questions({ questions, onAnswer }: { questions: readonly Question[]; onAnswer: OnAnswer }) {
  const { t } = useWording();
  const isOpen = ({ answer }: Question) => answer === undefined;
  const optional = questions.filter(
    (question) => isOpen(question) && question.options.some(({ value }) => value === null),
  );
  const leaveEmpty = () => onAnswer(Object.fromEntries(optional.map(({ key }) => [key, null])));

  // A column of free text raises a question for every row, so further ones appear as these are answered.
  const next = new Set(questions.filter(isOpen).slice(0, questionsAhead));
  const asked = questions.filter(
    (question, index) => index < questionsAhead || next.has(question) || (question.answer ?? null) !== null,
  );
  const hasProposal = ({ proposed }: Question) => Number(proposed !== undefined);

  return (
    <Card
      title={t('importing.questionsTitle')}
      aside={
        optional.length > 1 && (
          <Button variant="link" label={t('importing.leaveRestEmpty')} onPress={leaveEmpty} />
        )
      }
    >
      <Grid>
        {asked
          .sort((one, other) => hasProposal(one) - hasProposal(other))
          .map(({ key, text, options, answer }) => (
            <Select
              key={key}
              label={text}
              options={options}
              value={answer}
              onChange={(value) => onAnswer({ [key]: value ?? null })}
            />
          ))}
      </Grid>
    </Card>
  );
}

export function Switches({ switches, onAnswer }: { switches: readonly Switch[]; onAnswer: OnAnswer }) {
  const wording = useWording();
  const { t } = wording;
  const labelOf = ({ key, names: { length: count } }: Switch) =>
    isKind(key)
      ? t('importing.create', { records: recordCount(key, count, wording) })
      : t(`importing.exceptions.${key}`, { count });

  return (
    <Grid>
      {switches.map((each) => (
        <View key={each.key} className="-mt-2">
          <Checkbox label={labelOf(each)} value={each.on} onChange={(on) => onAnswer({ [each.key]: on })} />
          <Text variant="caption" numberOfLines={2} className="pl-[38px]">
            {each.names.slice(0, 20).join(' · ')}
          </Text>
        </View>
      ))}
    </Grid>
  );
}
