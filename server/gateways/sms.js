import { needsUnicode } from '@linteau/core/messaging/sms.js';

const LIMITS = { timeoutMs: 15_000, maxBytes: 64 * 1024 };
const WORTH_RETRYING = [408, 429];

const fieldsIn = (query) => Object.fromEntries(new URLSearchParams(query ?? ''));

const CREDENTIALS = {
  fields: ({ loginField, login, passwordField, password }) => ({
    fields: { [loginField]: login, [passwordField]: password },
  }),
  basic: ({ login, password }) => ({
    headers: { Authorization: `Basic ${Buffer.from(`${login ?? ''}:${password ?? ''}`).toString('base64')}` },
  }),
  bearer: ({ password }) => ({ headers: { Authorization: `Bearer ${password ?? ''}` } }),
  header: ({ passwordField, password }) => ({ headers: { [passwordField]: password ?? '' } }),
};

const posted = (type, body) => ({ method: 'POST', type, body });
const REQUESTS = {
  query: (fields) => ({ method: 'GET', query: `?${new URLSearchParams(fields)}` }),
  form: (fields) => posted('application/x-www-form-urlencoded', String(new URLSearchParams(fields))),
  json: (fields) => posted('application/json', JSON.stringify(fields)),
};

function requestOf(gateway, { to, text, receiptUrl }) {
  const credentials = CREDENTIALS[gateway.authentication](gateway);
  const fields = Object.entries({
    ...fieldsIn(gateway.extraFields),
    ...(needsUnicode(text) && fieldsIn(gateway.unicodeFields)),
    ...credentials.fields,
    ...(gateway.receiptField &&
      receiptUrl && { [gateway.receiptField]: [receiptUrl, gateway.receiptFields].filter(Boolean).join('&') }),
    [gateway.senderField]: gateway.sender,
    [gateway.toField]: to,
    [gateway.textField]: text,
  }).filter(([, value]) => value);
  const { method, query = '', type, body } = REQUESTS[gateway.requestStyle](Object.fromEntries(fields));
  return {
    method,
    url: gateway.gatewayUrl + query,
    headers: { ...(type && { 'Content-Type': type }), ...credentials.headers },
    body,
  };
}

// An error page may quote the request that caused it.
function withoutPassword(text, { password }) {
  if (!password) return text;
  const forms = [password, encodeURIComponent(password), String(new URLSearchParams({ '': password })).slice(1)];
  return forms.reduce((clean, form) => clean.replaceAll(form, '…'), text);
}

export function createSmsGateway(http) {
  return {
    /** Hands `{to, text, receiptUrl}` to an agency's HTTP gateway. It fails as the mail gateway does. */
    async send(sms, gateway) {
      const { status, body } = await http.request({ ...requestOf(gateway, sms), ...LIMITS });
      const said = body.toString();
      if (status < 300 && said.includes(gateway.successText ?? '')) return {};
      throw Object.assign(new Error(`The SMS gateway answered ${status}`), {
        response: `${status} ${withoutPassword(said, gateway)}`,
        permanent: status < 500 && !WORTH_RETRYING.includes(status),
      });
    },
  };
}
