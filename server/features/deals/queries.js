import { dealAnswer } from '@linteau/core/deals/deals.js';
import { offerAnswer, offerState } from '@linteau/core/deals/offers.js';
import { found } from '@linteau/core/refusal.js';
import { readPage } from '../../platform/paging.js';
import { filtersOf, raw, sql, when } from '../../platform/sql.js';
import { columnsWithLinks } from '../portfolio/linkedRecords.js';
import { getProperty } from '../portfolio/properties/queries.js';

const OWNER = sql`(select owner_member_id from properties where id = r.property_id)`;

const WAITING = sql`('pending', 'countered')`;

function readerOf(table, select, { finish = (row) => row, stateOn = () => sql`r.state` } = {}) {
  async function list(ctx, { state, ...filters }) {
    const { items, nextCursor } = await readPage(ctx, {
      select,
      from: sql`${raw(table)} r where r.agency_id = ${ctx.agency.id} ${filtersOf('r', filters)}
        ${when(state, sql`and ${stateOn(ctx.today)} = ${state}`)}
        ${when(ctx.query.open, sql`and ${stateOn(ctx.today)} in ${WAITING}`)}`,
      orderBy: ['r.created_at', 'r.id'],
      descending: true,
    });
    return { items: items.map((row) => finish(row, ctx)), nextCursor };
  }
  const get = async (ctx, id) => found((await list({ ...ctx, query: {} }, { id })).items[0]);

  return {
    get,
    list: (ctx) =>
      list(ctx, { propertyId: ctx.query.propertyId, contactId: ctx.query.contactId, state: ctx.query.state }),
    /** `[record, property]`. The property's lock orders all that happens to its offers and deals. */
    async lock(ctx, id) {
      const property = await getProperty(ctx, (await get(ctx, id)).propertyId, { lock: true });
      return [await get(ctx, id), property];
    },
  };
}

export const offers = readerOf(
  'offers',
  sql`${columnsWithLinks(offerAnswer, 'r', { except: ['ownerMemberId', 'dealId'] })}, ${OWNER}, (select id from deals where offer_id = r.id) as deal_id`,
  {
    finish: (offer, { today }) => ({ ...offer, state: offerState(offer, today) }),
    stateOn: (today) =>
      sql`case when r.state in ${WAITING} and r.expires_on < ${today} then 'expired' else r.state end`,
  },
);

export const deals = readerOf(
  'deals',
  sql`${columnsWithLinks(dealAnswer, 'r', { except: ['ownerMemberId'] })}, ${OWNER}`,
);
