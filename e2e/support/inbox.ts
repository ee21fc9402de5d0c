import type { Locator, Page } from '@playwright/test';

/** The accessible name of an Inbox row states each of its fields. */
export function getRow(page: Page, subject: string): Locator {
  return page.getByRole('button', { name: `${subject}, from` });
}

/** Returns the subjects from top to bottom. Recycled rows are not in that order in the DOM. */
export async function sortByPosition(page: Page, subjects: string[]): Promise<string[]> {
  const rows = await Promise.all(
    subjects.map(async (subject) => ({ subject, box: await getRow(page, subject).boundingBox() })),
  );
  return rows.sort((a, b) => a.box!.y - b.box!.y).map(({ subject }) => subject);
}

export async function scrollList(page: Page, deltaY: number): Promise<void> {
  await page.getByTestId('ticket-list').evaluate((list, top) => list.scrollBy({ top }), deltaY);
}
