import { DEMO_LOGINS, expect, test as baseTest } from '../../support';
import { TestStaff } from '../../support/staff';
import { Controls } from './controls';
import { ScreenRecorder } from './screenRecorder';
import { createVariantSwitch, DEFAULT_VARIANT } from './variants';

export { API_URL, DEMO_LOGINS } from '../../support';

export const OUTAGE_SUBJECT = 'Card terminal declines every payment';

type Demo = {
  lead: TestStaff;
  agent: TestStaff;
  getTicketId: (ticketNumber: number) => Promise<string>;
};

type TestFixtures = { screens: ScreenRecorder; controls: Controls; demo: Demo };

export const test = baseTest.extend<TestFixtures, { violations: string[] }>({
  // Checked once at the end, because Playwright restarts the servers after each failed test.
  violations: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const violations: string[] = [];
      await provide(violations);
      expect(violations, 'accessibility violations').toEqual([]);
    },
    { scope: 'worker' },
  ],

  screens: async ({ page, violations }, provide) => {
    const switchVariant = await createVariantSwitch(page);
    await switchVariant(DEFAULT_VARIANT);
    await provide(new ScreenRecorder(page, switchVariant, violations));
  },

  controls: ({ page }, provide) => provide(new Controls(page)),

  demo: async ({ backend }, provide) => {
    await backend.loadDemoData();
    const lead = new TestStaff('', '', DEMO_LOGINS.lead.email);
    const agent = new TestStaff('', '', DEMO_LOGINS.agent.email);
    async function getTicketId(ticketNumber: number): Promise<string> {
      const path = `/tickets?query=%23${ticketNumber}`;
      return (await lead.request<{ items: { id: string }[] }>('GET', path)).items[0]!.id;
    }
    await provide({ lead, agent, getTicketId });
  },
});
