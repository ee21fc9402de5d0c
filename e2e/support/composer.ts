import type { Page } from '@playwright/test';

export const getReplyInput = (page: Page) => page.getByRole('textbox', { name: 'Reply' });

export const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

export async function sendReply(page: Page, body: string): Promise<void> {
  await getReplyInput(page).fill(body);
  await getButton(page, 'Send').click();
}

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

export async function attachFiles(page: Page, source: string, files: TestFile[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add to message').click();
  await getButton(page, source).click();
  await (await fileChooser).setFiles(files);
}
