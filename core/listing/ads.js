import { formatRooms, formatSurface, propertyTitle } from '../format.js';
import { label, say } from '../language.js';
import { LAW } from '../law.js';
import { isHome, legalMentions, missingMentions } from './legalMentions.js';

export const ADVERTISED_STATUSES = ['available', 'underOffer'];

/** Stands among an ad's missing fields when the home's energy class forbids letting it. */
export const LETTING_BAN = 'lettingBan';

export const isAdvertised = ({ status, mandateNumber }) =>
  ADVERTISED_STATUSES.includes(status) && mandateNumber !== null;

/** From when this home may not be let, or null. `waivedClass` is the class for which a manager has overridden the ban. */
export function lettingBanDate(listing, waivedClass) {
  if (listing.transaction !== 'rent' || !isHome(listing) || listing.energyClass === waivedClass) return null;
  return LAW.lettingBans[listing.cityCode?.startsWith('97') ? 'overseas' : 'mainland'][listing.energyClass] ?? null;
}

/** What keeps a listing from being advertised lawfully anywhere. */
export function blockersOf(listing, { today, waivedClass }) {
  const bannedFrom = lettingBanDate(listing, waivedClass);
  return [...missingMentions(listing), ...(bannedFrom && bannedFrom <= today ? [LETTING_BAN] : [])];
}

/** Fields that an ad should have, and can go out without. */
export function adviceFor(listing) {
  const advised = {
    coOwnership: listing.transaction === 'sale' && listing.type === 'flat' && listing.coOwnership === null,
    rentControlled: listing.transaction === 'rent' && isHome(listing) && listing.rentControlled === null,
    photoKeys: listing.photoKeys.length === 0,
    description: !listing.description,
  };
  return Object.keys(advised).filter((field) => advised[field]);
}

/** An ad is a public listing with its legal mentions, by topic, in the agency's language. */
export const adOf = (listing) => ({ ...listing, mentions: legalMentions(listing, listing.agency.language).topics });

export const mentionsIn = (ad, language) =>
  language === ad.agency.language ? ad.mentions : legalMentions(ad, language).topics;

export const listingPageUrl = (publicUrl, propertyId) => `${publicUrl}/listings/${propertyId}`;
export const agencyPageUrl = (publicUrl, agencyId) => `${publicUrl}/agencies/${agencyId}/listings`;

/** The ad with the public addresses of its page and its photos. A photo's key, and so its address, follows its content. */
export function withLinks(ad, publicUrl) {
  const url = listingPageUrl(publicUrl, ad.id);
  return { ...ad, url, photos: ad.photoKeys.map((key) => `${url}/photos/${key}.jpg`) };
}

/** The title for a target that has no other way to say "under offer". */
export function headlineOf(ad, language) {
  const title = propertyTitle(ad, language);
  return ad.status === 'underOffer' ? `${label('propertyStatus', ad.status, language)} - ${title}` : title;
}

export const placeLine = ({ address, city, postcode }) =>
  address ?? [city, postcode && (city ? `(${postcode})` : postcode)].filter(Boolean).join(' ');

export const referenceLine = (ad, language) => say(['Ref. {{reference}}', 'Réf. {{reference}}'], language, ad);

export const tagsOf = ({ transaction, status, exclusive }, language) =>
  [
    label('adKind', transaction, language),
    status === 'underOffer' && label('propertyStatus', status, language),
    exclusive && label('adKind', 'exclusive', language),
  ].filter(Boolean);

export const formatBedrooms = (count, language) =>
  say(count === 1 ? ['1 bedroom', '1 chambre'] : ['{{count}} bedrooms', '{{count}} chambres'], language, { count });

/** The few figures that a reader looks for first. */
export function keyFactsOf({ surfaceM2, rooms, bedrooms, plotM2 }, language) {
  return [
    formatSurface(surfaceM2, language),
    rooms > 0 && formatRooms(rooms, language),
    bedrooms > 0 && formatBedrooms(bedrooms, language),
    plotM2 && say(['{{plot}} plot', 'Terrain de {{plot}}'], language, { plot: formatSurface(plotM2, language) }),
  ].filter(Boolean);
}

/** What stands in small type beside the price, or null. */
export function priceNoteOf({ transaction, rentCharges, feePayer }, language) {
  if (feePayer === 'buyer') return say(['including fees', 'honoraires inclus'], language);
  if (transaction === 'sale') return null;
  return say(
    rentCharges > 0 ? ['a month including charges', 'par mois charges comprises'] : ['a month', 'par mois'],
    language,
  );
}
