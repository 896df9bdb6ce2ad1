import { readFile } from 'node:fs/promises';
import { askForViewing } from '../../support/sharing.js';
import { expect } from '../support/fixtures.js';
import {
  bookAt,
  choose,
  dayIn,
  fillEnergy,
  openFromMore,
  openProperty,
  recordOutcome,
  reopen,
  seesButton,
  tapAll,
} from '../support/moves.js';

async function pickNewContact(phone, field, name) {
  await phone.tap(field);
  await phone.fill({ Search: name });
  await phone.sees('No results');
  await phone.tap('New contact');
  await expect(phone.input('Name')).toHaveValue(name);
  await phone.tap('Save');
  await seesButton(phone, `${field}, ${name}`);
}

async function exportRegister(phone, format) {
  await phone.tap('Export the register');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(format)]);
  return readFile(await download.path(), 'utf8');
}

export default {
  async 'a furnished flat is put up to let, starting from its mandate'({ agent }) {
    await reopen(agent);
    await tapAll(agent, 'New mandate', 'Property', 'New property');
    await agent.tap('Rent', 'radio');
    await agent.fill({ Price: '690', Surface: '28', Rooms: '1', Address: '11 Rue Voltaire, 44000 Nantes' });
    await agent.sees('Monthly rent, charges included.');
    await agent.tap('Save');
    await pickNewContact(agent, 'Landlord', 'Yann Thébaud');
    await agent.fill({ Fee: '50' });
    await tapAll(agent, 'Enter in the register', 'Complete the ad');

    await agent.openTab('Energy');
    await fillEnergy(agent);
    await agent.openTab('Letting');
    await choose(agent, 'Furnished', 'Yes');
    await agent.fill({ 'Monthly charges': '40', Deposit: '1300', 'Tenant’s fee': '300', 'Of which inventory': '84' });
    await tapAll(agent, 'How charges are settled', 'Flat rate', 'Save', 'Put it on the market');
    await agent.openTab('Publishing');
    await agent.sees('Live');
  },

  async 'it is shared with a partner, who asks for a viewing'({ manager, agent, people }) {
    await openProperty(manager, /€690/);
    await tapAll(manager, /^Sharing/, /^Partners Your partner/);
    await manager.sees('No other agency can see it yet');
    await tapAll(manager, 'Set up sharing', 'Invite an agency', 'Make a code');

    const partner = await people.newManager({ name: 'Deux Rives' });
    await partner.post('/partners/accept', { code: await manager.text(/^\w{5}-\w{5}$/).innerText() });
    const sharedIn = () => partner.list('/shared-listings?direction=in');
    await expect.poll(sharedIn).toMatchObject([{ price: 690 }]);
    await askForViewing(partner, (await sharedIn())[0]);

    await reopen(agent);
    await tapAll(agent, /^Deux Rives/, 'Open the viewing request', 'Accept');
    await agent.fill({ Reply: 'Meet at the door' });
    await agent.tap('Accept the viewing');
    await agent.sees('Accepted');
    expect(await partner.list('/viewing-requests')).toMatchObject([{ state: 'accepted', reply: 'Meet at the door' }]);
  },

  async 'yesterday’s visitor takes the lease'({ agent }) {
    await tapAll(agent, /28\sm²/, 'Book a time');
    await pickNewContact(agent, 'Contact', 'Maud Trichet');
    await bookAt(agent, dayIn(-1), '18:00');
    await agent.sees(/^Booked for/);
    await reopen(agent);
    await agent.sees('1 past viewing');
    await agent.tap(/Viewing · Maud Trichet.*Outcome needed/);
    await recordOutcome(agent, 'Very interested', 'Dossier complet');
    await agent.tap('Record an offer');
    await agent.fill({ Amount: '690' });
    await tapAll(agent, 'Save', /^€690/, 'Accept', 'Confirm', 'The lease is signed', 'Confirm');
    await agent.sees('Signed');
    await agent.sees('€645');
    await agent.tap(/28\sm²/);
    await agent.sees('Let');
  },

  async 'the agent leaves, and their work is handed over'({ manager, agent }) {
    await reopen(manager);
    await tapAll(manager, 'Settings', /^Team/, /^Alex Bernard/, 'Hand over their work');
    await seesButton(manager, 'Colleague who takes over, Camille Martin');
    await manager.tap('They are leaving the agency', 'switch');
    await manager.tap('Transfer');
    await manager.sees('Has left');
    await openProperty(manager, /House, 6/);
    await seesButton(manager, 'Change status');
    await manager.sees('Camille Martin');
    await reopen(agent);
    await seesButton(agent, 'Sign in');
  },

  async 'the week is counted, and the register printed'({ manager }) {
    await openFromMore(manager, 'Activity');
    await expect(manager.byRole('img', 'Mandates, Alex Bernard: 2 against 0')).toBeVisible();
    await manager.sees('€15,645');
    await manager.tap('See the mandates');
    await seesButton(manager, /Yann Thébaud/);
    await manager.back();
    await manager.back();
    await openFromMore(manager, 'Mandates');
    await seesButton(manager, /^No\.\s414/);
    expect(await exportRegister(manager, /^PDF/)).toMatch(/^%PDF/);
    expect(await exportRegister(manager, /^CSV/)).toMatch(/413.*Hélène Marchand[^]*414.*Yann Thébaud/);
  },
};
