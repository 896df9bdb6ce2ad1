import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Ajv from 'ajv';
import { aviv } from '../../server/features/publishing/formats/aviv.js';
import { idealista } from '../../server/features/publishing/formats/idealista.js';
import { idx } from '../../server/features/publishing/formats/idx.js';
import { faultsIn } from '../../server/features/publishing/formats/index.js';
import { kyero } from '../../server/features/publishing/formats/kyero.js';
import { swissRets } from '../../server/features/publishing/formats/swissRets.js';
import { addApiAccount, idxRows } from '../support/publishing.js';
import { openPublishingWorld } from '../support/publishingWorld.js';
import { BARE_AD, fileOf, SAMPLE_ADS, sampleAd, sampleSettings } from '../support/sampleAds.js';
import { assertFitsSchema, readReference } from './support.js';

const { world, manager, after, addAd, change, pathOf } = await openPublishingWorld();

const IN_ENGLISH = sampleAd({
  type: 'house',
  plotM2: 400,
  features: ['garden', 'fireplace'],
  titleEn: 'Town house',
  descriptionEn: 'Quiet',
});
const ADS = [...Object.values(SAMPLE_ADS), BARE_AD, IN_ENGLISH, sampleAd({ type: 'other' })];
const carriedBy = (format) =>
  fileOf(
    format,
    ADS.filter((ad) => faultsIn(format, ad, sampleSettings(format)).length === 0),
  );

const OLDER_DRAFTS = {
  schemaId: 'auto',
  validateSchema: false,
  nullable: true,
  unknownFormats: 'ignore',
  logger: false,
};
const assertValid = (ajv, schema, value) => assert.ok(ajv.validate(schema, value), ajv.errorsText());

test('Kyero’s schema takes an English text', async () =>
  assertFitsSchema(await fileOf(kyero, [IN_ENGLISH]), 'formats/kyero/kyeroV3.0-rev3.4.xsd'));

test('SwissRETS fits its schema', async () =>
  assertFitsSchema(await carriedBy(swissRets), 'formats/swissrets/schema-2.6.0.xsd'));

test('Idealista fits its schemas', async () => {
  const names = readdirSync(join(process.env.REFERENCE_DIR, 'formats/idealista'), { recursive: true });
  // One of its references lacks a slash.
  const mended = (name) =>
    JSON.parse(readReference(`formats/idealista/${name}`).replace('#featuresLift', '#/featuresLift'));
  const schemas = names.filter((name) => name.endsWith('.json')).map(mended);
  const ajv = new Ajv({ ...OLDER_DRAFTS, schemas });
  assertValid(ajv, schemas.find(({ id }) => id.endsWith('customer.json')).id, JSON.parse(await carriedBy(idealista)));
});

test('IDX has the sample’s fields', async () => {
  const sample = readReference('formats/idx/sample.csv').split(/\r?\n/)[0].split('#');
  for (const row of idxRows(await carriedBy(idx))) assert.deepEqual([row[0], row.length], [sample[0], sample.length]);
});

const AVIV = JSON.parse(readReference('formats/aviv/aviv-classified-api-v4.json'));
// `brokerageFee` extends this closed schema, which read strictly forbids the very fields that it adds.
delete AVIV.components.schemas.PriceCommon.additionalProperties;
const openApi = new Ajv(OLDER_DRAFTS);
const assertFitsAviv = (schema, value) => assertValid(openApi, { allOf: [schema], components: AVIV.components }, value);
const resolved = (part) =>
  part.$ref
    ?.split('/')
    .slice(1)
    .reduce((node, name) => node[name], AVIV) ?? part;

test('every kind of ad fits AVIV’s OpenAPI file', async () => {
  for (const body of JSON.parse(await carriedBy(aviv)))
    assertFitsAviv({ $ref: '#/components/schemas/AvivClassified' }, body);
});

test('every request of an ad’s life fits AVIV’s OpenAPI file', async () => {
  const property = await addAd();
  world.portalApis.once(/^POST .*classifieds$/, (reply) => void reply.raw.destroy());
  await manager.post(pathOf(await addApiAccount(manager, world.portalApis, 'aviv'), '/test'));
  for (const changes of [{}, { price: 199000 }, { status: 'sold' }])
    await change(property, changes)
      .then(() => after())
      .then(() => after());

  const calls = world.portalApis.requests.filter(({ line }) => !line.endsWith('/token'));
  assert.deepEqual(new Set(calls.map(({ line }) => line.split(' ')[0])), new Set(['GET', 'POST', 'PUT', 'DELETE']));
  for (const { line, headers, body } of calls) {
    const [, method, path, search] = /^(\w+) \/aviv([^?]*)(.*)$/.exec(line);
    const [, operations] = Object.entries(AVIV.paths).find(([pattern]) =>
      new RegExp(`^${pattern.replace(/{\w+}/, '[\\da-f-]{36}')}$`).test(path),
    );
    const { parameters = [], requestBody } = operations[method.toLowerCase()];
    const given = { header: headers, query: Object.fromEntries(new URLSearchParams(search)) };
    const known = [...(operations.parameters ?? []), ...parameters].map(resolved).filter((one) => given[one.in]);
    for (const name in given.query)
      assert.ok(
        known.some((one) => one.name === name),
        `${line}: ${name}`,
      );
    for (const { name, in: place, required, schema } of known) {
      const value = given[place][place === 'header' ? name.toLowerCase() : name];
      if (required || value !== undefined) assertFitsAviv(schema, /^\d+$/.test(value) ? Number(value) : value);
    }
    if (requestBody) assertFitsAviv(resolved(requestBody).content['application/json'].schema, body);
  }
});
