import { expect } from '../support/fixtures.js';
import { dayIn, openFromMore, reopen, seesButton, tapAll } from '../support/moves.js';

export default {
  async 'the viewing brings an offer, and the seller counters'({ agent }) {
    await reopen(agent);
    await tapAll(agent, /Viewing · Clara Joubert/, 'Record an offer');
    await agent.fill({ Amount: '300 000' });
    await tapAll(agent, 'Save', /^€300,000/);
    await seesButton(agent, 'Clara Joubert');
    await agent.tap('Make a counter-offer');
    await agent.fill({ 'Counter-offer': '315000' });
    await agent.tap('Save');
    await seesButton(agent, /^€315,000 Countered/);
  },

  async 'the manager accepts it, and books the signing'({ manager }) {
    await openFromMore(manager, 'Deals');
    await manager.openTab('Offers');
    await manager.sees('Countered');
    await tapAll(manager, /^€315,000/, 'Accept', 'Confirm', 'Edit, Schedule');
    await manager.fill({ Notary: 'Maître Roux', 'Signing date': dayIn(1) });
    await manager.tap('Save');
    await manager.sees('Maître Roux');
    await manager.tap('Book the signing');
    await expect(manager.input('Place')).toHaveValue('Maître Roux');
    await expect(manager.input('Start, date')).toHaveValue(dayIn(1));
    await tapAll(manager, 'Save', /^Flat, 3/);
    await manager.sees('Under offer');
  },

  async 'the deed is signed, and the ad comes down'({ manager }) {
    await tapAll(manager, 'Open the deal', 'The deed is signed', 'Confirm');
    await manager.sees('Signed');
    await manager.sees('€15,000');
    await manager.back();
    await manager.sees('Sold');
    await manager.openTab('Publishing');
    await manager.sees('Removed');
  },
};
