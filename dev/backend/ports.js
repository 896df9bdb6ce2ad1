/** The dev API's port. The app, Metro and the stand-ins take the next ones, and a phone the tenth. */
export const FIRST_PORT = Number(process.env.PORT || 4100);
export const METRO_PORT = FIRST_PORT + 2;
export const PHONE_PORT = FIRST_PORT + 9;
