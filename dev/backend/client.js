/**
 * A caller of the API, for the sample network, the tests and the benchmark.
 * `transport({method, url, headers, body})` gives `{status, body}`. `get`, `post`, `patch` and `delete` give the
 * body and throw on a refusal; the same under `attempt` give the whole answer.
 */
export function createClient(transport, token) {
  const client = { token, attempt: {} };
  for (const method of ['GET', 'POST', 'PATCH', 'DELETE']) {
    const attempt = (url, body, headers) =>
      transport({ method, url, body, headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers } });
    client.attempt[method.toLowerCase()] = attempt;
    client[method.toLowerCase()] = async (url, ...rest) => {
      const { status, body } = await attempt(url, ...rest);
      if (status >= 400) throw new Error(`${method} ${url} answered ${status}: ${JSON.stringify(body)}`);
      return body;
    };
  }
  client.list = async (url) => (await client.get(url)).items;
  return client;
}

export function fileForm(bytes, name = 'photo.jpg') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** A transport to a server that is listening. */
export const httpTransport =
  (baseUrl) =>
  async ({ method, url, headers, body }) => {
    const isJson = body !== undefined && !(body instanceof FormData) && typeof body !== 'string';
    const response = await fetch(baseUrl + url, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answer = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: Object.fromEntries(response.headers), body: answer };
  };
