export default {
  printing: {
    title: ['Print ads', 'Affiches'],
    hint: ['Window cards and press pages', 'Vitrine et presse, par lots'],
    one: ['Print this ad', 'Imprimer cette annonce'],
    chosen_zero: ['Choose the properties', 'Choisissez les biens'],
    chosen_one: ['{{count}} property chosen', '{{count}} bien sélectionné'],
    chosen_other: ['{{count}} properties chosen', '{{count}} biens sélectionnés'],
    all: ['Choose all', 'Tout cocher'],
    none: ['Clear all', 'Tout décocher'],
    tooMany: ['A batch holds {{max}} properties at most.', 'Un lot compte {{max}} biens au plus.'],
    empty: ['Nothing to print here', 'Rien à imprimer'],
    emptyHint: [
      'A property can be printed once it is available or under offer.',
      'L’affiche d’un bien s’imprime dès qu’il est disponible ou sous offre.',
    ],
    next: ['Choose the layout', 'Choisir la mise en page'],
    layout: ['Layout', 'Mise en page'],
    ads_one: ['{{count}} ad', '{{count}} annonce'],
    ads_other: ['{{count}} ads', '{{count}} annonces'],
    pages_one: ['{{count}} A4 page', '{{count}} page A4'],
    pages_other: ['{{count}} A4 pages', '{{count}} pages A4'],
    about: {
      window: [
        'One property a page, with up to four photos, the energy scales, the legal mentions and a QR code.',
        'Un bien par page, avec jusqu’à quatre photos, les échelles du DPE, les mentions légales et un QR code.',
      ],
      two: [
        'Two half pages, each with a photo, the energy scales, the legal mentions and a QR code.',
        'Deux demi-pages, chacune avec une photo, les échelles du DPE, les mentions légales et un QR code.',
      ],
      four: [
        'A flyer of four properties, each with a photo, the energy scales, the legal mentions and a QR code.',
        'Un prospectus de quatre biens, avec photo, échelles du DPE, mentions légales et QR code.',
      ],
      press: [
        'Nine short ads a page, with the energy classes in words. For the press, not for the window.',
        'Neuf annonces courtes par page, avec les classes du DPE en toutes lettres. Pour la presse, pas pour la vitrine.',
      ],
    },
    preview: ['Preview', 'Aperçu'],
    make: ['Make the PDF', 'Créer le PDF'],
    steps: {
      checking: ['Checking the ads', 'Vérification des annonces'],
      photos: ['Photos: {{done}} of {{total}} ads', 'Photos : {{done}} annonces sur {{total}}'],
      pdf: ['Making the PDF', 'Création du PDF'],
    },
    blocked_one: ['{{count}} ad cannot be printed', '{{count}} annonce ne peut pas être imprimée'],
    blocked_other: ['{{count}} ads cannot be printed', '{{count}} annonces ne peuvent pas être imprimées'],
    goOn: ['Go on with the others', 'Continuer avec les autres'],
  },
};
