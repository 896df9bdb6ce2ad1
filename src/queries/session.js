import { createContext, useContext } from 'react';
import { localDate } from '@linteau/core/dates.js';

/** The session's state, with the session itself under `session`. */
export const SessionContext = createContext({});

export const useSession = () => useContext(SessionContext);
export const useWorkspace = () => useSession().workspace;

/** `{user, member, agency}` */
export const useMe = () => useSession().me;

/** Today's date for the agency, by the phone's clock. */
export function useTodayDate() {
  return localDate(new Date(), useMe().agency.timeZone);
}
