import { changedFields, describeChanges } from '@linteau/core/edits.js';
import { editProperty, newProperty, pinOf, positionOf, referenceOf } from '@linteau/core/properties/rules.js';
import { nextNumber } from '../../../platform/counters.js';
import { recordEvent } from '../../../platform/events.js';
import { sql } from '../../../platform/sql.js';
import { requireActiveMember } from '../../accounts/members.js';
import { countAsSeller } from '../../contacts/service.js';
import { locate } from '../../places/geocoder.js';
import { requireOwnPhotos } from '../photos/service.js';
import { getProperty, insertProperty, writeProperty } from './queries.js';

const nextReference = async (ctx) => referenceOf(await nextNumber(ctx, 'property'));

async function checkLinks(ctx, { ownerMemberId, photoKeys }) {
  await requireActiveMember(ctx, 'ownerMemberId', ownerMemberId);
  if (photoKeys?.length > 0) await requireOwnPhotos(ctx, photoKeys);
}

export async function createProperty(ctx, input) {
  const draft = newProperty(input, ctx);
  await checkLinks(ctx, draft);
  const position = positionOf({ place: await locate(ctx, draft.address), pin: pinOf(input) });
  const property = await insertProperty(ctx, { ...draft, ...position, reference: await nextReference(ctx) });
  await countAsSeller(ctx, property.contactId);
  await recordEvent(ctx, 'property.created', { propertyId: property.id });
  return property;
}

/** Writes changes that the rules have already allowed, with their history. `before` must be locked. */
export async function changeProperty(ctx, before, changes, { reason } = {}) {
  if (Object.keys(changes).length === 0) return before;
  const property = await writeProperty(ctx, before, changes);
  await countAsSeller(ctx, changes.contactId);
  const data = { changes: describeChanges(before, changedFields(before, changes)), reason };
  await recordEvent(ctx, 'property.changed', { propertyId: property.id, data });
  return property;
}

/** No change of its own in History, where the mandate that names the seller stands. */
export async function followSeller(ctx, property, contactId) {
  if (property.contactId === contactId) return;
  await ctx.db.run(sql`update properties set contact_id = ${contactId} where id = ${property.id}`);
  await countAsSeller(ctx, contactId);
}

export async function updateProperty(ctx, id, edit) {
  const before = await getProperty(ctx, id, { lock: true });
  const { lat, lng, ...changes } = editProperty(before, edit, ctx);
  await checkLinks(ctx, changes);

  const pin = pinOf({ lat, lng }, before);
  if (changes.address || pin !== undefined) {
    const place = await locate(ctx, changes.address ?? before.address);
    Object.assign(changes, changedFields(before, positionOf({ before, place, pin })));
  }
  return changeProperty(ctx, before, changes);
}

export async function attachPhoto(ctx, id, key) {
  const { photoKeys } = await getProperty(ctx, id, { lock: true });
  return updateProperty(ctx, id, { photoKeys: [...photoKeys, key] });
}
