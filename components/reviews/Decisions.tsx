import { View } from 'react-native';

import { ActionLines } from '@/components/actions/ActionLines';
import { RaiseButton } from '@/components/actions/RaiseButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { FieldError } from '@/components/ui/Labelled';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useEditor } from '@/components/workbench/form/editor';
import { formFor, useField } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { raiseFromDecision } from '@/domain/actions/raise';
import { mayAdd } from '@/domain/permissions/grants';
import { isEmpty } from '@/domain/records/values';
import { actionOf, type Decision } from '@/domain/reviews/review';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';

const { useValues } = formFor('reviews');

function DecisionAction({ decision }: { decision: Decision }) {
  const { text, actionId } = decision;
  const actor = useActor();
  const action = actionOf(decision, useEditor().id, useIsms().records);
  if (action) return <ActionLines actions={[action]} />;

  // Saving drops empty rows, so the stored decision is found by what it holds and not by its place.
  const isThis = (stored: Decision) => stored.text === text && stored.actionId === actionId;
  return (
    <RaiseButton
      kind="reviews"
      raise={(review, context) => raiseFromDecision(review, review.decisions.findIndex(isThis), context)}
      variant="link"
      disabled={isEmpty(text) || !mayAdd(actor, 'reviews')}
      className="-ml-2 self-start"
    />
  );
}

export function Decisions() {
  const { t } = useWording();
  const { decisions } = useValues('decisions');
  const { label, onChange, error, readOnly } = useField('decisions');

  return (
    <Card title={label}>
      {decisions.length === 0 && <Text variant="caption">{t('reviews.noDecisions')}</Text>}
      {decisions.map((decision, index) => {
        const name = t('reviews.decision', { number: index + 1 });
        const replaceWith = (...others: Decision[]) =>
          onChange(decisions.flatMap((each, at) => (at === index ? others : each)));
        return (
          <View key={index} role="group" aria-label={name}>
            <TextField
              multiline
              label={name}
              value={decision.text}
              onChange={(text) => replaceWith({ ...decision, text })}
              readOnly={readOnly}
              autoFocus={decision.text === '' && index === decisions.length - 1}
              trailing={
                !readOnly && (
                  <IconButton
                    icon="trash-outline"
                    label={t('common.remove', { name })}
                    onPress={replaceWith}
                  />
                )
              }
            />
            <View className="px-1">
              <DecisionAction decision={decision} />
            </View>
          </View>
        );
      })}
      <FieldError error={error} />
      {!readOnly && (
        <Button
          icon="add"
          label={t('reviews.addDecision')}
          onPress={() => onChange([...decisions, { text: '', actionId: null }])}
          className="self-start"
        />
      )}
    </Card>
  );
}
