import { randomInt, randomUUID } from 'node:crypto';

import { FakeAccount } from './FakeAccount';

const MAX_BODY_BYTES = 4 * 1024 * 1024;
const MAX_PUSH_RECORDS = 500;
const MAX_CODE_ATTEMPTS = 5;

export function createErrorResponse(status, code, headers = {}) {
  return Response.json({ code }, { status, headers });
}

const createEmptyResponse = () => new Response(null, { status: 204 });

/** The account and sync routes, in memory. `contract.test.ts` holds it to the real server's behavior. */
export class FakeSyncServer {
  url = 'http://127.0.0.1';
  time = 0;
  /** Each is `{ route, body }`, with a route like `POST /sync/push`. */
  requests = [];
  /** While false, sockets are refused, as behind a proxy that does not forward them. */
  hasLiveSignal = true;
  accountsByEmail = new Map();
  private codesByEmail = new Map();
  private accountsByToken = new Map();
  private subscriptions = new Set();

  async readCode(email) {
    return this.codesByEmail.get(email).code;
  }

  listRequestBodies(route) {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  listRecords(email, type) {
    return this.accountsByEmail
      .get(email)
      .listRecords()
      .filter((record) => record.type === type);
  }

  purgeDeletedRecords() {
    this.accountsByEmail.forEach((account) => account.purgeDeletedRecords(this.time));
  }

  revokeAllTokens() {
    this.accountsByToken.clear();
    this.notifySockets();
  }

  fetch = async (request) => {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const text = await request.text();
    if (Buffer.byteLength(text) > MAX_BODY_BYTES) return new Response('Content Too Large', { status: 413 });
    const body = text ? JSON.parse(text) : null;
    this.requests.push({ route, body });
    if (route === 'POST /auth/code') return this.sendCode(body);
    if (route === 'POST /auth/session') return this.createSession(body);
    if (!/^\/(auth|account|sync)/.test(url.pathname)) return createErrorResponse(404, 'not_found');

    const token = request.headers.get('Authorization')?.replace('Bearer ', '');
    if (!this.accountsByToken.has(token)) return createErrorResponse(401, 'unauthorized');
    const response = this.handleAuthorizedRequest(route, token, url.searchParams, body);
    this.notifySockets();
    return response;
  };

  createWebSocket = () => {
    if (!this.hasLiveSignal) throw new TypeError('The WebSocket connection was refused');
    const subscription = { token: null, sequence: null };
    subscription.socket = {
      send: (message) => {
        subscription.token = JSON.parse(message).token;
        this.subscriptions.add(subscription);
        this.notifySockets();
      },
      close: (code = 1000) => {
        this.subscriptions.delete(subscription);
        subscription.socket.onopen = null;
        subscription.socket.onclose?.({ code });
      },
    };
    queueMicrotask(() => subscription.socket.onopen?.());
    return subscription.socket;
  };

  listSockets() {
    return [...this.subscriptions].map(({ socket }) => socket);
  }

  private notifySockets() {
    for (const subscription of this.subscriptions) {
      const account = this.accountsByToken.get(subscription.token);
      if (!account) {
        subscription.socket.close(4401);
      } else if (account.sequence !== subscription.sequence) {
        subscription.sequence = account.sequence;
        subscription.socket.onmessage?.({ data: JSON.stringify({ sequence: account.sequence }) });
      }
    }
  }

  private sendCode({ email }) {
    if (!/^[^@\s]+@[^@\s]+\.(?!test$)[a-z]+$/.test(email)) return createErrorResponse(422, 'invalid_request');
    const code = String(randomInt(100_000, 1_000_000));
    this.codesByEmail.set(email, { code, remainingAttempts: MAX_CODE_ATTEMPTS });
    return createEmptyResponse();
  }

  private createSession({ email, code }) {
    const stored = this.codesByEmail.get(email);
    if (!stored?.remainingAttempts) return createErrorResponse(400, 'invalid_code');
    stored.remainingAttempts = stored.code === code ? 0 : stored.remainingAttempts - 1;
    if (stored.code !== code) return createErrorResponse(400, 'invalid_code');
    const account = this.accountsByEmail.get(email) ?? new FakeAccount(email);
    const token = randomUUID();
    this.accountsByEmail.set(email, account);
    this.accountsByToken.set(token, account);
    return Response.json({ token, userId: account.userId });
  }

  private handleAuthorizedRequest(route, token, query, body) {
    const account = this.accountsByToken.get(token);
    switch (route) {
      case 'GET /sync/pull':
        return Response.json(account.loadPage(Number(query.get('since'))));
      case 'POST /sync/push':
        if (body.records.length > MAX_PUSH_RECORDS) return createErrorResponse(422, 'invalid_request');
        return Response.json({
          results: body.records.map((record) => account.storeRecord(record, body.deviceId, this.time)),
        });
      case 'DELETE /auth/session':
        this.accountsByToken.delete(token);
        return createEmptyResponse();
      case 'DELETE /account':
        this.accountsByEmail.delete(account.email);
        this.accountsByToken.forEach((owner, key) => owner === account && this.accountsByToken.delete(key));
        return createEmptyResponse();
      default:
        return createErrorResponse(404, 'not_found');
    }
  }
}
