import { memoryDatabase } from '@/dev/memoryStorage';
import { Scenario } from '@/dev/Scenario';
import { cached } from '@/domain/collections';

import type { Transport } from '../support/apiClient';
import { Device, lost } from '../support/Device';
import { directServer } from '../support/server';

const start = new Scenario().now.getTime();
const day = 86_400_000;

/** Mulberry32. */
function seeded(seed: number) {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let mixed = Math.imul(seed ^ (seed >>> 15), 1 | seed);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** A licensed organisation with three officers, and the storage of a device on which each has signed in. */
export async function prepare() {
  const clock = { now: start };
  const server = await directServer({ now: () => new Date(clock.now) });
  const reader = await server.signInAs('officer');
  await reader.call('POST /licence/activate', { key: 'TEST-VALID' });
  const disks = [];
  for (const login of [server.logins.officer, server.logins.auditor, server.logins.management]) {
    if (login.userId !== reader.userId)
      await reader.call('PATCH /accounts/:userId', { role: 'officer' }, { userId: login.userId });
    disks.push((await new Device(server.transport).signIn(login)).services.databases);
  }
  return { server, clock, reader, disks, fresh: server.store.snapshot() };
}

/** Three devices and a server, with all that can go wrong between them. One seed always gives the same run. */
export class World {
  readonly random: () => number;
  readonly devices: Device[];
  /** Nothing fails any more. */
  calm = false;
  wasRestored = false;
  /** What else happens while a request is under way. */
  meanwhile = async () => {};
  private readonly strays: (() => Promise<unknown>)[] = [];
  private readonly backups;
  /** For each device that is about to crash, how many writes it has left. */
  private readonly fuses = new Map<Device, number>();
  private idCount = 0;

  constructor(
    readonly setUp: Awaited<ReturnType<typeof prepare>>,
    seed: number,
  ) {
    this.random = seeded(seed);
    this.backups = [setUp.fresh];
    setUp.server.store.restore(setUp.fresh);
    setUp.clock.now = start;
    this.devices = setUp.disks.map((disk) => this.deviceWith(structuredClone(disk)));
  }

  chance = (share: number) => !this.calm && this.random() < share;
  pick = <Item>(items: readonly Item[]) => items[Math.floor(this.random() * items.length)]!;
  newId = () => `id-${++this.idCount}`;

  /** The app dies in the middle of a sync, just before or just after one of its writes. */
  async crash(device: Device) {
    this.fuses.set(device, this.pick([0, 1, 2, 3]));
    await device.sync();
    await device.workspace.close();
    this.fuses.delete(device);
    await device.restart();
  }

  isDying = (device: Device) => this.fuses.has(device);

  /** A request from long ago arrives once more. */
  repeatRequest = () => this.pick(this.strays)?.();

  skewClocks(device: Device) {
    device.services.clock.moveTo(new Date(start + (this.random() - 0.5) * 10 * day));
    this.setUp.clock.now = Math.round(start + (this.random() - 0.5) * 0.5 * day);
  }

  backUp = () => this.backups.push(this.setUp.server.store.snapshot());

  restore() {
    this.setUp.server.store.restore(this.pick(this.backups));
    this.wasRestored = true;
  }

  private readonly line: Transport = async (route, request) => {
    const deliver = () => this.setUp.server.transport(route, request);
    if (!route.includes('/sync/')) return deliver();
    if (route.endsWith('push')) this.strays.push(deliver);
    if (this.chance(0.1)) return lost();
    const reply = await deliver();
    if (this.chance(0.3)) await this.meanwhile();
    return this.chance(0.15) ? lost() : reply;
  };

  private deviceWith(disk: Map<string, Map<string, string>>): Device {
    const openDatabase = (name: string) => {
      const database = memoryDatabase(cached(disk, name, () => new Map()));
      const setMany = async (entries: Record<string, string>) => {
        const left = this.fuses.get(device) ?? Infinity;
        if (this.isDying(device)) this.fuses.set(device, left - 1);
        if (left > 0 || (left === 0 && this.chance(0.5))) await database.setMany(entries);
        if (left <= 0) throw new Error('Crashed');
      };
      return { ...database, setMany };
    };
    const device: Device = new Device(this.line, { openDatabase, newId: this.newId });
    return device;
  }
}
