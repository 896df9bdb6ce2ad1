import axios from 'axios';

const DEADLINE_MS = { usual: 15_000, transfer: 120_000 };

/** A failed request. `status` is 0 when the server was not reached. */
export class ApiError extends Error {
  constructor(status, { message, ...refusal } = {}) {
    super(message ?? `No usable answer (${status})`);
    Object.assign(this, refusal, { status });
  }

  /** True when the server has said no, so that sending the same again is useless. */
  get isRefusal() {
    return (
      this.status === 413 || (Boolean(this.code) && this.status < 500 && this.status !== 401 && this.status !== 429)
    );
  }
}

/** The app's one way to the server. `transport` is an axios adapter, and is axios's own unless one is handed in. */
export function createApi({ apiUrl, transport, token, language, onUnauthorized }) {
  const authorization = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({ baseURL: apiUrl, adapter: transport, headers: authorization, validateStatus: null });
  const inFlight = new Set();

  async function send({ requestId, signal, body, ...config }) {
    const isUpload = body instanceof FormData;
    const headers = {
      'Accept-Language': language(),
      'X-Request-Id': requestId,
      'Content-Type': isUpload ? 'multipart/form-data' : 'application/json',
    };
    // Android can ignore axios's own timeout while it is still connecting.
    const controller = new AbortController();
    const abort = () => controller.abort();
    const deadline = setTimeout(abort, isUpload || config.responseType ? DEADLINE_MS.transfer : DEADLINE_MS.usual);
    signal?.addEventListener('abort', abort);
    inFlight.add(abort);
    try {
      return await http.request({ ...config, headers, data: body, signal: controller.signal });
    } catch (cause) {
      throw new ApiError(0, { cause });
    } finally {
      clearTimeout(deadline);
      inFlight.delete(abort);
    }
  }

  async function request(config) {
    const { status, headers, data: body } = await send(config);
    const isRefusedFile = config.responseType && status >= 300 && headers['content-type']?.includes('json');
    const data = isRefusedFile ? JSON.parse(new TextDecoder().decode(body)) : body;
    // A hotel's Wi-Fi answers 200 with a page of its own, which is no answer of ours.
    const isOurs = typeof data === 'object' && data !== null;
    if (status < 300 && isOurs) return data;
    if (token && data?.code === 'sign_in_required') onUnauthorized?.();
    throw new ApiError(status < 300 ? 0 : status, isOurs && data.code ? data : {});
  }

  return {
    request,
    photoSource: (key, size) => ({ uri: `${apiUrl}/media/${key}?size=${size}`, headers: authorization }),
    abortAll: () => inFlight.forEach((abort) => abort()),
  };
}
