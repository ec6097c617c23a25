import { refreshDays } from './content/days';
import { Http, type Network } from './session/http';
import { Session, SESSION_KEY, type Secrets } from './session/session';
import type { Sql } from './store/sql';
import { Store } from './store/store';
import { exchange } from './sync/exchange';
import { SyncScheduler } from './sync/scheduler';

/** All that the client needs of its device, so that two devices fit in one test. */
export interface Device extends Network {
  database: Sql;
  secrets: Secrets;
  now(): number;
  newId(): string;
}

/** The app without a screen. */
export interface Client {
  store: Store;
  session: Session;
  sync: SyncScheduler;
  /** For calls that need no account; `session.call` makes the others. */
  http: Http;
  now(): number;
  newId(): string;
}

export async function openClient(device: Device): Promise<Client> {
  const { now, newId } = device;
  const store = await Store.open(device.database, now);
  const http = new Http(device);
  const session = await Session.open(store, http, device.secrets);
  const sync = new SyncScheduler(async () => {
    const contentVersion = session.state.status === 'member' ? await exchange(store, session) : undefined;
    await refreshDays(store, http, now(), contentVersion);
  });
  store.subscribe((topics) => {
    if (session.state.status === 'member' && (topics.has('queued') || topics.has(SESSION_KEY))) sync.nudge();
  });
  return { store, session, sync, http, now, newId };
}
