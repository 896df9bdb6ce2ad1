import { useAction } from '../components/index.js';
import { useDevice } from '../lib/device.js';
import { useWorkspace } from './session.js';

/** `[download, busy]`, where `download({url, params, name, type})` fetches a file and opens the share sheet on it. */
export function useDownload() {
  const { api } = useWorkspace();
  const { documents } = useDevice();
  return useAction(async ({ name, type, ...request }) => {
    const bytes = new Uint8Array(await api.request({ ...request, responseType: 'arraybuffer' }));
    await documents.share({ bytes, name, type });
  });
}
