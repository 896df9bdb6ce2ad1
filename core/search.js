import { formatPhone } from './format.js';
import { fold } from './text.js';

const digitsOf = (text) => text.replace(/\D/g, '');
const nationalDigits = (phone) =>
  phone.startsWith('+33') ? `0${phone.slice(3)}` : digitsOf(formatPhone(phone, { national: true }));
const foldAll = (parts) => fold(parts.filter(Boolean).join(' '));

/** What a search looks through. A phone is there in both forms, to be found however it is typed. */
export const contactSearchText = ({ name, email, phone }) =>
  foldAll([name, email, phone, phone && nationalDigits(phone)]);

export const propertySearchText = ({ reference, title, address, postcode, city }) =>
  foldAll([reference, title, address, postcode, city]);

/** What was typed in a contact search, with the parts of a phone number joined into one word. */
export const contactSearchWords = (typed) =>
  /^[+(]*\d[\d\s().-]+$/.test(typed) ? digitsOf(typed.replace('(0)', '')).replace(/^00(?=33|262|59)/, '') : typed;

/** The same search as the server's, for records that only the phone holds. */
export const hasWords = (searchText, typed) =>
  fold(typed)
    .split(' ')
    .every((word) => searchText.includes(word));
