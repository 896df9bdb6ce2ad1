import { z } from 'zod';
import { decimal, id, instant, line, optional } from '../fields.js';
import { SHARED_SCOPES } from '../properties/schemas.js';
import { Refusal } from '../refusal.js';

export const SHARING_LIMITS = { partners: 200, groupings: 20, groupingMembers: 500, feeds: 10, openInvites: 200 };
export const SHARING_CODE_DAYS = 7;
export const FEED_PULL_MINUTES = 60;
export const USUAL_FEE_SHARE = 50;
export const ALLY_KINDS = ['partner', 'grouping', 'outside'];

/** The part of the fee that goes to the agency which brings the buyer. */
const feeSharePct = decimal(0, 100);
const usualFeeShare = feeSharePct.default(USUAL_FEE_SHARE);
const name = line(120);

export const NO_SHARING_DEFAULT = { defaultScope: 'none', exclusiveOnly: true };
export const sharingDefaults = z.object({ defaultScope: z.enum(SHARED_SCOPES), exclusiveOnly: z.boolean() });
export const sharingDefaultsEdit = sharingDefaults.partial();

export const defaultScopeOf = ({ defaultScope, exclusiveOnly }, mandate) =>
  exclusiveOnly && mandate.kind !== 'exclusive' ? 'none' : defaultScope;

export function requireUsableInvite(invite, { agency, now }) {
  if (!invite) throw new Refusal('sharing_code_unknown');
  if (invite.agencyId === agency.id) throw new Refusal('sharing_code_own');
  if (invite.usedAt) throw new Refusal('sharing_code_used');
  if (invite.expiresAt <= now) throw new Refusal('sharing_code_expired');
}

export const partnerInviteInput = z.object({ feeSharePct: usualFeeShare });
export const sharingInviteAnswer = z.object({
  id,
  code: z.string(),
  groupingId: id.nullable(),
  feeSharePct: z.number(),
  expiresAt: instant,
});

export const allyAnswer = z.object({ id, kind: z.enum(ALLY_KINDS), name: z.string(), feeSharePct: z.number() });

export const groupingInput = z.object({ name, feeSharePct: usualFeeShare });
export const groupingEdit = z.object({ name, feeSharePct }).partial();
export const groupingAnswer = z.object({
  id,
  name: z.string(),
  feeSharePct: z.number(),
  members: z.array(z.object({ id, name: z.string(), own: z.boolean(), runs: z.boolean() })),
});

const isFeedAddress = (text) =>
  /^(https?:\/\/\S|(s?ftp|ftps):\/\/[^/\s]+\/.*[^/]$)/i.test(text) && !/%(0|1|7f)/i.test(text.split('?')[0]);

const feedFields = {
  name,
  feedAddress: line(1000).refine(isFeedAddress, 'not_a_feed_address'),
  username: optional(line(200)),
  password: optional(line(200)),
};
export const sharedFeedInput = z.object({ ...feedFields, feeSharePct: usualFeeShare });
export const sharedFeedEdit = z.object({ ...feedFields, feeSharePct }).partial();
export const sharedFeedAnswer = z.object({
  id,
  name: z.string(),
  feeSharePct: z.number(),
  host: z.string(),
  listingCount: z.int(),
  problemCount: z.int(),
  problems: z.array(
    z.object({ line: z.int(), reference: z.string().nullable(), skipped: z.boolean(), text: z.string() }),
  ),
  error: z.string().nullable(),
  waiting: z.boolean(),
  pulledAt: instant.nullable(),
});

export const sharingAnswer = sharingDefaults.extend({
  partners: z.array(allyAnswer),
  groupings: z.array(groupingAnswer),
  invites: z.array(sharingInviteAnswer),
  feeds: z.array(sharedFeedAnswer),
  outlets: z.array(z.object({ id, name: z.string() })),
});
