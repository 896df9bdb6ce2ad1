import { useSession } from './session.js';
import { useSend } from './useSend.js';

/** Gives a function that posts to a route that answers a token, and signs in with it. */
export function useSignInAt(url) {
  const { session } = useSession();
  const send = useSend();
  return async (body) => session.signIn((await send('POST', url, body)).token);
}

/** Like `useSend`, for a write that changes the user, their membership or their agency. */
export function useSendAboutMe() {
  const { session } = useSession();
  const send = useSend();
  return async (...request) => {
    const answer = await send(...request);
    await session.reload();
    return answer;
  };
}
