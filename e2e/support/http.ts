import { API_URL } from './settings';

type RequestOptions = {
  json?: unknown;
  body?: string | FormData;
  contentType?: string;
  bearerToken?: string;
};

/** Calls the API and returns the parsed body. Any status outside 2xx throws. */
export async function requestApi<Result = void>(
  method: string,
  path: string,
  { json, body, contentType, bearerToken }: RequestOptions = {},
): Promise<Result> {
  const headers = new Headers();
  if (bearerToken) headers.set('Authorization', `Bearer ${bearerToken}`);
  if (json || contentType) headers.set('Content-Type', contentType ?? 'application/json');

  const response = await fetch(API_URL + path, {
    method,
    headers,
    body: body ?? JSON.stringify(json),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : (undefined as Result);
}
