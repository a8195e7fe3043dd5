import { clsx } from 'clsx';

import { ApproveSheet } from '@/components/approvals/ApproveSheet';
import { ReportSheet } from '@/components/incidents/ReportSheet';
import { SignatureSheet } from '@/components/risks/SignatureSheet';
import { Button } from '@/components/ui/Button';
import { useShowDialog } from '@/components/ui/DialogHost';
import { Icon } from '@/components/ui/Icon';
import { useWidth, useWording } from '@/context/appearance';
import { monthsLater } from '@/domain/calendar';
import type { Task } from '@/domain/myWork/task';
import { mayAdd, mayEdit } from '@/domain/permissions/grants';
import { isEmpty } from '@/domain/records/values';
import { criteriaOf } from '@/domain/risks/criteria';
import { type Edit, edit } from '@/domain/writing/edit';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';
import type { TextKey } from '@/locales';

import { RootCauseSheet, VerifySheet } from './ActionSheets';

/** The row keeps its place for this long, or a double tap would also finish the task that moves up. */
const doubleTapTime = () => new Promise((resume) => setTimeout(resume, 300));

/** The button that usually ends a task. Those that take work in their own form have none. */
export function UsualStep({ task, title }: { task: Task; title: string }) {
  const { t, date } = useWording();
  const { records, today } = useIsms();
  const actor = useActor();
  const write = useWrite();
  const showDialog = useShowDialog();
  const isDesk = useWidth() === 'desk';
  const mayChange = task.entry !== undefined && mayEdit(actor, task.entry, records);

  const button = (label: TextKey, onPress: () => unknown, isAllowed = mayChange) => (
    <Button
      label={t(label)}
      name={`${t(label)}: ${title}`}
      disabled={!isAllowed}
      onPress={onPress}
      className={clsx('my-3', isDesk && 'min-w-[7.5rem]')}
    />
  );
  const sheetButton = (label: TextKey, sheet: Parameters<typeof showDialog>[0], isAllowed?: boolean) =>
    button(label, () => showDialog(sheet), isAllowed);
  const writeButton = (label: TextKey, change: Edit, done: string) =>
    button(label, () => doubleTapTime().then(() => write([change], done, title)));
  const doneButton = (kind: 'measures' | 'actions', id: string, done: TextKey = 'myWork.finished') =>
    writeButton('myWork.steps.done', edit(kind, id, { status: 'done' }), t(done));

  switch (task.type) {
    case 'measure': {
      const { id, recurrence } = task.entry.record;
      return doneButton('measures', id, recurrence ? 'myWork.finishedRound' : undefined);
    }
    case 'action': {
      const action = task.entry.record;
      return action.kind === 'corrective' && isEmpty(action.rootCause)
        ? sheetButton('myWork.steps.done', (close) => <RootCauseSheet action={action} onClose={close} />)
        : doneButton('actions', action.id);
    }
    case 'verify':
      return sheetButton('myWork.steps.verify', (close) => (
        <VerifySheet action={task.entry.record} onClose={close} />
      ));
    case 'document': {
      const reviewDate = monthsLater(today, criteriaOf(records).reviewMonths);
      const done = t('myWork.nextReview', { date: date(reviewDate) });
      return writeButton(
        'myWork.steps.reviewed',
        edit('documents', task.entry.record.id, { reviewDate }),
        done,
      );
    }
    case 'accept':
    case 'renew':
      return sheetButton(
        `myWork.steps.${task.type}`,
        (close) => <SignatureSheet riskId={task.entry.record.id} onClose={close} />,
        mayAdd(actor, 'acceptances'),
      );
    case 'approve':
      return sheetButton(
        'approvals.approve',
        (close) => <ApproveSheet subject={task.subject} onClose={close} />,
        mayAdd(actor, 'approvals'),
      );
    case 'report':
      return sheetButton('incidents.logReport', (close) => (
        <ReportSheet incidentId={task.entry.record.id} deadline={task.deadline} onClose={close} />
      ));
    default:
      return <Icon name="chevron-forward" size={16} />;
  }
}
