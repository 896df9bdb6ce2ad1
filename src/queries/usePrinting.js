import { fromByteArray } from 'base64-js';
import { useMe, useWorkspace } from './session.js';

/** What a printed document needs from the server. iOS's print engine takes only pictures that are inlined. */
export function usePrinting() {
  const { api } = useWorkspace();
  const { agency } = useMe();

  async function inlinePhoto(key, size = 'thumb') {
    const photo = size === 'print' ? { url: `/media/${key}/print` } : { url: `/media/${key}`, params: { size } };
    const bytes = await api.request({ ...photo, responseType: 'arraybuffer' });
    return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}`;
  }

  // With no signal, a document prints without the logo.
  const inlineLogo = () =>
    inlinePhoto(agency.logoKey).catch((error) => (error.status === 0 ? null : Promise.reject(error)));

  return {
    inlinePhoto,
    /** `{agency, logo}`, as `printLayout` takes them. */
    letterhead: async () => ({ agency, logo: agency.logoKey && (await inlineLogo()) }),
  };
}
