import { z } from 'zod';
import { isTimeZone } from './dates.js';
import { editOf } from './edits.js';
import { email, id, instant, line, optional, paragraph, phone, webAddress, wholeNumber } from './fields.js';
import { LANGUAGES } from './language.js';
import { mediaKey } from './photos.js';

export const ROLES = ['agent', 'manager'];
export const MIN_PASSWORD_LENGTH = 10;
export const CODE = { minutes: 15, wrongTries: 5 };
export const INVITE_DAYS = 7;

const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(200);
const knownPassword = z.string().min(1).max(200);
const mailedCode = z
  .string()
  .overwrite((value) => value.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'not_six_digits');
const inviteCode = z
  .string()
  .overwrite((value) =>
    value
      .toUpperCase()
      .replace(/[^A-Z\d]/g, '')
      .replace(/^.{5}/, '$&-'),
  )
  .regex(/^\w{5}-\w{5}$/, 'not_an_invite_code');

export const signUpInput = z.object({ displayName: line(120), email, password: newPassword });
export const confirmInput = z.object({ email, code: mailedCode, password: newPassword.optional() });
export const signInInput = z.object({ email, password: knownPassword });
export const forgotPasswordInput = z.object({ email });
export const resetPasswordInput = z.object({ email, code: mailedCode, password: newPassword });
export const changePasswordInput = z.object({ currentPassword: knownPassword, password: newPassword });
const inviteAddress = { email: optional(email), phone: optional(phone) };
export const inviteInput = z
  .object({ ...inviteAddress, role: z.enum(ROLES).default('agent') })
  .refine((invite) => invite.email || invite.phone, { path: ['email'], message: 'required' });
export const acceptInviteInput = z.object({ code: inviteCode });

const agencyFields = {
  name: line(120),
  timeZone: z.string().max(60).refine(isTimeZone, 'not_a_time_zone'),
  language: z.enum(LANGUAGES),
  firstMandateNumber: wholeNumber(1, 100_000_000),
  feeScheduleUrl: optional(webAddress),
  websiteUrl: optional(webAddress),
  postalAddress: optional(paragraph(300)),
  phone: optional(phone),
  email: optional(email),
  legalName: optional(line(200)),
  registration: optional(line(120)),
  cardNumber: optional(line(120)),
  guarantor: optional(line(200)),
  logoKey: optional(mediaKey),
};

export const agencyInput = z.object(agencyFields).partial().extend({ name: agencyFields.name });
export const agencyEdit = editOf(agencyFields);
export const agencyAnswer = z.object({
  id,
  ...agencyFields,
  websiteFeedToken: z.string().optional(),
  createdAt: instant,
});

const profileFields = { displayName: line(120), phone: optional(phone), selfEmployedNumber: optional(line(120)) };

export const profileEdit = editOf(profileFields);
/** Only a new invite, which they accept, brings a member back. */
export const memberEdit = editOf({ role: z.enum(ROLES), active: z.literal(false) });
export const handoverInput = z.object({ toMemberId: id, deactivate: z.boolean().optional() });

export const memberAnswer = z.object({
  id,
  agencyId: id,
  userId: id,
  role: z.enum(ROLES),
  ...profileFields,
  email,
  active: z.boolean(),
});

export const meAnswer = z.object({
  user: z.object({ id, email, displayName: z.string() }),
  member: memberAnswer.nullable(),
  agency: agencyAnswer.nullable(),
});

export const inviteAnswer = z.object({
  id,
  ...inviteAddress,
  role: z.enum(ROLES),
  expiresAt: instant,
  createdAt: instant,
});
export const tokenAnswer = z.object({ token: z.string() });
