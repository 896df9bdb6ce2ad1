export default {
  refusals: {
    erasure_running_mandate: [
      409,
      'This person has a running mandate. Cancel it or wait for its end, then erase them.',
      'Cette personne a un mandat en cours. Annulez-le ou attendez son terme avant de l’effacer.',
    ],
    erasure_open_deal: [
      409,
      'This person is party to a deal under way. Erase them once it is signed or has fallen through.',
      'Cette personne est partie à une affaire en cours. Effacez-la une fois l’affaire signée ou annulée.',
    ],
    answer_erased: [
      409,
      'This was already done. It concerned a person who has since been erased.',
      'C’est déjà fait. La personne concernée a été effacée depuis.',
    ],
    merged_notes_too_long: [
      409,
      'Together, the notes of these two contacts are too long. Shorten them first.',
      'Réunies, les notes de ces deux contacts sont trop longues. Raccourcissez-les d’abord.',
    ],
  },
  problems: { same_contact: ['Choose another contact', 'Choisissez un autre contact'] },
  fields: { duplicateContactId: ['Duplicate', 'Doublon'], forGood: ['Confirmation', 'Confirmation'] },
};
