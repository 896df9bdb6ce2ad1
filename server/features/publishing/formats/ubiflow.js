import { label } from '@linteau/core/language.js';
import { baseRentOf } from '@linteau/core/listing/legalMentions.js';
import { lacksTown } from './cells.js';
import { bodyOf, dayFirst, fileStem, flagsWith, ofRental, ofSale, streetOf, titleOf } from './text.js';
import { cdata, xmlEntry, xmlFile } from './xml.js';

const TYPES = { flat: 1100, house: 1200, land: 1300, commercial: 2300, other: 1900 };
export const UBIFLOW_MAX_TITLE = 200;

const { flag, feature } = flagsWith('O', 'N');

// Ubiflow reads exactly three decimals as thousands.
const decimal = (field) => (ad) => ad[field] && Math.round(ad[field] * 100) / 100;
const inCoOwnership = (valueOf) => (ad) => ad.coOwnership && valueOf(ad);

export const UBIFLOW_AD = {
  reference: 'reference',
  titre: (ad) => cdata(titleOf(ad, 'fr', UBIFLOW_MAX_TITLE)),
  texte: (ad) => cdata(bodyOf(ad, 'fr')),
  date_saisie: ({ listedAt, updatedAt }) => dayFirst(listedAt ?? updatedAt),
  mandat_numero: 'mandateNumber',
  mandat_type: ({ exclusive }) => (exclusive ? 'exclusif' : 'simple'),
  url_tarifs_publics: ({ agency }) => agency.feeScheduleUrl,
  photos: ({ photos }) => photos.length > 0 && { photo: photos },
  bien: {
    code_type: ({ type }) => TYPES[type],
    libelle_type: ({ type }) => label('propertyType', type, 'fr'),
    code_postal: 'postcode',
    ville: 'city',
    pays: () => 'FRA',
    adresse: streetOf,
    surface: decimal('surfaceM2'),
    surface_terrain: decimal('plotM2'),
    nb_pieces_logement: 'rooms',
    nombre_de_chambres: 'bedrooms',
    nb_salles_de_bain: 'bathrooms',
    etage: 'floor',
    annee_construction: 'yearBuilt',
    ascenseur: flag('lift'),
    balcon: feature('balcony'),
    terrasse: feature('terrace'),
    avec_jardin: feature('garden'),
    garage: feature('garage'),
    cave: feature('cellar'),
    cheminee: feature('fireplace'),
    piscine: feature('pool'),
    climatise: feature('airConditioning'),
    meuble: ofRental(flag('furnished')),
    nb_parkings: feature('parking', 1),
    copropriete: flag('coOwnership'),
    alur_nb_lots: inCoOwnership((ad) => ad.coOwnershipLots),
    charges_copropriete_annuelle: inCoOwnership((ad) => ad.coOwnershipCharges),
    alur_syndic_en_procedure: inCoOwnership(flag('coOwnershipProceedings')),
    diagnostiques: {
      dpe_etiquette_conso: 'energyClass',
      dpe_etiquette_ges: 'climateClass',
      montant_depenses_energies_min: 'energyCostMin',
      montant_depenses_energies_max: 'energyCostMax',
      date_indice_prix_energies: ({ energyCostYears: years }) => years.length > 0 && `01/01/${Math.max(...years)}`,
    },
  },
  prestation: {
    type: ({ transaction }) => (transaction === 'sale' ? 'V' : 'L'),
    prix: ofSale((ad) => ad.price),
    prix_hors_honoraires: 'priceWithoutFee',
    honoraires_payeurs: ({ feePayer }) => ({ buyer: 'acquereur', seller: 'vendeur' })[feePayer],
    alur_pourcentage_honoraires_ttc: decimal('feePct'),
    loyer_mensuel: ofRental(baseRentOf),
    loyer_est_cc: ofRental(() => 'N'),
    loyer_mensuel_cc: ofRental((ad) => ad.price),
    charges_locatives: ofRental((ad) => ad.rentCharges),
    complement_loyer: ofRental((ad) => ad.rentControlled && ad.rentSupplement),
    depot_garantie: ofRental((ad) => ad.deposit),
    honoraires_location: ofRental((ad) => ad.tenantFee),
    honoraires_etat_des_lieux: ofRental((ad) => ad.inventoryFee),
    zone_encadrement_loyer: ofRental(flag('rentControlled')),
  },
};

export const ubiflow = {
  code: 'ubiflow',
  name: 'Ubiflow XML',
  asks: 'ftp',
  secondHand: true,
  usuallyPushed: true,
  faults: (ad) => ({ address: lacksTown(ad) }),
  entry: xmlEntry('annonce', UBIFLOW_AD),
  file({ accountId }) {
    const stem = fileStem(accountId ?? 'linteau');
    return { name: `${stem}.zip`, archive: { entriesName: `${stem}.xml` }, ...xmlFile('client') };
  },
};
