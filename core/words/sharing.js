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
  },
  problems: {
    listed_twice: ['Already used higher in the file', 'Déjà utilisé plus haut dans le fichier'],
    too_few_columns: ['This line has only {{count}} columns', 'Cette ligne ne compte que {{count}} colonnes'],
    not_in_euros: ['Not in euros', 'N’est pas en euros'],
  },
  fields: {
    listingKey: ['Listing id', 'Identifiant de l’annonce'],
    photoUrls: ['Photo addresses', 'Adresses des photos'],
    mandateDate: ['Mandate date', 'Date du mandat'],
    agentPhone: ['Agent’s phone', 'Téléphone de l’agent'],
    sellerPhone: ['Seller’s phone', 'Téléphone du mandant'],
  },
};
