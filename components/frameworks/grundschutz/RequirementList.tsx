import { useCallback, useRef, useState } from 'react';

import { OnShortcut } from '@/components/ui/OnShortcut';
import { Text } from '@/components/ui/Text';
import { VirtualList, type VirtualListRef } from '@/components/ui/VirtualList';
import { digitKeys } from '@/constants/shortcuts';
import { useWidth, useWording } from '@/context/appearance';
import { type CheckStatus, checkStatuses } from '@/domain/frameworks/grundschutz/requirementCheck';
import { answer, isAnswered, lackOf, type Requirement } from '@/domain/frameworks/grundschutz/requirements';
import { useIsms } from '@/hooks/useIsms';
import { useParams } from '@/hooks/useParams';
import { useShortcut } from '@/hooks/useShortcut';
import { useWrite } from '@/hooks/useWrite';

import { RequirementRow, type RowProps } from './RequirementRow';

interface Props {
  requirements: readonly Requirement[];
  readOnly: boolean;
}

/** Starts at the first unanswered requirement. Each answer is stored at once. */
export function RequirementList({ requirements, readOnly }: Props) {
  const { t } = useWording();
  const { records } = useIsms();
  const write = useWrite();
  const [{ id: openedId }, setParams] = useParams();
  const showsKeys = useWidth() !== 'phone' && !readOnly;
  const list = useRef<VirtualListRef>(null);
  const [cursorId, setCursorId] = useState(openedId ?? requirements.find((each) => !isAnswered(each))?.id);
  const cursor = Math.max(
    0,
    requirements.findIndex(({ id }) => id === (openedId ?? cursorId)),
  );
  const [initialIndex] = useState(cursor);
  const current = requirements[cursor];

  const onAnswer = useCallback<RowProps['onAnswer']>(
    (pair, status) => void write([answer(pair, status)]),
    [write],
  );
  const onDetails = useCallback<RowProps['onDetails']>(
    async (pair) => {
      setCursorId(pair.id);
      // A note or evidence may come before the answer, and needs a record to belong to.
      await write((context) =>
        context.records.get('requirementChecks', pair.id) ? [] : [answer(pair, null)],
      );
      setParams({ id: pair.id });
    },
    [write, setParams],
  );

  function move(by: number) {
    const next = requirements[cursor + by];
    if (!next) return;
    if (openedId) setParams({ asset: next.asset.id, id: next.check?.id });
    setCursorId(next.id);
    void list.current?.scrollToIndex({ index: cursor + by, viewPosition: 0.4, animated: false });
  }
  function answerAndMove(status: CheckStatus | undefined) {
    if (!current || !status) return;
    onAnswer(current, status);
    move(1);
  }
  useShortcut('ArrowDown', () => move(1));
  useShortcut('ArrowUp', () => move(-1));
  useShortcut('ArrowRight', () => current && (current.check ?? !readOnly) && onDetails(current));

  return (
    <>
      <VirtualList
        ref={list}
        items={requirements}
        keyOf={({ id }) => id}
        rowHeight={104}
        initialIndex={initialIndex}
        ownKeys="ArrowUp ArrowDown ArrowRight"
        renderItem={(requirement, index) => (
          <RequirementRow
            {...requirement}
            {...{ readOnly, onAnswer, onDetails }}
            lack={lackOf(requirement, records)}
            startsModule={requirement.control.section !== requirements[index - 1]?.control.section}
            isCurrent={showsKeys && index === cursor}
            onPoint={setCursorId}
          />
        )}
      />
      {showsKeys && (
        <Text variant="caption" className="border-t border-line px-4 py-2">
          {t('requirementChecks.keys')}
        </Text>
      )}
      {showsKeys &&
        digitKeys.map((key, index) => (
          <OnShortcut key={key} shortcut={key} run={() => answerAndMove(checkStatuses[index])} />
        ))}
    </>
  );
}
