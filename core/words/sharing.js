export default {
  refusals: {
    not_a_stock_file: [
      400,
      'This is neither a Poliris file nor a Kyero feed.',
      'Ce fichier n’est ni au format Poliris ni au format Kyero.',
    ],
    damaged_archive: [400, 'This zip file is damaged or incomplete.', 'Ce fichier zip est endommagé ou incomplet.'],
    broken_stock_file: [
      400,
      'The file is damaged or cut short at line {{line}}.',
      'Le fichier est endommagé ou tronqué à la ligne {{line}}.',
    ],
    stock_unpacks_too_large: [
      413,
      'Unpacked, this file is over the limit of {{unpackedMegabytes}} MB.',
      'Décompressé, ce fichier dépasse la limite de {{unpackedMegabytes}} Mo.',
    ],
    too_many_listings: [
      413,
      'This file holds more than {{listings}} listings.',
      'Ce fichier contient plus de {{listings}} annonces.',
    ],
    mostly_unreadable: [
      400,
      'Most of the listings in this file cannot be read.',
      'La plupart des annonces de ce fichier sont illisibles.',
    ],
    sharing_code_unknown: [
      400,
      'This code is unknown. Check it with the agency that gave it to you.',
      'Ce code est inconnu. Vérifiez-le auprès de l’agence qui vous l’a transmis.',
    ],
    sharing_code_own: [
      409,
      'This is your own agency’s code. Give it to the other agency’s manager.',
      'Ce code est celui de votre agence. Transmettez-le au responsable de l’autre agence.',
    ],
    sharing_code_used: [
      409,
      'This code has already been used. Ask for a new one.',
      'Ce code a déjà servi. Demandez-en un nouveau.',
    ],
    sharing_code_expired: [
      409,
      'This code has expired. Ask for a new one.',
      'Ce code a expiré. Demandez-en un nouveau.',
    ],
    already_partners: [409, 'This agency is already your partner.', 'Cette agence est déjà votre partenaire.'],
    already_in_grouping: [
      409,
      'Your agency is already in this grouping.',
      'Votre agence fait déjà partie de ce groupement.',
    ],
    grouping_runner_only: [
      403,
      'Only the agency that runs the grouping can do this.',
      'Cette action est réservée à l’agence qui anime le groupement.',
    ],
    sharing_limit: [409, 'The limit of {{max}} has been reached.', 'La limite de {{max}} est atteinte.'],
    holder_only: [
      403,
      'Only the agency that holds the mandate can answer.',
      'Seule l’agence titulaire du mandat peut répondre.',
    ],
    holder_is_outside: [
      409,
      'This listing comes from outside the network. Call its agency for a viewing.',
      'Cette annonce vient de l’extérieur du réseau. Appelez son agence pour une visite.',
    ],
    viewing_request_closed: [
      409,
      'This request has already been answered or called off.',
      'Cette demande a déjà reçu une réponse ou a été annulée.',
    ],
  },
  problems: {
    already_past: ['Choose a time that is still to come', 'Choisissez un horaire à venir'],
    not_a_feed_address: [
      'Enter the file’s whole address, starting with https://, sftp:// or ftp://',
      'Saisissez l’adresse complète du fichier, en https://, sftp:// ou ftp://',
    ],
    listed_twice: ['Already used higher in the file', 'Déjà utilisé plus haut dans le fichier'],
    too_few_columns: [
      'This line has too few columns ({{count}})',
      'Cette ligne compte trop peu de colonnes ({{count}})',
    ],
    not_in_euros: ['Not in euros', 'N’est pas en euros'],
  },
  fields: {
    listingKey: ['Listing id', 'Identifiant de l’annonce'],
    photoUrls: ['Photo addresses', 'Adresses des photos'],
    mandateDate: ['Mandate date', 'Date du mandat'],
    agentPhone: ['Agent’s phone', 'Téléphone de l’agent'],
    sellerPhone: ['Seller’s phone', 'Téléphone du vendeur'],
    feeSharePct: ['Share of the fee for the buyer’s agency', 'Part des honoraires pour l’agence de l’acquéreur'],
    defaultScope: ['Share new mandates', 'Partager les nouveaux mandats'],
    exclusiveOnly: ['Exclusive mandates only', 'Mandats exclusifs uniquement'],
    feedAddress: ['Address of the file', 'Adresse du fichier'],
    through: ['Shared by', 'Partagé par'],
    reply: ['Reply', 'Réponse'],
  },
  labels: {
    sharedScope: {
      none: ['Not shared', 'Non partagé'],
      partners: ['Partners', 'Partenaires'],
      grouping: ['Partners and groupings', 'Partenaires et groupements'],
    },
    allyKind: {
      partner: ['Partner agency', 'Agence partenaire'],
      grouping: ['Grouping', 'Groupement'],
      outside: ['Outside grouping', 'Groupement extérieur'],
    },
    viewingRequestState: {
      asked: ['Awaiting an answer', 'En attente de réponse'],
      accepted: ['Accepted', 'Acceptée'],
      declined: ['Declined', 'Refusée'],
      cancelled: ['Called off', 'Annulée'],
    },
  },
};
