/** Rows as a file, in the form that the loaders take. The first row's keys are the header. */
export const csvFile = (rows, separator = ',') => [
  Buffer.from([Object.keys(rows[0]), ...rows.map(Object.values)].map((cells) => cells.join(separator)).join('\n')),
];

/** A row of the Base Adresse Nationale, in Nantes unless `values` say otherwise. */
export const addressRow = (values) => ({
  numero: 1,
  rep: '',
  nom_voie: '',
  code_postal: '44000',
  code_insee: '44109',
  nom_commune: 'Nantes',
  nom_ancienne_commune: '',
  lon: '',
  lat: '',
  ...values,
});

/** A row of a geo-dvf file: the plain sale of a flat in Nantes, unless `values` say otherwise. */
export const saleRow = (values) => ({
  id_mutation: '',
  date_mutation: '',
  nature_mutation: 'Vente',
  valeur_fonciere: '',
  adresse_numero: '',
  adresse_nom_voie: '',
  nom_commune: 'Nantes',
  id_parcelle: '',
  lot1_numero: '',
  type_local: 'Appartement',
  surface_reelle_bati: '',
  nombre_pieces_principales: '',
  code_nature_culture: '',
  longitude: '',
  latitude: '',
  ...values,
});
