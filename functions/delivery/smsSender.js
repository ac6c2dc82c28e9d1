import { warn } from 'firebase-functions/logger';
import { SECOND_MS } from '../domain/time/durations.js';

const DEFAULT_SETTINGS = {
  format: 'json',
  toField: 'to',
  fromField: 'from',
  bodyField: 'body',
  timeoutMs: 10 * SECOND_MS,
};

const ENCODINGS = {
  json: { contentType: 'application/json', encodeFields: JSON.stringify },
  form: { contentType: 'application/x-www-form-urlencoded', encodeFields: (fields) => new URLSearchParams(fields) },
};

// 504 means that a proxy stopped waiting, so the gateway behind it may still have sent the message.
const ERROR_BY_STATUS = { 400: 'rejected', 422: 'rejected', 504: 'unknown' };
// DNS, connection and TLS failures, all of which occur before the request is written.
const CONNECT_ERROR_CODE = /ENOTFOUND|EAI_AGAIN|ECONNREFUSED|UNREACH|CONNECT_TIMEOUT|CERT|SSL/;

async function postMessage(settings, to, body) {
  const { url, authorization, from, format, toField, fromField, bodyField, timeoutMs } = settings;
  const { contentType, encodeFields } = ENCODINGS[format];
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: authorization, 'Content-Type': contentType },
    body: encodeFields({ [toField]: to, [fromField]: from, [bodyField]: body }),
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  });
  await response.body?.cancel();
  return response;
}

/**
 * Posts each message to the gateway at `settings.url`, with `settings.authorization` as its Authorization header
 * and `settings.from` as the sender id. The results are those of `createSmtpSender`.
 */
export function createSmsSender(settings) {
  return {
    async send(to, body) {
      try {
        const { ok, status } = await postMessage({ ...DEFAULT_SETTINGS, ...settings }, to, body);
        if (ok) return { ok };
        warn('SMS gateway refused the request', { status });
        return { ok, error: ERROR_BY_STATUS[status] ?? 'unavailable' };
      } catch (error) {
        const code = error.cause?.code ?? error.name;
        warn('SMS gateway request failed', { code });
        return { ok: false, error: CONNECT_ERROR_CODE.test(code) ? 'unavailable' : 'unknown' };
      }
    },
  };
}
