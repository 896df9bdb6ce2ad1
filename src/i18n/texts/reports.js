export default {
  reports: {
    title: ['Seller report', 'Compte rendu'],
    title_rent: ['Landlord report', 'Compte rendu'],
    made: ['Seller report made', 'Compte rendu établi'],
    made_rent: ['Landlord report made', 'Compte rendu établi'],
    sendNow: ['Send now', 'Envoyer maintenant'],
    makeNow: ['Make the report', 'Établir le compte rendu'],
    sent: ['The report is on its way', 'Le compte rendu est en cours d’envoi'],
    next: ['Next automatic report: {{date}}', 'Prochain envoi automatique : {{date}}'],
    problem: [
      '{{name}}: {{problem}}. You can send it as a letter.',
      '{{name}} : {{problem}}. Vous pourrez l’envoyer par courrier.',
    ],
    byLetter: ['Send it as a letter', 'Envoyer par courrier'],
    past: ['Past reports', 'Comptes rendus précédents'],
    none: ['No reports yet', 'Aucun compte rendu pour l’instant'],
    noneHint: [
      'One goes out every 14 days while the property is available.',
      'Le vendeur en reçoit un tous les 14 jours tant que le bien est disponible.',
    ],
    noneHint_rent: [
      'One goes out every 14 days while the property is available.',
      'Le bailleur en reçoit un tous les 14 jours tant que le bien est disponible.',
    ],
    noSeller: ['No seller to report to', 'Aucun vendeur à informer'],
    noSeller_rent: ['No landlord to report to', 'Aucun bailleur à informer'],
    noSellerHint: [
      'Reports go to the sellers of the active mandate.',
      'Les comptes rendus sont adressés aux signataires du mandat en cours.',
    ],
    noSellerHint_rent: [
      'Reports go to the landlords of the active mandate.',
      'Les comptes rendus sont adressés aux signataires du mandat en cours.',
    ],
    automatic: ['Automatic', 'Automatique'],
    byHand: ['By hand', 'Manuel'],
    notSent: ['Not sent', 'Non envoyé'],
    viewings_one: ['{{count}} viewing', '{{count}} visite'],
    viewings_other: ['{{count}} viewings', '{{count}} visites'],
  },
};
