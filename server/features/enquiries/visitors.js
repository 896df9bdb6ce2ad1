import { later } from '@linteau/core/dates.js';
import { newEnquiry, visitorInput } from '@linteau/core/enquiries/enquiries.js';
import { found, Refusal } from '@linteau/core/refusal.js';
import { validate } from '@linteau/core/validate.js';
import { countAttempt } from '../../platform/attempts.js';
import { agencyContext, takeTurn } from '../../platform/context.js';
import { sql } from '../../platform/sql.js';
import { getAgency } from '../accounts/agencies.js';
import { page } from '../website/pages/frame.js';
import { pageAnswer } from '../website/serving.js';
import { enquiryForm, formTexts, thanks } from './publicForm.js';
import { findByReference, receiveEnquiry } from './service.js';

const FORM_LIMITS = [
  { name: 'enquiry from address', by: ({ clientIp }) => clientIp(), max: 10, minutes: 10 },
  { name: 'enquiry on listing', by: ({ params }) => params.id, max: 60, minutes: 60 },
];
export const SITE_LIMITS = [
  // First, or each made-up token would get a count of its own. One host may serve many agencies' sites.
  { name: 'enquiry from host', by: ({ clientIp }) => clientIp(), max: 1000, minutes: 10 },
  { name: 'enquiry from site', by: ({ params }) => params.token, max: 120, minutes: 60 },
];

async function receiveFromVisitor(
  ctx,
  { name, email = null, phone = null, message = null, propertyId = null, consentEmail, consentSms, consentCalls },
) {
  await takeTurn(ctx, 'enquirers');
  // A second click, or a reloaded page.
  const repeated = await ctx.db
    .one(sql`select id from enquiries where agency_id = ${ctx.agency.id} and created_at > ${later(ctx.now, -10, 'minute')}
    and (name, email, phone, message, property_id) is not distinct from (${name}, ${email}, ${phone}, ${message}, ${propertyId}::uuid)`);
  if (repeated) return;
  const consents = {
    consentEmail: Boolean(email && consentEmail),
    consentSms: Boolean(phone && consentSms),
    consentCalls: Boolean(phone && consentCalls),
    consentSource: 'webForm',
  };
  await receiveEnquiry(ctx, newEnquiry({ source: 'website', name, email, phone, message, propertyId }, ctx), consents);
}

/** `{visitor}` or `{refusal}`: a visitor gets a refusal as a page, with what they typed. */
export async function readForm(ctx) {
  try {
    const visitor = validate(visitorInput, ctx.body);
    for (const limit of FORM_LIMITS) await countAttempt(ctx, limit);
    return { visitor };
  } catch (refusal) {
    if (refusal instanceof Refusal) return { refusal };
    throw refusal;
  }
}

// An ad that came down while the visitor was typing still takes their message.
export async function takeForm({ prepared: { visitor, refusal }, params, body, ...request }) {
  const { agencyId } = found(
    await request.db.one(sql`select agency_id from listings where property_id = ${params.id} and dated_at is not null`),
  );
  const ctx = await agencyContext(request, request.db, agencyId);
  const site = { agency: await getAgency(ctx), publicUrl: ctx.settings.publicUrl };
  if (visitor) await receiveFromVisitor(ctx, { ...visitor, propertyId: params.id });

  const content = visitor
    ? thanks(site, params.id)
    : enquiryForm(site, params.id, { typed: body, refusal: refusal.describe(ctx.language) });
  return pageAnswer(
    ctx,
    page(site, { title: formTexts(site.agency)(visitor ? 'thanks' : 'title'), content }),
    refusal?.status,
  );
}

export async function takeFromSite(request) {
  const { db, params, body } = request;
  const ctx = await agencyContext(
    request,
    db,
    found(await db.one(sql`select id from agencies where website_feed_token = ${params.token}`)).id,
  );
  const property = body.reference && (await findByReference(ctx, [body.reference.toUpperCase()]));
  const message = [!property && body.reference, body.message].filter(Boolean).join('\n') || null;
  await receiveFromVisitor(ctx, { ...body, message, propertyId: body.propertyId ?? property?.id });
}
