import { always, lacksTown } from './cells.js';
import { filled } from './table.js';
import { bodyOf, hasEnglish, streetOf, titleOf } from './text.js';
import { UBIFLOW_AD, UBIFLOW_MAX_TITLE } from './ubiflow.js';

// The API names its data as the file does, but for a few tags.
const { code_type: productType, diagnostiques, ...facts } = UBIFLOW_AD.bien;
const { type: transactionCode, ...terms } = UBIFLOW_AD.prestation;
const FILE_ONLY = ['libelle_type', 'adresse', 'prix_hors_honoraires'];
const DATA = { ...facts, ...diagnostiques, ...terms, nom_voie: streetOf };
const BOOLEANS = { O: true, N: false };

const AD = {
  advertiser: { code: (_, { accountId }) => accountId },
  source: { code: (_, { username }) => username },
  reference: 'reference',
  status: always('A'),
  transaction: { code: transactionCode, price: 'price' },
  productType: { code: productType },
  title: (ad) => titleOf(ad, 'fr', UBIFLOW_MAX_TITLE),
  description: (ad) => bodyOf(ad, 'fr'),
  descriptionEnglish: (ad) => hasEnglish(ad) && bodyOf(ad, 'en'),
  data: (ad) =>
    Object.entries(filled(DATA, ad))
      .filter(([code]) => !FILE_ONLY.includes(code))
      .map(([code, value]) => ({ code, value: Object.hasOwn(BOOLEANS, value) ? BOOLEANS[value] : value })),
  mediaSupports: ({ photos }) => ({ pictures: photos.map((sourceUrl) => ({ sourceUrl })) }),
  // With none chosen, the selection stays as the agency made it at Ubiflow.
  adPublications: (_, { sites }) =>
    sites.length > 0 && { adPublications: sites.map(({ code }) => ({ advertiserPublication: { portal: { code } } })) },
};

export const ubiflowApi = {
  code: 'ubiflow-api',
  name: 'Ubiflow REST',
  asks: 'ubiflowApi',
  secondHand: true,
  api: { url: 'https://api-classifieds.ubiflow.net/api', signInUrl: 'https://auth.ubiflow.net/api/login_check' },
  faults: (ad) => ({ address: lacksTown(ad) }),
  entry: (ad, settings) => JSON.stringify(filled(AD, ad, settings)),
};
