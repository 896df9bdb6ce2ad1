import { createSideProcess } from './sideProcess.js';

export function createImageGateway() {
  const { call, close } = createSideProcess(new URL('./images/resizing.js', import.meta.url));
  return {
    /** `{width, height, full, thumb}` of an upload, or its refusal. */
    renderPhoto: (bytes) => call('renderPhoto', bytes),
    /** A stored photo as a lighter JPEG, given `{side, quality}`. */
    shrink: (bytes, size) => call('shrink', bytes, size),
    close,
  };
}
