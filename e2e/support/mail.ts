import { randomUUID } from 'node:crypto';

/** A valid PNG image of one pixel. */
export const PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

type MailFields = { subject: string; text: string; inReplyTo?: string; photoName?: string };

/** Returns a raw mail from the default requester. */
export function buildMail({ subject, text, inReplyTo, photoName }: MailFields): string {
  const photoPart = [
    '--part',
    'Content-Type: image/png',
    `Content-Disposition: attachment; filename="${photoName}"`,
    'Content-Transfer-Encoding: base64',
    '',
    PHOTO.toString('base64'),
  ];
  return [
    'From: Test Owner <owner@example.com>',
    'To: support@example.com',
    `Subject: ${subject}`,
    `Message-ID: <${randomUUID()}@example.com>`,
    ...(inReplyTo ? [`In-Reply-To: ${inReplyTo}`] : []),
    'MIME-Version: 1.0',
    'Content-Type: multipart/mixed; boundary=part',
    '',
    '--part',
    'Content-Type: text/plain; charset=utf-8',
    '',
    ...text.split('\n'),
    ...(photoName ? photoPart : []),
    '--part--',
    '',
  ].join('\r\n');
}
