import axios from 'axios';

const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];
const KEEP_METHOD = [307, 308];

const failure = (code, message) => Object.assign(new Error(message), { code });

function redirected({ method, url, headers, body }, answer) {
  const next = new URL(answer.headers.location, url);
  const repeats = KEEP_METHOD.includes(answer.status) || method === 'HEAD';
  // Any header may be a credential, so another site gets only the one that describes the body.
  const isKept = (name) => (name.toLowerCase() === 'content-type' ? repeats : next.origin === url.origin);
  return {
    url: next,
    method: repeats ? method : 'GET',
    body: repeats ? body : undefined,
    headers: Object.fromEntries(Object.entries(headers).filter(([name]) => isKept(name))),
  };
}

// A 301 or 302 would turn a write into a GET, whose 200 would pass for the write's success.
const isFollowed = ({ method }, { status, headers }) =>
  headers.location && REDIRECTS.includes(status) && (['GET', 'HEAD'].includes(method) || status >= 303);

export function createHttpGateway(guard) {
  async function exchange({ method, url, headers, body }, { signal, maxBytes }) {
    if (!/^https?:$/.test(url.protocol)) throw failure('bad_protocol', `${url.protocol} is not HTTP`);
    const address = await guard.resolve(url.hostname);
    const answer = await axios.request({
      method,
      url: url.href,
      headers: { 'User-Agent': 'Linteau', ...headers },
      data: typeof body === 'string' ? Buffer.from(body) : body,
      lookup: async () => address,
      signal,
      proxy: false,
      maxRedirects: 0,
      maxContentLength: maxBytes,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
    return { status: answer.status, headers: answer.headers.toJSON(), body: answer.data };
  }

  async function follow(first, limits) {
    let request = first;
    for (let hop = 0; hop <= MAX_REDIRECTS; hop += 1) {
      const answer = await exchange(request, limits);
      if (!isFollowed(request, answer)) return answer;
      request = redirected(request, answer);
    }
    throw failure('too_many_redirects', `More than ${MAX_REDIRECTS} redirects`);
  }

  return {
    /**
     * Gives `{status, headers, body}` whatever the status. An error's code is `private_host`, `timeout`, `too_large`,
     * `too_many_redirects`, `bad_protocol` or the system's own.
     */
    async request({ method = 'GET', url, headers = {}, body, timeoutMs = 20_000, maxBytes = 5 * 1024 * 1024 }) {
      const deadline = new AbortController();
      let timer;
      const expiry = new Promise((resolve, reject) => {
        timer = setTimeout(() => reject(failure('timeout', `No answer within ${timeoutMs} ms`)), timeoutMs);
      });
      try {
        const first = { method: method.toUpperCase(), url: new URL(url), headers, body };
        return await Promise.race([follow(first, { signal: deadline.signal, maxBytes }), expiry]);
      } catch (error) {
        deadline.abort();
        if (!axios.isAxiosError(error)) throw error;
        // Axios's own errors carry the whole request, with its credentials.
        throw failure(error.message.startsWith('maxContentLength') ? 'too_large' : error.code, error.message);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
