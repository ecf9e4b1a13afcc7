import { randomUUID } from 'node:crypto';
import { escape, stringify } from 'node:querystring';

function stringifyValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed(),
    ]),
  );
}

/** Sends `{ params, query, body }`, or `rawBody` as it is. A stream is closed once its status is known. */
export async function sendOperation(baseUrl, operation, token, { params = {}, query = {}, body, rawBody }) {
  const path = operation.path.replace(/{(\w+)}/g, (_match, name) => escape(stringifyValues(params)[name]));
  const isForm = 'application/x-www-form-urlencoded' in (operation.requestBody?.content ?? {});

  const response = await fetch(`${baseUrl}${path}?${stringify(stringifyValues(query))}`, {
    method: operation.method.toUpperCase(),
    redirect: 'manual',
    headers: {
      'Content-Type': isForm ? 'application/x-www-form-urlencoded' : 'application/json',
      'Idempotency-Key': randomUUID(),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: rawBody ?? (isForm ? stringify(stringifyValues(body)) : JSON.stringify(body)),
  });

  if (response.headers.get('Content-Type') === 'text/event-stream') {
    await response.body.cancel();
    return { status: response.status, text: '' };
  }
  return { status: response.status, text: await response.text() };
}
