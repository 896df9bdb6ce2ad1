import { useRef } from 'react';
import { useDevice } from '../lib/device.js';
import { Hindrance } from '../lib/failures.js';
import { mentions } from '../offline/dependencies.js';
import { useSession } from './session.js';

async function syncWhatItNeeds({ edits }, request) {
  const needed = () => edits.entries().filter((entry) => mentions(request, entry.recordId));
  if (needed().length === 0) return;
  await edits.send();
  if (needed().length > 0) throw new Hindrance(edits.isStalled() ? 'failure.needsConnection' : 'failure.needsSync');
}

/**
 * For writes that need a connection, such as a mandate, a message or a password: `send('POST', '/mandates', body)`.
 * They never enter the queue and never fire later. Sending the same again after a failure reuses the request id,
 * so a lost answer cannot double the work.
 */
export function useSend() {
  const { api, workspace } = useSession();
  const { newId } = useDevice();
  const unanswered = useRef(null);

  return async function send(method, url, body = {}) {
    const request = { method, url, body };
    // Two uploads look alike as JSON, and must not share an id.
    const intent = body instanceof FormData ? body : JSON.stringify(request);
    if (unanswered.current?.intent !== intent) unanswered.current = { intent, requestId: newId() };
    const { requestId } = unanswered.current;
    if (workspace) await syncWhatItNeeds(workspace, request);

    const answer = await api.request({ ...request, requestId }).catch((error) => {
      throw Object.assign(error, { needsConnection: true });
    });
    unanswered.current = null;
    workspace?.refresh();
    return answer;
  };
}
