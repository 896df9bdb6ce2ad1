export default {
  problems: {
    address_not_found: [
      'No such place is known. Add the postcode and the town',
      'Lieu introuvable. Ajoutez le code postal et la ville',
    ],
  },
  labels: {
    comparableSource: {
      public: ['Recorded sale', 'Vente enregistrée'],
      sold: ['Our own deal', 'Affaire de l’agence'],
      available: ['Asking price', 'Prix affiché'],
    },
  },
  fields: {
    asOf: ['Value at a past date', 'Valeur à une date passée'],
  },
};
