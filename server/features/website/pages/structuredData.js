import { propertyTitle } from '@linteau/core/format.js';
import { markup, trusted } from '@linteau/core/html.js';
import { isHome } from '@linteau/core/listing/legalMentions.js';

const PLACE_TYPES = { flat: 'Apartment', house: 'House' };
const GOOD_RELATIONS = 'http://purl.org/goodrelations/v1#';

// With "<" escaped, no text can close the script element.
function script(data) {
  const json = JSON.stringify({ '@context': 'https://schema.org', ...data }, (_, value) => value ?? undefined);
  return markup`<script type="application/ld+json">${trusted(json.replaceAll('<', '\\u003c'))}</script>`;
}

const placeOf = (ad) => ({
  '@type': PLACE_TYPES[ad.type] ?? 'Place',
  address: {
    '@type': 'PostalAddress',
    streetAddress: ad.address,
    postalCode: ad.postcode,
    addressLocality: ad.city,
    addressCountry: 'FR',
  },
  geo: ad.exactPosition ? { '@type': 'GeoCoordinates', latitude: ad.lat, longitude: ad.lng } : null,
  ...(isHome(ad) && {
    floorSize: { '@type': 'QuantitativeValue', value: ad.surfaceM2, unitCode: 'MTK' },
    numberOfRooms: ad.rooms,
    numberOfBedrooms: ad.bedrooms,
    yearBuilt: ad.yearBuilt,
  }),
});

export function listingMarkup(ad) {
  const price = { price: ad.price, priceCurrency: 'EUR' };
  const isRental = ad.transaction === 'rent';
  return script({
    '@type': 'RealEstateListing',
    url: ad.url,
    name: propertyTitle(ad, ad.agency.language),
    description: ad.description,
    image: ad.photos,
    datePosted: ad.listedAt,
    dateModified: ad.updatedAt,
    offers: {
      '@type': 'Offer',
      ...price,
      priceSpecification: isRental ? { '@type': 'UnitPriceSpecification', ...price, unitCode: 'MON' } : null,
      businessFunction: GOOD_RELATIONS + (isRental ? 'LeaseOut' : 'Sell'),
      availability: `https://schema.org/${ad.status === 'available' ? 'InStock' : 'LimitedAvailability'}`,
      offeredBy: {
        '@type': 'RealEstateAgent',
        name: ad.agency.name,
        telephone: ad.agency.phone,
        url: ad.agency.websiteUrl,
      },
      itemOffered: placeOf(ad),
    },
  });
}

export const listMarkup = (ads) =>
  script({
    '@type': 'ItemList',
    itemListElement: ads.map(({ url }, index) => ({ '@type': 'ListItem', position: index + 1, url })),
  });
