import { readPhoto } from '../portfolio/photos/service.js';

/** A photo's address inside an e-mail. Media needs a sign-in, so photos travel as attachments. */
export const inlineAddressOf = (key) => key && `cid:${key}@linteau`;

export const inlinePhoto = async (ctx, key) => ({
  cid: `${key}@linteau`,
  filename: 'photo.jpg',
  content: await readPhoto(ctx, key, 'thumb'),
});

export const dataAddressOf = async (ctx, key) =>
  key && `data:image/jpeg;base64,${(await readPhoto(ctx, key, 'thumb')).toString('base64')}`;
