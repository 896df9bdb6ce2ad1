import {
  cancelMandate,
  mandateCancellation,
  mandateInput,
  mandateQuery,
  mandateStatus,
  newMandate,
} from '@linteau/core/mandates.js';
import {
  editProperty,
  newProperty,
  pinOf,
  positionOf,
  referenceOf,
  withoutMandate,
} from '@linteau/core/properties/rules.js';
import { propertyAnswer, propertyEdit, propertyInput, propertyQuery } from '@linteau/core/properties/schemas.js';
import { found } from '@linteau/core/refusal.js';
import { hasWords, propertySearchText } from '@linteau/core/search.js';
import { pageOf, put, recordsOf } from './records.js';

const readMandate = (ctx, mandate) => ({
  ...mandate,
  status: mandateStatus(mandate, ctx.today),
  ownerMemberId: ctx.own('properties').get(mandate.propertyId).ownerMemberId,
});
const mandatesOf = (ctx, { status, ...filters }) =>
  recordsOf(ctx, 'mandates', filters)
    .map((mandate) => readMandate(ctx, mandate))
    .filter((mandate) => !status || mandate.status === status);
const theMandate = (ctx) => readMandate(ctx, found(ctx.own('mandates').get(ctx.params.id)));

function getProperty(ctx, id) {
  const [mandate = null] = mandatesOf(ctx, { propertyId: id, status: 'active' });
  return { ...found(ctx.own('properties').get(id)), mandate: propertyAnswer.shape.mandate.parse(mandate) };
}

function listProperties(ctx) {
  const { status, type, transaction, ownerMemberId, contactId, mine, q } = ctx.query;
  const properties = recordsOf(ctx, 'properties', {
    status,
    type,
    transaction,
    contactId,
    ownerMemberId: mine ? ctx.member.id : ownerMemberId,
  });
  return pageOf(
    ctx,
    properties
      .filter((property) => !q || hasWords(propertySearchText(property), q))
      .map(({ id }) => getProperty(ctx, id)),
  );
}

const createProperty = (ctx) =>
  put(ctx, 'properties', {
    ...newProperty(ctx.body, ctx),
    reference: referenceOf(ctx.own('properties').size + 1),
    mandate: null,
  });

// There is no gazetteer here, so only a pin places a property.
function updateProperty(ctx, edit) {
  const before = getProperty(ctx, ctx.params.id);
  const changes = editProperty(before, edit, ctx);
  return put(ctx, 'properties', {
    ...before,
    ...changes,
    ...positionOf({ before, pin: pinOf(changes, before) }),
    updatedAt: ctx.now,
  });
}

function enterMandate(ctx) {
  const parties = {
    property: ctx.own('properties').get(ctx.body.propertyId),
    sellers: [ctx.body.sellerContactId, ...ctx.body.coSellerContactIds].map((id) => ctx.own('contacts').get(id)),
  };
  const number = ctx.agency.firstMandateNumber + ctx.own('mandates').size;
  const mandate = put(ctx, 'mandates', { ...newMandate(ctx.body, { ...ctx, ...parties }), number });
  put(ctx, 'properties', { ...parties.property, contactId: mandate.sellerContactId });
  return readMandate(ctx, mandate);
}

function cancel(ctx) {
  const { propertyId } = put(ctx, 'mandates', { ...theMandate(ctx), ...cancelMandate(theMandate(ctx), ctx.body, ctx) });
  const property = getProperty(ctx, propertyId);
  put(ctx, 'properties', { ...property, ...withoutMandate(property) });
  return theMandate(ctx);
}

export default {
  routes: [
    { method: 'GET', url: '/properties', query: propertyQuery, handler: listProperties },
    { method: 'POST', url: '/properties', status: 201, body: propertyInput, handler: createProperty },
    { method: 'GET', url: '/properties/:id', handler: (ctx) => getProperty(ctx, ctx.params.id) },
    { method: 'PATCH', url: '/properties/:id', body: propertyEdit, handler: (ctx) => updateProperty(ctx, ctx.body) },
    { method: 'POST', url: '/media', status: 201, handler: (ctx) => ({ key: ctx.newId().replaceAll('-', '') }) },
    {
      method: 'POST',
      url: '/properties/:id/photos',
      handler: (ctx) =>
        updateProperty(ctx, { photoKeys: [...getProperty(ctx, ctx.params.id).photoKeys, JSON.parse(ctx.body).key] }),
    },
    {
      method: 'GET',
      url: '/mandates',
      query: mandateQuery,
      handler: (ctx) =>
        pageOf(
          ctx,
          mandatesOf(ctx, {
            status: ctx.query.status,
            propertyId: ctx.query.propertyId,
            sellerContactId: ctx.query.sellerContactId,
          }),
        ),
    },
    { method: 'POST', url: '/mandates', status: 201, body: mandateInput, handler: enterMandate },
    { method: 'GET', url: '/mandates/:id', handler: theMandate },
    { method: 'PATCH', url: '/mandates/:id', body: mandateCancellation, handler: cancel },
  ],
};
