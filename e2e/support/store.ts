import type { Ticket } from '@/api';

import { requestApi } from './http';

export type IntakeResult = { ticketId: string; ticketNumber: number; messageId: string };

export type IntakeFields = {
  requester?: { name?: string; contact?: string; kind?: Ticket['requesterKind'] };
  subject?: string;
  body?: string;
  priority?: Ticket['priority'];
  channel?: Ticket['channel'];
  /** Makes the request a reply on that ticket. */
  ticketNumber?: number;
  externalId?: string;
};

const DEFAULT_REQUESTER = { name: 'Test Owner', contact: 'owner@example.com', kind: 'owner' };

/** A store, acting through its intake key. */
export class TestStore {
  constructor(
    readonly id: string,
    readonly name: string,
    readonly intakeKey: string,
  ) {}

  postRequest({ requester, ...fields }: IntakeFields = {}): Promise<IntakeResult> {
    const json = {
      requester: { ...DEFAULT_REQUESTER, ...requester },
      subject: fields.ticketNumber ? undefined : 'Receipt printer is offline',
      body: 'It shows a red light.',
      ...fields,
    };
    return requestApi('POST', '/intake', { json, bearerToken: this.intakeKey });
  }

  postMail(rawMail: string): Promise<IntakeResult> {
    return requestApi('POST', '/intake/email', {
      body: rawMail,
      contentType: 'message/rfc822',
      bearerToken: this.intakeKey,
    });
  }
}
