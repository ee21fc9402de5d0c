import { type CapturedPush, getCaptures, waitForCapture } from './captures';
import { requestApi } from './http';
import { runDevCommand, type ServerProcesses } from './serverProcesses';
import { type Login, TestStaff } from './staff';
import { TestStore } from './store';

type StoreOptions = { name?: string; inboundAddress?: string; hasWebhook?: boolean };
type StaffOptions = { stores: TestStore[]; name?: string; role?: 'agent' | 'lead' };

/** The logins that `loadDemoData` creates. */
export const DEMO_LOGINS = {
  lead: { email: 'lead@example.com' },
  agent: { email: 'agent@example.com' },
  secondAgent: { email: 'agent2@example.com' },
  emptyLead: { email: 'empty@example.com' },
  nonStaff: { email: 'nonstaff@example.com' },
} satisfies Record<string, Login>;

const buildEmail = (name: string) => `${name.toLowerCase().replace(/\W+/g, '.')}@example.com`;

/** Everything outside the app: the operator, the stores and the fakes. */
export class Backend {
  constructor(private readonly processes: ServerProcesses) {}

  async createStore({ name = 'Store A', ...options }: StoreOptions = {}): Promise<TestStore> {
    const { id, intakeKey } = await requestApi<TestStore>('POST', '/dev/e2e/stores', {
      json: { name, ...options },
    });
    return new TestStore(id, name, intakeKey);
  }

  /** The address derives from `name`, so each user in a test needs a different one. */
  async createStaff({ stores, name = 'Test Agent', role = 'agent' }: StaffOptions) {
    const email = buildEmail(name);
    const { id } = await requestApi<{ id: string }>('POST', '/dev/e2e/logins', {
      json: { email, name, role, storeIds: stores.map((store) => store.id) },
    });
    return new TestStaff(id, name, email);
  }

  async createNonStaffAccount(): Promise<Login> {
    const name = 'Test Visitor';
    const email = buildEmail(name);
    await requestApi('POST', '/dev/e2e/logins', {
      json: { email, name, role: null, storeIds: [] },
    });
    return { email };
  }

  /** Call this before creating any store. */
  loadDemoData(): Promise<void> {
    return requestApi('POST', '/dev/e2e/demo-data');
  }

  /** Runs the operator CLI and returns its output. */
  runCli(...args: string[]): Promise<string> {
    return runDevCommand('cli', ...args);
  }

  getCaptures = getCaptures;
  waitForMail = (count = 1) => waitForCapture('mails', count);
  waitForPush = (count = 1) => waitForCapture('pushes', count);
  waitForWebhook = (count = 1) => waitForCapture('webhooks', count);

  /** A closed app gets the tap when it next starts. */
  tapPush(push: CapturedPush): Promise<void> {
    return requestApi('POST', `/dev/pushes/${push.id}/tap`);
  }

  /** `text` replaces the canned draft. */
  setAiMode(mode: 'text' | 'slow' | 'timeout' | 'error', text?: string): Promise<void> {
    return requestApi('PUT', '/dev/ai', { json: { mode, text } });
  }

  killApi = () => this.processes.killApi();
  startApi = () => this.processes.startApi();
}
