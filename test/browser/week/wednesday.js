import { expect, nextMail } from '../support/fixtures.js';
import { phoneOn } from '../support/phone.js';
import { bookAt, dayIn, pageBehind, recordOutcome, reopen, seesButton, tapAll } from '../support/moves.js';

export default {
  async 'a visitor asks from the public page'({ agent }) {
    const visitor = phoneOn(await pageBehind(agent, /^Public page/), 'fr');
    await expect(visitor.page.locator('body')).not.toContainText(/Marchand|Voltaire/);
    await visitor.fill({ Nom: 'Clara Joubert', Téléphone: '06 39 98 00 05', Message: 'Peut-on visiter ?' });
    await visitor.tap('Envoyer');
    await visitor.sees('Merci, votre message a bien été envoyé');
    await visitor.page.close();
  },

  async 'the enquiry becomes a search and a viewing'({ agent }) {
    await reopen(agent);
    await agent.sees('Peut-on visiter ?');
    await agent.tap('Add a search');
    await expect(agent.input('Maximum budget')).toHaveValue(/363\s000/);
    await tapAll(agent, 'Save', 'Book a viewing');
    await bookAt(agent, dayIn(0), '00:00');
    await seesButton(agent, /Viewing · Clara Joubert/);
    await expect(agent.text('Enquiries to answer')).toHaveCount(0);
  },

  async 'two viewings are held'({ agent }) {
    await tapAll(agent, /^Juliette Faure/, 'Book a viewing');
    await bookAt(agent, dayIn(0), '01:00');
    await agent.tap(/Viewing · Juliette Faure/);
    const slip = await pageBehind(agent, 'Print the viewing slip');
    await expect(slip.locator('body')).toContainText('Juliette Faure');
    await slip.close();
    await recordOutcome(agent, 'Not interested', 'Cuisine trop petite');
    await agent.back();

    await agent.tap(/Viewing · Clara Joubert/);
    await recordOutcome(agent, 'Very interested', 'Très lumineux');
    await agent.tap(/^Flat, 3/);
    await seesButton(agent, /^Juliette Faure.*Rejected/);
  },

  async 'the seller gets a report'({ agent, emails }) {
    await agent.openTab('Seller report');
    await seesButton(agent, 'Enquiries 1');
    await agent.tap('Send now');
    await agent.sees('The report is on its way');
    const { text } = await nextMail(emails.seller);
    expect(text).toContain('Très lumineux');
    expect(text).not.toMatch(/Joubert|Faure/);
    await agent.tap(/^Viewings \d/);
    await seesButton(agent, /Viewing · Juliette Faure/);
  },
};
