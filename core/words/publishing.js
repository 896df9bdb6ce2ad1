export default {
  refusals: {
    too_many_portals: [
      409,
      'An agency can have {{max}} portal accounts at most.',
      'Une agence peut avoir {{max}} comptes de portails au plus.',
    ],
    same_portal_file: [
      409,
      'The account “{{name}}” already sends that file to that server, and each would replace the other’s. One account serves all the sites behind a gateway.',
      'Le compte « {{name}} » envoie déjà ce fichier à ce serveur : chacun écraserait l’autre. Un seul compte dessert tous les sites d’une passerelle.',
    ],
    portal_still_shows_ads: [
      409,
      'This portal still shows your ads. Pause the account first, which takes them down.',
      'Ce portail affiche encore vos annonces. Suspendez d’abord le compte pour les retirer.',
    ],
    nothing_to_test: [409, 'There is no address to test.', 'Il n’y a aucune adresse à tester.'],
    no_letting_ban: [
      409,
      'This property is under no letting ban.',
      'Ce bien n’est visé par aucune interdiction de louer.',
    ],
  },
  problems: {
    not_a_file_server: [
      'Enter an address starting with ftp://, ftps:// or sftp://',
      'Saisissez une adresse commençant par ftp://, ftps:// ou sftp://',
    ],
    not_a_file_name: ['Use letters, digits, dots and dashes only', 'Lettres, chiffres, points et tirets uniquement'],
    not_a_portal: ['Not in the catalogue', 'Absent du catalogue'],
    on_private_network: ['This address is on a private network', 'Cette adresse appartient à un réseau privé'],
    delivery_is_fixed: [
      'Add a new account to change how the portal gets its file',
      'Créez un autre compte pour changer de mode de transmission',
    ],
    password_for_new_server: ['Enter it again for the new server', 'Saisissez-le à nouveau pour le nouveau serveur'],
  },
  fields: {
    portal: ['Portal', 'Portail'],
    portalAccountId: ['Portal', 'Portail'],
    format: ['Format', 'Format'],
    options: ['File settings', 'Réglages du fichier'],
    accountId: ['Agency id at the portal', 'Identifiant de l’agence sur le portail'],
    url: ['Server address', 'Adresse du serveur'],
    username: ['User name', 'Nom d’utilisateur'],
    fileName: ['File name', 'Nom du fichier'],
    hostKey: ['Server key', 'Clé du serveur'],
    webhookUrl: ['Address to call', 'Adresse à appeler'],
    overrideReason: ['Why this home may be let', 'Motif de la dérogation'],
    propertyIds: ['Properties', 'Biens'],
    titleEn: ['Title in English', 'Titre en anglais'],
    descriptionEn: ['Description in English', 'Description en anglais'],
  },
  labels: {
    ownTarget: { website: ['Website', 'Site de l’agence'], print: ['Print', 'Affiche'] },
    publicationState: {
      pending: ['Pending', 'En attente'],
      live: ['Live', 'En ligne'],
      error: ['Error', 'Erreur'],
      removed: ['Removed', 'Retirée'],
    },
    adKind: { sale: ['For sale', 'À vendre'], rent: ['To let', 'À louer'], exclusive: ['Exclusive', 'Exclusivité'] },
    adBlock: {
      lettingBan: ['This energy class may no longer be let', 'Cette classe énergie est interdite à la location'],
      notAdvertised: [
        'Not available or under offer with an active mandate',
        'Ni disponible ni sous offre avec un mandat actif',
      ],
    },
    transferFailure: {
      private_host: ['This address is on a private network', 'Cette adresse appartient à un réseau privé'],
      unreachable: ['The server cannot be reached', 'Le serveur est injoignable'],
      timeout: ['The server did not answer in time', 'Le serveur n’a pas répondu à temps'],
      login_refused: ['The user name or password was refused', 'Le nom d’utilisateur ou le mot de passe est refusé'],
      host_key_changed: ['The server’s key has changed', 'La clé du serveur a changé'],
      bad_certificate: ['The server’s certificate is not valid', 'Le certificat du serveur n’est pas valide'],
      refused: ['The server refused the transfer', 'Le serveur a refusé le transfert'],
      internal: ['The file could not be prepared', 'Le fichier n’a pas pu être préparé'],
    },
    printLayout: {
      window: ['Window card', 'Affiche vitrine'],
      two: ['Two to a page', 'Deux par page'],
      four: ['Four to a page', 'Quatre par page'],
      press: ['Press grid', 'Grille presse'],
    },
  },
};
