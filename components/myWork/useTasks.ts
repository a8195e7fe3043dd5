import { useMemo } from 'react';

import { isDay } from '@/domain/calendar';
import { overseesAll, waitsFor } from '@/domain/myWork/task';
import { allTasks } from '@/domain/myWork/tasks';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useParams } from '@/hooks/useParams';

/** The tasks as the address narrows them: by person, then by type, then by day. */
export function useTasks() {
  const isms = useIsms();
  const actor = useActor();
  const [params, filter] = useParams();
  const { type } = params;
  const day = params.day && isDay(params.day) ? params.day : undefined;
  const person =
    overseesAll(actor) && params.person !== actor.id ? isms.records.get('users', params.person) : actor;

  const lists = useMemo(() => {
    const ofAnyType = allTasks(isms).filter((task) => !person || waitsFor(task, person));
    const onAnyDay = type ? ofAnyType.filter((task) => task.type === type) : ofAnyType;
    return { ofAnyType, onAnyDay, tasks: day ? onAnyDay.filter(({ due }) => due === day) : onAnyDay };
  }, [isms, person, type, day]);

  return { ...lists, personId: person?.id, type, day, filter, key: [person?.id, type, day].join() };
}

export type TaskView = ReturnType<typeof useTasks>;
