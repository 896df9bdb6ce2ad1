const byEmail = ({ body }) => body.email;

export const LIMITS = {
  // Wide enough for a whole office behind one address.
  perAddress: { name: 'address', by: ({ clientIp }) => clientIp(), max: 1000, minutes: 10 },
  signIns: { name: 'sign-in', by: byEmail, max: 10, minutes: 15 },
  codesMailed: { name: 'code mailed', by: byEmail, max: 6, minutes: 60 },
  // Each code allows five tries, but new codes are free: this bounds the guesses over a day.
  codesTried: { name: 'code tried', by: byEmail, max: 30, minutes: 24 * 60 },
  passwordsTried: { name: 'password tried', by: ({ user }) => user.id, max: 10, minutes: 15 },
  invitesSent: { name: 'invite sent', by: ({ agency }) => agency.id, max: 100, minutes: 24 * 60 },
  invitesTried: { name: 'invite tried', by: ({ user }) => user.id, max: 10, minutes: 15 },
};
