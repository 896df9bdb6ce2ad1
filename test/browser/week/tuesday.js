import { picturesOf } from '../../../dev/sample/pictures.js';
import { expect, nextMail } from '../support/fixtures.js';
import { fillEnergy, reopen, seesButton, tapAll } from '../support/moves.js';

export default {
  async 'a private ad is followed up'({ agent }) {
    await reopen(agent);
    await agent.tap('New lead');
    await agent.fill({
      Title: 'T3 rue Voltaire',
      Address: '9 Rue Voltaire, 44000 Nantes',
      Phone: '06 39 98 00 02',
      'Seller’s name': 'Hélène Marchand',
      Price: '349 000',
      Surface: '64,5',
      Rooms: '3',
    });
    await agent.tap('Flat', 'radio');
    await tapAll(agent, 'Save', '1 of your buyers would match');
    await seesButton(agent, /^Juliette Faure Score 100/);
    await tapAll(agent, 'Close', 'Record the outcome');
    await agent.tap('Callback', 'radio');
    await agent.tap('Tomorrow', 'radio');
    await agent.tap('Save');
    await agent.sees(/^Callback · /);
    await agent.back();
    await seesButton(agent, /^Rappeler.*T3 rue Voltaire.*Tomorrow/);
  },

  async 'it is valued and taken on, with nothing typed twice'({ agent, emails }) {
    await tapAll(agent, /^T3 rue Voltaire/, 'Estimate', 'Get the estimate');
    await agent.sees(/comparables within 1\skm$/);
    await agent.tap('Make it a property');
    await expect(agent.input('Name')).toHaveValue('Hélène Marchand');
    await agent.fill({ 'E-mail': emails.seller, Price: '330 000' });
    await agent.tap('Agrees to e-mails', 'switch');
    await tapAll(agent, 'Lives at the property', 'Convert');
    await agent.sees('Draft');
  },

  async 'the mandate takes the next number'({ agent }) {
    await agent.tap('Add a mandate');
    await seesButton(agent, 'Seller, Hélène Marchand');
    await agent.fill({ Fee: '5' });
    await agent.tap('Buyer', 'radio');
    await agent.sees('€330,000 · fee €15,714.29');
    await agent.tap('Enter in the register');
    await seesButton(agent, /^Mandate no\.\s413/);
  },

  async 'photos are added'({ agent }) {
    const pictures = (await picturesOf('flat', 1)).slice(0, 2);
    await agent.tap('Add photos');
    await agent.pickFiles(
      'Library',
      pictures.map((buffer, rank) => ({ name: `${rank}.jpg`, mimeType: 'image/jpeg', buffer })),
    );
    await seesButton(agent, 'Photo 2');
    await agent.back();
    await agent.sees('2 photos');
  },

  async 'the ad goes out, and the buyer is alerted'({ agent, emails }) {
    await agent.tap('Complete the ad');
    await fillEnergy(agent);
    await agent.tap('Save');
    await agent.sees('Energy D');
    await agent.tap('Put it on the market');
    await agent.sees('Available');
    const alert = await nextMail(emails.buyer);
    expect(alert.subject).toMatch(/Appartement 3\spièces, 64,5\sm²/);
    expect(alert.text).toMatch(/330\s000\s€/);
    await agent.openTab('Publishing');
    await agent.sees('Live');
  },
};
