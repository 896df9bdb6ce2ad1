import { fileForm } from '../backend/client.js';

const FORMER_CLIENTS = `Export des propriétaires
Nom;Prénom;Catégorie;Portable;Courriel;Adresse;CP;Ville
Vasseur;Odette;Propriétaire;06 39 98 71 01;odette.vasseur@courriel.example;4 rue Copernic;44000;Nantes
Thébaud;Yann;Bailleur;639987102;;18 rue Félibien;44000;Nantes
VASSEUR;Odette;Propriétaire;0639987101;;;;
Trichet;Maud;Propriétaire;06 39 98;maud.trichet@courriel.example;;44400;Rezé
`;

/** A small import that waits for its release. */
export async function seedImports(world, { people: { claire } }) {
  const { id } = await claire.post('/imports?kind=contacts', fileForm(FORMER_CLIENTS, 'proprietaires.csv'));
  await claire.post(`/imports/${id}/commit`);
}
