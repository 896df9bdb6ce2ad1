import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { distanceKm } from '@linteau/core/geo.js';
import { blockersOf } from '@linteau/core/listing/ads.js';
import { describeMissing } from '@linteau/core/listing/delivery.js';
import { legalMentions } from '@linteau/core/listing/legalMentions.js';
import { PRINT_LAYOUTS, printAds } from '@linteau/core/listing/printAds.js';
import { faultsIn, FORMATS } from '../../server/features/publishing/formats/index.js';
import { poliris } from '../../server/features/publishing/formats/poliris.js';
import { assertHas, seeded } from '../support/assertions.js';
import { LEASE, polirisRows, READERS, unzip } from '../support/publishing.js';
import { BARE_AD, fileOf, SAMPLE_ADS, sampleAd, sampleListing, sampleSettings } from '../support/sampleAds.js';

const plain = (text) => text.replaceAll('\u00a0', ' ');
const topicOf = (name, ...details) => plain(legalMentions(sampleListing(...details), 'fr').topics[name]);
const missingOf = (...details) => legalMentions(sampleListing(...details), 'fr').missing;

describe('the public view', () => {
  test('hides the street, and gives one position for all the homes of a cell', () => {
    const place = fc.record({
      lat: fc.double({ min: -22, max: 51, noNaN: true }),
      lng: fc.double({ min: -62, max: 56, noNaN: true }),
    });
    fc.assert(
      fc.property(place, (point) => {
        const { address, lat, lng } = sampleListing(point);
        assert.equal(address, null);
        assert.ok(distanceKm(point, { lat, lng }) < 0.4);
        assertHas(sampleListing({ lat: lat + 0.002, lng: lng - 0.002 }), { lat, lng });
      }),
      seeded(),
    );
  });

  test('does not tell what a seller pays, nor call a town’s centre exact', () => {
    assertHas(sampleListing(), { feePayer: 'seller', feePct: null, priceWithoutFee: null });
    assert.equal(sampleListing({ showExactAddress: true, precision: 'commune' }).exactPosition, false);
  });
});

describe('legal mentions', () => {
  test('a buyer’s fee is a share of the price without it', () => {
    assert.equal(
      topicOf('fees', { price: 315000 }, { mandate: { feePayer: 'buyer' } }),
      'Prix de 315 000 € honoraires inclus, soit 300 000 € hors honoraires. Honoraires : 5 % TTC du prix hors honoraires, à la charge de l’acquéreur.',
    );
  });

  test('a rental under rent control states each part of its rent', () => {
    const text = plain(SAMPLE_ADS.rental.mentions.rental);
    assert.match(text, /890 € par mois charges comprises, dont 60,50 € de charges \(provision/);
    assert.match(
      text,
      /Zone soumise à encadrement des loyers.*dépasser\) : 810 €\. Loyer de base : 800 €\. Complément de loyer : 29,50 €/,
    );
    assert.match(text, /Dépôt de garantie : 829 €.*non meublée.*Honoraires charge locataire : 640 € TTC, dont 190 €/);
  });

  test('classes F and G, exemptions and self-employed agents are named', () => {
    assert.match(
      topicOf('energyCosts', { energyClass: 'F' }),
      /^Logement à consommation énergétique excessive : classe F\. .*entre 980 € et 1 360 €.*2021, 2022, 2023/,
    );
    assert.match(topicOf('classes', { energyClass: null, energyExemption: 'listedBuilding' }), /^Non soumis au DPE/);
    assert.equal(
      topicOf('agent', {}, { agent: { selfEmployedNumber: 'RSAC Nantes 1' } }),
      'Camille Martin, agent commercial (EI), RSAC Nantes 1.',
    );
  });

  test('what is missing is named by field, and nought is not missing', () => {
    assert.deepEqual(missingOf({ climateClass: null, energyCostYears: [] }, { agency: { feeScheduleUrl: null } }), [
      'climateClass',
      'energyCostYears',
      'feeScheduleUrl',
    ]);
    assert.deepEqual(missingOf({ coOwnership: true, coOwnershipCharges: 0 }), [
      'coOwnershipLots',
      'coOwnershipProceedings',
    ]);
    assert.deepEqual(missingOf({ transaction: 'rent', rentCharges: 0, tenantFee: 0 }), ['deposit', 'furnished']);
    assert.deepEqual(legalMentions(SAMPLE_ADS.land, 'fr').missing, []);
  });

  test('letting bans start on their dates, later overseas', () => {
    const isBanned = (facts, today) =>
      blockersOf(sampleListing({ ...LEASE, ...facts }), { today }).includes('lettingBan');
    assert.equal(isBanned({ energyClass: 'G' }, '2027-01-07'), true);
    assert.equal(isBanned({ energyClass: 'G', cityCode: '97411' }, '2027-01-07'), false);
    assert.equal(isBanned({ energyClass: 'G', transaction: 'sale' }, '2027-01-07'), false);
    assert.equal(isBanned({ energyClass: 'F' }, '2027-12-31'), false);
    assert.equal(isBanned({ energyClass: 'F' }, '2028-01-01'), true);
  });
});

const PIECES = [
  '"',
  '!',
  '#',
  '!#',
  ']]>',
  '<',
  '>',
  '<b>',
  '<script',
  '<![CDATA[',
  '&',
  '&#1;',
  '\r\n',
  '\n',
  '😀',
  '\u0000',
  '\ud800',
  '＜',
  '＂',
  'é ',
  'mot ',
];
const awkwardText = fc.string({
  unit: fc.oneof(fc.constantFrom(...PIECES), fc.string({ unit: 'binary', maxLength: 2 })),
  maxLength: 40,
  size: 'max',
});

for (const format of FORMATS) {
  const settings = sampleSettings(format);
  async function read(ads) {
    const rankOf = ({ key }) => ads.findIndex(({ id, reference }) => key.endsWith(reference) || key.endsWith(id));
    return READERS[format.code](await fileOf(format, ads)).sort((one, other) => rankOf(one) - rankOf(other));
  }

  describe(format.name, () => {
    test('carries a sale, a rental, land and awkward text, each with its price and legal mentions', async () => {
      const ads = Object.values(SAMPLE_ADS);
      const entries = await read(ads);
      assert.deepEqual(
        entries.map(({ price }) => Number(price)),
        ads.map(({ price }) => price),
      );
      assert.deepEqual(
        ads.flatMap((ad) => faultsIn(format, ad, settings)),
        [],
      );
      for (const { text } of entries) assert.match(text, /www\.georisques\.gouv\.fr[^]*port\.example\/honoraires$/);
      assert.match(plain(entries[0].text), /300 000 (€|EUR) hors honoraires/);
      const { photos } = entries[0];
      assert.deepEqual(photos, SAMPLE_ADS.sale.photos.slice(0, Math.max(4, photos.length)));
      assert.match(entries[3].text, /^Sous offre/);
    });

    test('carries the barest ad, or names the fields that it lacks', async () => {
      const faults = faultsIn(format, BARE_AD, settings);
      for (const field of faults) assert.doesNotMatch(describeMissing([field], 'fr'), new RegExp(field));
      if (faults.length === 0) assert.doesNotMatch(format.entry(BARE_AD, settings), /null|undefined|NaN/);
    });

    test('no text breaks the file, or reaches a portal as HTML', () =>
      fc.assert(
        fc.asyncProperty(awkwardText, fc.integer({ min: 1, max: 80 }), async (text, times) => {
          const people = { agency: { name: text }, agent: { displayName: text, selfEmployedNumber: text } };
          const ad = sampleAd(
            { title: text, description: text.repeat(times), address: text, showExactAddress: true },
            people,
          );
          const entries = await read([ad, SAMPLE_ADS.land]);
          assert.deepEqual(
            entries.map(({ price }) => price),
            ['280000', '280000'],
          );
          assert.doesNotMatch(entries[0].text.replaceAll('<BR>', ' '), /<[a-z/!]|[^\P{Cc}\n]/iu);
        }),
        seeded(40),
      ));

    test('holds no private field', async () => {
      const ad = sampleAd(
        { address: '12 rue PRIVATE', ownerMemberId: 'PRIVATE', notes: 'PRIVATE' },
        {
          mandate: { sellers: [{ name: 'PRIVATE' }], feePct: 4.37 },
          agency: { websiteFeedToken: 'PRIVATE' },
          agent: { email: 'PRIVATE' },
        },
      );
      assert.doesNotMatch(format.entry(ad, settings) + JSON.stringify(ad), /PRIVATE|47\.2138|1\.5609|4[.,]37/);
    });

    test('has a well-formed file for an empty stock', async () => assert.deepEqual(await read([]), []));
  });
}

describe('Poliris in detail', () => {
  const rowOf = async (ad, account) => polirisRows(await fileOf(poliris, [ad], account), account?.options?.encoding)[0];

  test('fees are a percentage for a sale and euros for a rental, and only an exact position is sent', async () => {
    assertHas(await rowOf(SAMPLE_ADS.sale), {
      1: 'port44',
      3: 'vente',
      8: '12 rue Crébillon',
      15: '5',
      24: '0',
      112: '12',
      298: '47.213800',
      302: '1',
      303: '300000',
    });
    assertHas(await rowOf(SAMPLE_ADS.rental), {
      3: 'location',
      8: '',
      15: '640',
      23: '60.5',
      298: '',
      302: '',
      304: '2',
      306: '190',
      331: '800',
      333: 'OUI',
    });
    assertHas(await rowOf(SAMPLE_ADS.land), { 4: 'terrain', 15: '0', 177: 'NS', 302: '2' });
  });

  test('each version has its own columns', async () => {
    for (const [version, columns, priceDate] of [
      ['4.12', 334, '01/01/2023'],
      ['4.10', 330, '01/01/2023'],
      ['4.09', 329, '2023'],
      ['4.08-007', 323, undefined],
    ]) {
      assertHas(await rowOf(SAMPLE_ADS.sale, { options: { version } }), {
        length: columns + 1,
        301: version,
        328: priceDate,
      });
    }
  });

  test('long texts are cut to their columns in every encoding, with no stray question mark', async () => {
    for (const encoding of poliris.choices.encoding) {
      const row = await rowOf(SAMPLE_ADS.awkward, { options: { encoding } });
      assert.ok(row[20].length <= 64 && row[21].length <= 4000 && row[21].length > 3900 && row[175].length <= 30);
      assert.doesNotMatch(row[21], /\?/);
      assert.match(row[21], encoding === 'iso-8859-1' ? /oeuvre à 10 EUR/ : /œuvre à 10 €/);
    }
  });

  test('the archive has its two settings files, except for Jinka', async () => {
    const files = unzip(await fileOf(poliris, []));
    assert.match(String(files['Config.txt']), /^Version=4\.12\r\nApplication=Linteau\/[\d.]+\r\nDevise=Euro\r\n$/);
    assert.equal(String(files['Photos.cfg']), 'Mode=URL\r\n');
    assert.deepEqual(Object.keys(unzip(await fileOf(poliris, [], { portal: 'jinka' }))), ['Annonces.csv']);
  });
});

test('every print layout fills its pages, and gives each ad its mentions, classes and QR code', () => {
  const ads = [...Object.values(SAMPLE_ADS), ...Object.values(SAMPLE_ADS)];
  const pages = Object.keys(PRINT_LAYOUTS).map((layout) => {
    const html = printAds({ ads, layout, pictures: {}, agency: SAMPLE_ADS.awkward.agency });
    const count = (text) => html.split(text).length - 1;
    assert.deepEqual(
      ['georisques.gouv.fr', 'class="qr"', 'Classe énergie D', 'Classe climat B', '<script'].map(count),
      [10, 10, 8, 8, 0],
    );
    return count('class="page"');
  });
  assert.deepEqual(pages, [10, 5, 3, 2]);
});
