import { createAgency, signUp } from '../support/entrance.js';
import { expect } from '../support/fixtures.js';
import { dayIn, reopen, seesButton, tapAll } from '../support/moves.js';

async function importFile(phone, name, text) {
  await phone.pickFiles('Choose a file', { name, mimeType: 'text/csv', buffer: Buffer.from(text) });
  for (const [action, question] of [
    ['Start the import', 'Import this file?'],
    ['Release', 'Release these records?'],
  ]) {
    await phone.tap(action);
    await phone.sees(question);
    await phone.tap(action);
  }
  await phone.sees(/^Released on/);
}

export default {
  async 'the manager opens the agency, and an agent joins'({ manager, agent, people, emails }) {
    await createAgency(manager, people);
    await manager.sees('Getting started');
    await tapAll(manager, /^Invite your team/, 'Invite');
    await manager.fill({ 'E-mail': emails.agent });
    await manager.tap('Send the invite');
    await manager.sees(emails.agent);
    await manager.back();

    const code = await people.codeSentTo(emails.agent);
    await signUp(agent, people, emails.agent, 'Alex Bernard');
    await agent.tap('I have an invite', 'radio');
    await agent.fill({ 'Invite code': code.toLowerCase().replace('-', ' ') });
    await agent.tap('Join the agency');
    await agent.sees('Hello, Alex');
  },

  async 'contacts and stock move in, each to its agent'({ manager, agent, emails }) {
    await manager.tap(/^Import your files/);
    await importFile(
      manager,
      'clients.csv',
      `Nom;Prénom;Portable;Courriel;Accord email;Type de bien;Budget;Secteur;Négociateur
Faure;Juliette;639980001;${emails.buyer};oui;Appartement;450 000 €;Nantes;Alex Bernard`,
    );
    await manager.tap('Import your properties');
    await importFile(
      manager,
      'biens.csv',
      `Type;Prix FAI;Surface;Pièces;Adresse;Ville;Vendeur;N° mandat;Début mandat;Fin mandat;Taux honoraires;Négociateur
Maison;520 000 €;130;6;3 rue du Port;Rezé;Paul Lacave;412;${dayIn(-10)};${dayIn(80)};4;Alex Bernard`,
    );
    await manager.tap('See the properties');
    await seesButton(manager, /House, 6.*Mandate no\.\s412.*Available/);

    await reopen(agent);
    await agent.tap(/^1 ad to complete/);
    await agent.tap(/^House, 6/);
    await expect(agent.text('What the ad still lacks')).toBeInViewport();
    await seesButton(agent, 'Paul Lacave Seller');
  },

  async 'the register will go on from the former one'({ manager }) {
    await manager.openTab('Today');
    await manager.tap(/^Complete the agency’s details/);
    await manager.fill({
      'Link to the fee schedule': 'https://graslin.example/honoraires',
      'First mandate number': '413',
    });
    await manager.tap('Save');
    await manager.sees('Hello, Camille');
    await expect(manager.text('Getting started')).toHaveCount(0);
  },
};
