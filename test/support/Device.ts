import { type AxiosAdapter, AxiosError } from 'axios';

import { memoryStorage } from '@/dev/memoryStorage';
import { keysOf } from '@/domain/collections';
import type { Kind } from '@/domain/records/types';
import { type Choices, chosenValues, differencesOf } from '@/domain/sync/merge';
import { edit, type EditValues } from '@/domain/writing/edit';
import { createHttp } from '@/lib/backend/httpBackend';
import type { Services } from '@/lib/services';
import { endpoints } from '@/server/endpoints';
import { createStores, startStores } from '@/store/stores';

import type { Transport } from './apiClient';
import { testNetwork, testServices } from './services';

export const address = 'https://isms.test';

const patterns = keysOf(endpoints).map(
  (route) => [route, new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`)] as const,
);

/** What a transport throws where a request or its reply gets lost. */
export const lost = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

/** Hands axios's requests to a transport, so that all of the app's backend runs and no socket is opened. */
const adapterFor =
  (transport: Transport): AxiosAdapter =>
  async (config) => {
    const called = `${config.method!.toUpperCase()} ${config.url}`;
    const [route, pattern] = patterns.find(([, each]) => each.test(called))!;
    const sent =
      config.data instanceof ArrayBuffer
        ? new Uint8Array(config.data)
        : config.data && JSON.parse(config.data);
    const { status, body: data } = await transport(route, {
      token: (config.headers.Authorization as string)?.replace('Bearer ', ''),
      input: config.params ?? sent,
      params: { ...pattern.exec(called)!.groups },
    });
    const response = { status, data, config, statusText: '', headers: {} };
    if (config.validateStatus!(status)) return response;
    throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, undefined, response);
  };

/** The app without its screens. It syncs only when told to. */
export class Device {
  readonly services;
  stores: ReturnType<typeof createStores>;
  offline = false;
  /** Stands between this device and the server for the next call of a route. */
  private readonly detours = new Map<string, (pass: () => ReturnType<Transport>) => ReturnType<Transport>>();

  constructor(transport: Transport, own: Partial<Omit<Services, 'clock'>> = {}) {
    const adapter = adapterFor((route, request) => {
      if (this.offline) return lost();
      const detour = this.detours.get(route) ?? ((pass) => pass());
      this.detours.delete(route);
      return detour(() => transport(route, request));
    });
    const base = testServices({
      ...memoryStorage(),
      network: { ...testNetwork, connect: createHttp({ adapter }) },
    });
    this.services = { ...base, ...own };
    this.stores = createStores(this.services);
  }

  get launch() {
    return this.stores.launch.getState();
  }

  get workspace() {
    const { stage } = this.launch;
    if (stage.name !== 'open') throw new Error(`The app is at ${stage.name}`, { cause: stage });
    return stage.workspace;
  }

  get records() {
    return this.workspace.isms.getState().records;
  }

  get status() {
    return this.workspace.sync!.status.getState();
  }

  async signIn({ username, password }: { username: string; password: string }) {
    await this.launch.signIn({ address, username, password });
    return this.opened();
  }

  /** Whatever was not stored is gone. */
  async restart() {
    if (this.launch.stage.name === 'open') await this.workspace.close();
    this.stores = createStores(this.services);
    await startStores(this.stores);
    return this.opened();
  }

  async opened() {
    const { sync } = this.workspace;
    sync?.stop();
    await sync?.run();
    return this;
  }

  once(...[route, detour]: Parameters<Device['detours']['set']>) {
    this.detours.set(route, detour);
  }

  sync = () => this.workspace.sync!.run();
  stateOf = (id: string) => this.workspace.sync!.stateOf(id);
  conflictOf = (id: string) => this.workspace.sync!.conflictOf(id)!;
  get = <K extends Kind>(kind: K, id: string) => this.records.stored(kind).get(id)!;

  async set<K extends Kind>(kind: K, id: string, values: EditValues<K>) {
    await this.workspace.writer.write([edit(kind, id, values)]);
    return this.get(kind, id);
  }

  add = <K extends Kind>(kind: K, values: EditValues<K> = {}) =>
    this.set(kind, this.services.newId(), values);

  /** Confirms the chooser, with its preselection wherever no side is named. */
  resolve(id: string, choices?: Choices) {
    const conflict = this.conflictOf(id);
    return this.workspace.sync!.resolve(conflict, chosenValues(differencesOf(conflict), choices));
  }
}
