export default {
  mandates: {
    title: ['Mandates', 'Mandats'],
    hint: ['The numbered register', 'Le registre numéroté'],
    register: ['Register', 'Registre'],
    one: ['Mandate', 'Mandat'],
    new: ['New mandate', 'Nouveau mandat'],
    add: ['Add a mandate', 'Ajouter un mandat'],
    none: ['No active mandate', 'Aucun mandat actif'],
    number: ['No. {{number}}', 'N° {{number}}'],
    numbered: ['Mandate no. {{number}}', 'Mandat n° {{number}}'],
    until: ['until {{date}}', 'jusqu’au {{date}}'],
    daysLeft_one: ['{{count}} day left', '{{count}} jour restant'],
    daysLeft_other: ['{{count}} days left', '{{count}} jours restants'],
    empty: ['The register is empty', 'Le registre est vide'],
    emptyHint: [
      'Each mandate takes the next number, with no gaps.',
      'Chaque mandat prend le numéro suivant, sans discontinuité.',
    ],
    enter: ['Enter in the register', 'Inscrire au registre'],
    entered: [
      'Entered under no. {{number}}. Write it on the client’s copy.',
      'Inscrit sous le n° {{number}}, à reporter sur l’exemplaire du client.',
    ],
    enteredOn: ['Entered on', 'Inscrit le'],
    enteredBy: ['Entered by', 'Inscrit par'],
    finalHint: [
      'An entry is final: it can be amended or cancelled, never deleted.',
      'Une inscription est définitive : elle peut recevoir un avenant ou être annulée, jamais supprimée.',
    ],
    cancel: ['Cancel the mandate', 'Annuler le mandat'],
    confirmCancel: ['Confirm the cancellation', 'Confirmer l’annulation'],
    cancelWarning: [
      'It stays in the register as cancelled. An available property with no other mandate is withdrawn.',
      'Il restera au registre comme annulé. Un bien disponible sans autre mandat sera retiré.',
    ],
    cancelledOn: ['Cancelled on {{date}}: {{reason}}', 'Annulé le {{date}} : {{reason}}'],
  },
};
