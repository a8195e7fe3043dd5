import { accept } from '@/domain/risks/signing';
import { differencesOf } from '@/domain/sync/merge';

import type { Device } from '../support/Device';
import type { World } from './World';

/** Each user writes ever later notes into a field of their own, and all add to one list. */
export const noteFields = ['title', 'description', 'existingControls'] as const;

/** What three people do, and what they have been shown as saved. */
export class Users {
  readonly saved = new Map<string, { measureIds: string[]; notes: Record<string, string> }>();
  readonly signers = new Map<string, string>();
  conflicts = 0;
  /** Conflicts with a version that the same user sent. */
  selfConflicts = 0;
  private count = 0;

  constructor(private readonly world: World) {}

  async edit(device: Device) {
    const { world } = this;
    const risk = world.chance(0.15) ? undefined : world.pick(device.records.stored('risks').stored);
    const id = risk?.id ?? world.newId();
    const mark = String(++this.count).padStart(4, '0');
    const note = { [noteFields[world.devices.indexOf(device)]!]: mark };
    await device.set('risks', id, {
      ...note,
      measureIds: [...(risk?.measureIds ?? []), mark],
      deleted: world.chance(0.1),
      resLikelihood: 1,
      resImpact: world.pick([1, 2]),
    });
    const before = this.saved.get(id);
    this.saved.set(id, {
      measureIds: [...(before?.measureIds ?? []), mark],
      notes: { ...before?.notes, ...note },
    });
  }

  async sign({ records, workspace }: Device) {
    const risk = this.world.pick(records.all('risks'));
    if (!risk) return;
    const [change] = await workspace.writer.write((context) => [accept(risk, 'Bearable', context)]);
    this.signers.set(change!.after.id, workspace.info.userId);
  }

  /** Takes the preselection. Only where both sides changed a note, as after a restore, do they pick the later. */
  async resolveConflicts(device: Device) {
    for (const id of device.status.conflict) {
      const conflict = device.conflictOf(id);
      const notes = differencesOf(conflict).filter(
        ({ name, contested }) => contested && noteFields.some((each) => each === name),
      );
      this.conflicts += 1;
      if (conflict.theirs.updatedBy === device.workspace.info.userId) this.selfConflicts += 1;
      await device.resolve(
        id,
        Object.fromEntries(
          notes.map(({ name, values }) => [name, values.mine! > values.theirs! ? 'mine' : 'theirs']),
        ),
      );
    }
  }
}
