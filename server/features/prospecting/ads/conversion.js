import { AD_CONSENTS, liveConsents, proofOf } from '@linteau/core/prospecting/canvassing.js';
import { conversionChanges } from '@linteau/core/prospecting/followUp.js';
import { Refusal } from '@linteau/core/refusal.js';
import { recordEvent } from '../../../platform/events.js';
import { changeContact, createContact } from '../../contacts/service.js';
import { createProperty } from '../../portfolio/properties/service.js';
import { changeAd, lockAd } from './service.js';

/** Consent goes with the number that it was given for, and keeps its own date. */
function carryConsents(ctx, ad, contact) {
  const given = AD_CONSENTS.filter((name) => contact.phone === ad.phone && liveConsents(ad, ctx.now)[name]);
  if (given.length === 0) return null;
  const each = (valueOf) => Object.fromEntries(given.map((name) => [name, valueOf(name)]));
  return changeContact(ctx, contact, { ...each(() => true), consentProofs: each((name) => proofOf(ad, name)) });
}

async function newSeller(ctx, ad, person) {
  const contact = await createContact(ctx, { ...person, kind: 'seller' });
  await carryConsents(ctx, ad, contact);
  return contact.id;
}

export async function convertAd(ctx) {
  const ad = await lockAd(ctx);
  if (ad.state === 'converted') throw new Refusal('ad_converted');
  const { contactId, type, transaction, price, surfaceM2, rooms, address, ...person } = ctx.body;
  const facts = { type, transaction, price, surfaceM2, rooms, address };
  const property = await createProperty(ctx, { ...facts, contactId: contactId ?? (await newSeller(ctx, ad, person)) });
  const links = { contactId: property.contactId, propertyId: property.id };
  await recordEvent(ctx, 'ad.converted', { ...links, subjectId: ad.id });
  return changeAd(ctx, ad, conversionChanges(ad, links, ctx));
}
