declare global {
  /** Set by the journeys, each of which has a backend of its own. */
  var mesuraApiUrl: string | undefined;
}

export const apiUrl: string =
  globalThis.mesuraApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';

/** Calls one of the dev backend's controls under `/dev`: a POST with a body, a GET without. */
export async function devApi<Reply>(path: string, body?: object): Promise<Reply> {
  const response = await fetch(
    `${apiUrl}/dev${path}`,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(`The dev backend answered ${response.status} to ${path}.`);
  return (await response.json()) as Reply;
}
