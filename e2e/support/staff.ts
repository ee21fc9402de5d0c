import { randomUUID } from 'node:crypto';

import type { Message, Ticket } from '@/api';
import type { Tokens } from '@/api/oauth';

import { requestApi } from './http';

export type Login = { email: string };
export type Credentials = { password: string; oneTimeCode: string };

/** Returns the password and an unused code. */
export function issueCredentials({ email }: Login): Promise<Credentials> {
  return requestApi('POST', '/dev/e2e/credentials', { json: { email } });
}

/** Starts a session without the hosted login. */
export function issueTokens({ email }: Login): Promise<Tokens> {
  return requestApi('POST', '/dev/e2e/tokens', { json: { email } });
}

/** A staff user acting over HTTP, in a session apart from the app's. */
export class TestStaff {
  private tokens?: Tokens;

  constructor(
    readonly id: string,
    readonly name: string,
    readonly email: string,
  ) {}

  async request<Result = void>(method: string, path: string, json?: unknown): Promise<Result> {
    this.tokens ??= await issueTokens(this);
    return requestApi(method, path, { json, bearerToken: this.tokens.accessToken });
  }

  getTicket(ticketId: string): Promise<Ticket> {
    return this.request('GET', `/tickets/${ticketId}`);
  }

  updateTicket(ticketId: string, changes: Partial<Ticket>): Promise<Ticket> {
    return this.request('PATCH', `/tickets/${ticketId}`, changes);
  }

  assignTicket(ticketId: string, assigneeId: string | null): Promise<Ticket> {
    return this.request('PUT', `/tickets/${ticketId}/assignee`, { assigneeId });
  }

  /** Returns the newest page of the thread, newest first. */
  async listMessages(ticketId: string): Promise<Message[]> {
    const page = await this.request<{ items: Message[] }>('GET', `/tickets/${ticketId}/messages`);
    return page.items;
  }

  sendReply(ticketId: string, body: string, status?: Ticket['status']): Promise<Message> {
    return this.sendMessage(ticketId, { kind: 'reply', body, status });
  }

  addNote(ticketId: string, body: string): Promise<Message> {
    return this.sendMessage(ticketId, { kind: 'note', body });
  }

  private sendMessage(ticketId: string, fields: object): Promise<Message> {
    const json = { clientMessageId: randomUUID(), ...fields };
    return this.request('POST', `/tickets/${ticketId}/messages`, json);
  }
}
