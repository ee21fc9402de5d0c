import { expect } from '@playwright/test';

import { requestApi } from './http';

export type CapturedMail = {
  recipients: string[];
  sender: string;
  replyTo: string | null;
  subject: string;
  messageId: string;
  text: string;
  attachmentNames: string[];
  raw: string;
};

export type CapturedPush = {
  id: string;
  userId: string;
  ticketId: string | null;
  title: string;
  body: string;
  isUrgent: boolean;
  badgeCount: number | null;
};

export type CapturedWebhook = { headers: Record<string, string>; body: string };

/** Each list is oldest first. */
export type Captures = {
  mails: CapturedMail[];
  pushes: CapturedPush[];
  webhooks: CapturedWebhook[];
};

export function getCaptures(): Promise<Captures> {
  return requestApi('GET', '/dev/captures');
}

/** Waits until `kind` has at least `count` captures, and returns the one at that position. */
export async function waitForCapture<Kind extends keyof Captures>(
  kind: Kind,
  count: number,
): Promise<Captures[Kind][number]> {
  const getCount = async () => (await getCaptures())[kind].length;
  await expect.poll(getCount, `number of captured ${kind}`).toBeGreaterThanOrEqual(count);
  return (await getCaptures())[kind][count - 1]!;
}
