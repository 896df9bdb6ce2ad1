import {
  accountIdOf,
  always,
  bodyAbroad,
  builtArea,
  byType,
  changedAt,
  headedBodyAbroad,
  headedBodyOf,
  inEachLanguage,
  lacksTown,
  latitude,
  longitude,
  ofAgency,
  phoneOf,
  photoCells,
  plotArea,
  saleOrRent,
  titleAbroad,
  within,
} from './cells.js';
import { departmentOf } from './departments.js';
import { span } from './table.js';
import { flagsWith, ofRental, streetOf } from './text.js';
import { xmlEntry, xmlFile, xmlOf } from './xml.js';

// The one-portal formats of Spanish-language sites. Each is known from other programs' feeds alone.

const MAX_TITLE = 100;
const digits = flagsWith('1', '0');
const title = titleAbroad(MAX_TITLE);
const wholeArea = within('surfaceM2', 1);

function feedFormat({ code, name, root, preamble, tag, table, needs, ...rest }) {
  return {
    code,
    name,
    asks: 'feed',
    secondHand: true,
    faults: (ad) => ({ address: lacksTown(ad), ...needs?.(ad) }),
    entry: xmlEntry(tag, table),
    file: () => ({ name: `${code}.xml`, ...xmlFile(root, preamble) }),
    ...rest,
  };
}

const needsContact = (ad) => ({ type: ad.type === 'other', agencyEmail: !ad.agency.email, agencyPhone: !phoneOf(ad) });
const needsKnownType = ({ type }) => ({ type: type === 'other' });

const thinkSpain = feedFormat({
  code: 'thinkspain',
  name: 'thinkSPAIN XML',
  root: 'root',
  preamble: '<thinkspain><import_version>1.16</import_version></thinkspain>',
  sections: (settings) => [{ head: xmlOf({ agent: { name: 'agencyName' } }, settings) }],
  needs: needsKnownType,
  tag: 'property',
  table: {
    last_amended_date: changedAt,
    unique_id: 'id',
    agent_ref: 'reference',
    euro_price: 'price',
    currency: always('EUR'),
    sale_type: saleOrRent('sale', 'longterm'),
    property_type: byType({ flat: 'Apartment', house: 'Villa', land: 'Undeveloped Land', commercial: 'Commercial' }),
    street_name: streetOf,
    town: 'city',
    province: departmentOf,
    postcode: 'postcode',
    location: { latitude, longitude },
    url: 'url',
    description: inEachLanguage(headedBodyOf),
    images: ({ photos }) => ({ photo: photos.map((url, index) => ({ '@id': index + 1, url })) }),
    bedrooms: 'bedrooms',
    bathrooms: 'bathrooms',
    pool: digits.feature('pool'),
    garage: digits.feature('garage'),
  },
});

const pisos = feedFormat({
  code: 'pisos',
  name: 'pisos.com XML',
  asks: 'feedAndId',
  root: ['Publicacion', 'Table Name="Inmuebles"'],
  needs: needsKnownType,
  tag: 'Inmueble',
  table: {
    IdInmobiliariaExterna: accountIdOf,
    IdPisoExterno: 'reference',
    TipoInmueble: byType({ flat: 'Piso', house: 'Casa', land: 'Parcela', commercial: 'Local comercial' }),
    TipoOperacion: saleOrRent(4, 3),
    PrecioEur: 'price',
    NombrePoblacion: 'city',
    CodigoPostal: 'postcode',
    SuperficieConstruida: wholeArea,
    HabitacionesDobles: 'bedrooms',
    BanosCompletos: 'bathrooms',
    Expediente: 'reference',
    Descripcion: headedBodyAbroad,
    Fotos: photoCells(span(1, 30).map((rank) => `Foto${rank}`)),
    NombreCalle: (ad) => streetOf(ad) || ad.city,
    MostrarCalle: ({ address }) => Number(address !== null),
    Latitud: latitude,
    Longitud: longitude,
    Ascensor_tiene: digits.flag('lift'),
    Amueblado_tiene: ofRental(digits.flag('furnished')),
    Jardin_tiene: digits.feature('garden'),
    Piscina_tiene: digits.feature('pool'),
    Terraza_tiene: digits.feature('terrace'),
  },
});

const globaliza = feedFormat({
  code: 'globaliza',
  name: 'Globaliza XML',
  root: 'inmuebles',
  needs: needsKnownType,
  tag: 'inmueble',
  table: {
    REFERENCIA: 'reference',
    TIPOINMUEBLE: byType({ flat: 'Vivienda', house: 'Vivienda', land: 'Suelo', commercial: 'Local comercial' }),
    SUBTIPOINMUEBLE: byType({
      flat: 'Piso',
      house: 'Chalet individual / Casa',
      land: 'Parcela',
      commercial: 'A la calle',
    }),
    FINALIDAD: saleOrRent('Venta', 'Alquiler'),
    PRECIO: 'price',
    PROVINCIA: departmentOf,
    POBLACION: 'city',
    CP: 'postcode',
    DIRECCION: streetOf,
    LATITUD: latitude,
    LONGITUD: longitude,
    M_CONSTRUIDOS: wholeArea,
    DORMITORIOS: 'bedrooms',
    BAOS: 'bathrooms',
    DESCRIPCION: bodyAbroad(),
    TITULO: title,
    EFICIENCIA_ENERGETICA: 'energyClass',
    photos: ({ photos }) => ({ photo: photos.slice(0, 20).map((url, index) => ({ orden: index + 1, url })) }),
  },
});

const CLASF_CATEGORIES = {
  flat: ['viviendas', 'alquiler y compra apartamentos', saleOrRent('venta de apartamentos', 'alquiler apartamentos')],
  house: ['viviendas', 'alquiler venta casas', saleOrRent('venta de casas', 'alquiler de casas')],
  land: ['venta terrenos', saleOrRent('venta solares')],
  commercial: ['locales comerciales', saleOrRent('venta de locales', 'alquiler de locales')],
};

const clasfCategory = (depth) => (ad) => {
  const category = CLASF_CATEGORIES[ad.type][depth];
  return typeof category === 'function' ? category(ad) : category;
};

const clasf = feedFormat({
  code: 'clasf',
  name: 'Clasf XML',
  root: 'ads',
  needs: needsContact,
  tag: 'ad',
  table: {
    url: 'url',
    title,
    content: bodyAbroad(),
    price: 'price',
    email: ofAgency('email'),
    contact: phoneOf,
    city: 'city',
    province: departmentOf,
    category: always('Inmobiliaria'),
    subcategory: clasfCategory(0),
    subcategory2: clasfCategory(1),
    subcategory3: clasfCategory(2),
    pictures: ({ photos }) => ({ url_img: photos.slice(0, 20) }),
  },
});

const tuad = feedFormat({
  code: 'tuad',
  name: 'Tuad XML',
  root: 'tuad',
  needs: needsContact,
  tag: 'ad',
  table: {
    id: 'reference',
    title,
    content: bodyAbroad(),
    category(ad) {
      const offer = saleOrRent('venta', 'alquiler')(ad);
      return {
        flat: `Pisos en ${offer}`,
        house: `Casas en ${offer}`,
        land: 'Terrenos y solares',
        commercial: 'Oficinas y locales',
      }[ad.type];
    },
    m2: wholeArea,
    rooms: 'rooms',
    bathrooms: ({ bathrooms }) => bathrooms ?? 0,
    city: 'city',
    region: departmentOf,
    postcode: 'postcode',
    email: ofAgency('email'),
    phone: phoneOf,
    alias: ofAgency('name'),
    price: 'price',
    pictures: ({ photos }) => ({ picture: photos.slice(0, 4).map((url) => ({ picture_url: url })) }),
  },
});

const pisocasas = feedFormat({
  code: 'pisocasas',
  name: 'Pisocasas XML',
  root: 'root',
  needs: needsContact,
  tag: 'property',
  table: {
    nombrecomercial: ofAgency('name'),
    email1: ofAgency('email'),
    tlf1: (ad) => phoneOf(ad).replace('+', '00'),
    url_cliente: 'url',
    referencia: 'reference',
    tipo_inmueble: byType({ flat: 'Piso', house: 'Casa', land: 'Terreno', commercial: 'Local' }),
    operacion: saleOrRent('Venta', 'Alquiler'),
    precio: 'price',
    codpostal: 'postcode',
    poblacion: 'city',
    provincia: departmentOf,
    calle: streetOf,
    metros: wholeArea,
    dormitorios: 'bedrooms',
    banos: 'bathrooms',
    datos_adicionales: headedBodyAbroad,
    ...photoCells(span(1, 16).map((rank) => `foto${rank}`)),
    latitud: latitude,
    longitud: longitude,
  },
});

const reporteInmobiliario = feedFormat({
  code: 'reporte-inmobiliario',
  name: 'Reporte Inmobiliario XML',
  root: 'ads',
  needs: needsContact,
  tag: 'ad',
  table: {
    internal_id: 'reference',
    type: saleOrRent(1, 2),
    property_type: byType({ flat: 1, house: 2, land: 6, commercial: 9 }),
    title,
    content: bodyAbroad(),
    price: 'price',
    currency: always('EUR'),
    country_code: always('FR'),
    location: departmentOf,
    city_area: 'city',
    street_name: streetOf,
    latitude,
    longitude,
    year: 'yearBuilt',
    rooms: within('rooms', 1),
    bedrooms: 'bedrooms',
    bathrooms: 'bathrooms',
    total_area: wholeArea,
    lot_area: plotArea,
    covered_area: builtArea,
    pictures: photoCells(span(1, 30).map((rank) => `picture_url_${rank}`)),
    contact: { contact_email: ofAgency('email'), contact_name: ofAgency('name'), contact_mobile: phoneOf },
  },
});

export const SPANISH_FORMATS = [thinkSpain, pisos, globaliza, clasf, tuad, pisocasas, reporteInmobiliario];
