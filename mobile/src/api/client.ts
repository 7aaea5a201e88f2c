import { SECOND, errorReplySchema, type ErrorReply } from '@earshot/protocol';
import { z, type ZodType } from 'zod';
import type { Stores } from '../stores';
import type { Device } from '../types/device.types';

export interface Call<Reply> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  /** Anything else is not our server's answer: a captive portal says 200 too. */
  reply: ZodType<Reply>;
  status?: number;
  /** What has to be fetched again afterwards. */
  changes?: Resource<unknown>[];
}

export interface Resource<Data> extends Pick<Call<Data>, 'path' | 'reply'> {
  /** It changes by itself, so it is polled while on screen and fetched again on a push. */
  isLive?: boolean;
}

export const noContent = { reply: z.void(), status: 204 };

const GIVE_UP_AFTER = 10 * SECOND;

export class CallFailure extends Error {
  constructor(readonly refusal?: ErrorReply) {
    super(refusal?.error ?? 'Earshot cannot be reached. Check your connection and try again.');
  }

  /** The server said no, and would say so again. */
  get isFinal(): boolean {
    const code = this.refusal?.code;
    return code !== undefined && !['signed_out', 'too_many', 'try_later'].includes(code);
  }
}

export interface Client {
  /** Rejects only with a `CallFailure`. */
  request<Reply>(call: Call<Reply>): Promise<Reply>;
}

export const createClient = (
  { network, clock, serverUrl }: Device,
  { status }: Stores,
  onTokenRefused: (token: string) => void,
): Client => {
  const exchange = async (
    { method = 'GET', path, body }: Call<unknown>,
    token: string | null | undefined,
  ): Promise<{ response: Response; json: unknown } | null> => {
    // Android's fetch has no timeout of its own.
    const timeout = new AbortController();
    const stopWaiting = clock.after(GIVE_UP_AFTER, () => timeout.abort());
    try {
      const response = await network.fetch(serverUrl + path, {
        method,
        signal: timeout.signal,
        body: body && JSON.stringify(body),
        headers: {
          ...(body && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
      });
      return { response, json: await response.json().catch(() => undefined) };
    } catch {
      return null;
    } finally {
      stopWaiting();
    }
  };

  return {
    async request(call) {
      const { token } = status.getState();
      const answer = await exchange(call, token);
      // A server that cannot answer leaves the screens just as stale as no network does.
      status.setState({ isOnline: answer !== null && answer.response.status < 500 });
      if (!answer) throw new CallFailure();
      const { response, json } = answer;
      if (response.status === 401 && token) onTokenRefused(token);
      if (!response.ok) throw new CallFailure(errorReplySchema.safeParse(json).data);
      const reply = call.reply.safeParse(json);
      if (reply.success && (call.status ?? response.status) === response.status) return reply.data;
      throw new CallFailure();
    },
  };
};
