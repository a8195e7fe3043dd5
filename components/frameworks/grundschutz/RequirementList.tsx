import { useCallback, useRef, useState } from 'react';

import { OnShortcut } from '@/components/ui/OnShortcut';
import { Text } from '@/components/ui/Text';
import { VirtualList, type VirtualListRef } from '@/components/ui/VirtualList';
import { digitKeys } from '@/constants/shortcuts';
import { useWidth, useWording } from '@/context/appearance';
import { type CheckStatus, checkStatuses } from '@/domain/frameworks/grundschutz/requirementCheck';
import { answer, isAnswered, lackOf, type Requirement } from '@/domain/frameworks/grundschutz/requirements';
import { useCharacterKeys } from '@/hooks/useCharacterKeys';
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
  const hasDigits = useCharacterKeys();
  const list = useRef<VirtualListRef>(null);
  const [cursorId, showCursor] = useState(openedId ?? requirements.find((each) => !isAnswered(each))?.id);
  // Keys can come faster than the screen is drawn, and must not answer the same requirement twice.
  const keyedId = useRef(cursorId);
  const point = useCallback((id: string) => {
    keyedId.current = id;
    showCursor(id);
  }, []);
  const indexOf = (wanted?: string) =>
    Math.max(
      0,
      requirements.findIndex(({ id }) => id === wanted),
    );
  const cursor = indexOf(cursorId);
  const [initialIndex] = useState(cursor);

  const onAnswer = useCallback<RowProps['onAnswer']>(
    (pair, status) => void write([answer(pair, status)]),
    [write],
  );
  const onDetails = useCallback<RowProps['onDetails']>(
    async (pair) => {
      point(pair.id);
      // A note or evidence may come before the answer, and needs a record to belong to.
      await write((context) =>
        context.records.get('requirementChecks', pair.id) ? [] : [answer(pair, null)],
      );
      setParams({ id: pair.id });
    },
    [point, write, setParams],
  );

  function move(by: number) {
    const index = indexOf(keyedId.current) + by;
    const next = requirements[index];
    if (!next) return;
    if (openedId) setParams({ asset: next.asset.id, id: next.check?.id });
    point(next.id);
    void list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  }
  function answerAndMove(status: CheckStatus | undefined) {
    const current = requirements[indexOf(keyedId.current)];
    if (!current || !status) return;
    onAnswer(current, status);
    move(1);
  }
  function openCurrent() {
    const current = requirements[indexOf(keyedId.current)];
    if (current && (current.check || !readOnly)) onDetails(current);
  }
  useShortcut('ArrowDown', () => move(1));
  useShortcut('ArrowUp', () => move(-1));
  useShortcut('ArrowRight', openCurrent);

  return (
    <>
      <VirtualList
        ref={list}
        items={requirements}
        keyOf={({ id }) => id}
        rowHeight={144}
        initialIndex={initialIndex}
        ownKeys="ArrowUp ArrowDown ArrowRight"
        renderItem={(requirement, index) => (
          <RequirementRow
            {...requirement}
            {...{ readOnly, onAnswer, onDetails }}
            lack={lackOf(requirement, records)}
            startsModule={requirement.control.section !== requirements[index - 1]?.control.section}
            isCurrent={showsKeys && index === cursor}
            onPoint={point}
          />
        )}
      />
      {showsKeys && hasDigits && (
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
