import { expect, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the topmost screen or sheet, whose elements come last in the page. */
export class Controls {
  constructor(private readonly page: Page) {}

  find(role: Role, name?: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  press = (name: string | RegExp, role: Role = 'button') => this.find(role, name).click();
  fill = (name: string, text: string) => this.find('textbox', name).fill(text);
  search = (text: string) => this.find('searchbox').fill(text);
  openTab = (name: string) => this.press(new RegExp(`^${name}`), 'tab');

  /** Goes through the search, which also finds rows that are finished or not rendered. */
  async openTicket(ticketNumber: number): Promise<void> {
    await this.search(`#${ticketNumber}`);
    await this.page.getByText(`#${ticketNumber} · `).click();
  }

  async closeSheet(): Promise<void> {
    const title = await this.find('dialog').getAttribute('aria-label');
    await this.press('Close');
    await expect(this.find('dialog', title!)).toBeHidden();
  }
}
