import { z } from 'zod';
import { id, instant, listQuery, optional, paragraph } from '../fields.js';
import { invalid, Refusal } from '../refusal.js';
import { sharedFacts } from './listings.js';

const HOLDER_ANSWERS = ['declined', 'accepted'];

export const viewingRequestInput = z.object({
  id: id.optional(),
  propertyId: id,
  start: instant,
  contactId: optional(id),
  note: optional(paragraph(1000)),
});
export const viewingRequestEdit = z.object({
  state: z.enum([...HOLDER_ANSWERS, 'cancelled']),
  start: instant.optional(),
  reply: optional(paragraph(1000)),
});
export const viewingRequestQuery = listQuery({ propertyId: id });

export const requestedListing = sharedFacts.pick({
  reference: true,
  type: true,
  title: true,
  rooms: true,
  surfaceM2: true,
  city: true,
});

export const viewingRequestAnswer = z.object({
  id,
  /** True for the holder. */
  received: z.boolean(),
  propertyId: id,
  listing: requestedListing,
  otherAgencyName: z.string(),
  asker: z.object({ displayName: z.string(), phone: z.string().nullable() }),
  /** Always null for the holder. */
  contact: z.object({ id, name: z.string(), phone: z.string().nullable(), doNotContact: z.boolean() }).nullable(),
  start: instant,
  note: z.string().nullable(),
  state: z.enum(['asked', ...viewingRequestEdit.shape.state.options]),
  reply: z.string().nullable(),
  createdAt: instant,
});

export function requireFutureStart(start, now) {
  if (start < now) throw invalid({ start: 'already_past' });
}

/** The holder accepts or declines, and either side may call off a viewing that was accepted. */
export function nextStatesOf({ received, state }) {
  if (state === 'accepted') return ['cancelled'];
  if (state !== 'asked') return [];
  return received ? HOLDER_ANSWERS : ['cancelled'];
}

/** The changes that an answer makes. Only the holder writes a reply or moves the time. */
export function answerViewingRequest(request, { state, start, reply }, { now }) {
  if (!request.received && state !== 'cancelled') throw new Refusal('holder_only');
  if (!nextStatesOf(request).includes(state)) throw new Refusal('viewing_request_closed');
  if (!request.received) return { state };
  if (state !== 'accepted') return { state, reply: reply ?? null };
  requireFutureStart(start ?? request.start, now);
  return { state, start, reply };
}
