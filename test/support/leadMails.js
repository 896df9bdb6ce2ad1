const mail = (from, subject, body, headers = ['Content-Type: text/plain; charset=utf-8']) =>
  [
    `From: ${from}`,
    `Subject: ${subject}`,
    `Message-ID: <${subject.length}.${body.length}@mail.example>`,
    ...headers,
    '',
    body,
  ].join('\r\n');

/** Invented mails about the property LT0001, laid out as each portal's are, with what should be read from them. */
export const PORTAL_MAILS = [
  {
    source: mail(
      '"Odile via leboncoin" <q7k2@messagerie.leboncoin.fr>',
      'Nouveau message pour "T3 Graslin" sur leboncoin',
      'Vous avez un nouveau message.\nE-mail : odile.fabre@example.org\nOdile Fabre\n« Y a-t-il une cave ? »\n280000 €\nRéférence : LT0001',
    ),
    reads: { sourceName: 'Leboncoin', name: 'Odile Fabre', email: 'odile.fabre@example.org', phone: null },
  },
  {
    source: mail(
      'noreply@lead.seloger.com',
      'Un acquéreur est intéressé',
      '<table><tr><td>Gaël Prigent s\'intéresse à ce bien</td></tr><tr><td>Ref. de l\'annonce :</td><td>lt0001</td></tr></table><a href="mailto:aide@seloger.com">Aide</a> <a href="mailto:Gael@example.org">Répondre</a> <a href="tel:+33639980011">Appeler</a>',
      ['Content-Type: text/html; charset=utf-8', 'Auto-Submitted: auto-generated'],
    ),
    reads: { sourceName: 'SeLoger', name: 'Gaël Prigent', email: 'gael@example.org', phone: '+33639980011' },
  },
  {
    source: mail(
      'noreply@bienici.com',
      'Contact pour votre annonce LT0001 à NANTES',
      'Ses coordonnéesmaya khelifTéléphone : 06 39 98 00 12\nE-mail : maya@example.org\n44000 NANTES\nRÉFÉRENCE : LT0001',
    ),
    reads: { sourceName: 'Bien’ici', name: 'maya khelif', email: 'maya@example.org', phone: '+33639980012' },
  },
  {
    source: mail(
      'contact@immobilier.lefigaro.fr',
      'Un contact - Annonce LT0001',
      'Voici ses coordonnées :\nEmail :\nt.abadie@example.org\nNom :\nAbadie\nTéléphone :\n[06 39 98 00 13](tel:06 39 98 00 13)\nSon message :\nQuel étage ?',
    ),
    reads: { sourceName: 'Figaro Immobilier', name: 'Abadie', email: 't.abadie@example.org', phone: '+33639980013' },
  },
  {
    source: mail(
      'noreply@green-acres.com',
      'Nouveau contact',
      '--part\r\nContent-Type: text/html; charset=utf-8\r\n\r\n<style>td { color: red }</style><h1>Référence : LT0001</h1><table><tr><th>Nom :</th><td>Zo&eacute; Lemaire</td></tr><tr><th>Téléphone :</th><td>06&nbsp;39&nbsp;98&nbsp;00&nbsp;14</td></tr><tr><th>E-mail :</th><td>zoe@example.org</td><td>Répondre</td></tr></table>\r\n--part--',
      ['Content-Type: multipart/alternative; boundary=part'],
    ),
    reads: { sourceName: 'Green-Acres', name: 'Zoé Lemaire', email: 'zoe@example.org', phone: '+33639980014' },
  },
];

export const UNREADABLE = mail('Vitres <vitres@example.org>', 'Vos vitrines', 'Un devis ? <script>\u0000');
export const replyFrom = (address) =>
  mail(address, 'Re: LT0001', 'Toujours intéressée.\n\nLe 3 janv. 2027, Agence a écrit :\n> Bonjour', [
    'In-Reply-To: <a@mail.example>',
  ]);
export const autoReplyFrom = (address) =>
  mail(address, 'Re: votre projet', 'En congés.', ['Auto-Submitted: auto-replied']);
export const BOUNCE = mail('MAILER-DAEMON@example.org', 'Returned mail', '550 no such user');
