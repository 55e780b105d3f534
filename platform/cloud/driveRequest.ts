import * as v from 'valibot';
import { parseJson } from '@/storage/decode';
import { CloudError } from '@/sync/cloudFolder';

export interface DriveTiming {
  timeoutMs: number;
  /** The first wait before a retry; each one after it is twice as long. */
  backoffMs: number;
}

const RETRIES = 3;
const RATE_LIMITS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const errorBody = v.object({
  error: v.object({ errors: v.array(v.object({ reason: v.string() })) }),
});

function reasonIn(text: string): string {
  const body = v.safeParse(errorBody, parseJson(text));
  return (body.success && body.output.error.errors[0]?.reason) || '';
}

async function send(url: string, init: RequestInit, timeoutMs: number) {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: abort.signal });
    const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000 || 0;
    return { status: response.status, text: await response.text(), retryAfterMs };
  } catch {
    throw new CloudError('offline');
  } finally {
    clearTimeout(timer);
  }
}

/** One request, with backoff. It returns a success, a 401 or a 404, and rejects for all else. */
export async function driveRequest(
  url: string,
  init: RequestInit,
  { timeoutMs, backoffMs }: DriveTiming,
) {
  for (let retry = 0; ; retry++) {
    const { status, text, retryAfterMs } = await send(url, init, timeoutMs);
    if (status < 300 || status === 401 || status === 404) return { status, text };
    const reason = reasonIn(text);
    if (status !== 429 && status < 500 && !RATE_LIMITS.includes(reason)) {
      throw new CloudError(reason === 'storageQuotaExceeded' ? 'full' : 'refused');
    }
    if (retry === RETRIES || retryAfterMs > 0) throw new CloudError('busy', retryAfterMs);
    await new Promise((resolve) => setTimeout(resolve, backoffMs * (2 ** retry + Math.random())));
  }
}
