export const TEXT = { subject: 'Votre visite', body: 'Bonjour {{ contact.name }}' };

/** Ways to write to clients, as the manager that `current()` gives unless another caller is named. */
export function messagingIn(world, current) {
  let made = 0;
  function addClient(details, client = current()) {
    const number = String((made += 1)).padStart(4, '0');
    return client.post('/contacts', {
      kind: 'buyer',
      name: 'Juliette Faure',
      email: `client${number}@example.org`,
      phone: `063998${number}`,
      fax: `026191${number}`,
      postalAddress: '8 rue du Moulin, 44000 Nantes',
      consentEmail: true,
      consentSms: true,
      ...details,
    });
  }

  const queue = async (contact, channel, text, client = current()) =>
    (await client.post('/messages', { contactIds: [contact.id], channel, ...TEXT, ...text })).queued[0];
  const outcomeOf = ({ id }, client = current()) => world.settle().then(() => client.get(`/messages/${id}`));
  const send = async (contact, channel, text, client) => outcomeOf(await queue(contact, channel, text, client), client);
  const pathOf = (url) => url.replace(world.environment.PUBLIC_URL, '');
  return { addClient, queue, outcomeOf, send, pathOf };
}
