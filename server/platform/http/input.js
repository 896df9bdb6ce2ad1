import { id } from '@linteau/core/fields.js';
import { LANGUAGES } from '@linteau/core/language.js';
import { invalid, Refusal } from '@linteau/core/refusal.js';
import { validate } from '@linteau/core/validate.js';

export const MEGABYTE = 1024 * 1024;
const MAX_DEPTH = 16;

/** The language that Accept-Language ranks highest, English by default. */
export function languageOf({ headers }) {
  const asked = (headers['accept-language'] ?? '')
    .toLowerCase()
    .split(',', 12)
    .map((range) => ({
      language: range.trim().split(/[-;]/)[0],
      weight: Number(range.split('q=')[1] ?? 1),
    }));
  const known = asked.filter(({ language, weight }) => weight > 0 && LANGUAGES.includes(language));
  return known.sort((left, right) => right.weight - left.weight)[0]?.language ?? 'en';
}

function checkDepth(value, depth = 1) {
  if (value === null || typeof value !== 'object') return;
  if (depth > MAX_DEPTH) throw new Refusal('too_deep', { params: { max: MAX_DEPTH } });
  for (const item of Object.values(value)) checkDepth(item, depth + 1);
}

async function intoMemory(request, options) {
  const part = await request.file(options);
  return part && { name: part.filename, bytes: await part.toBuffer() };
}

// The plugin removes the file once the answer is sent.
async function ontoDisk(request, options) {
  const [part] = await request.saveRequestFiles(options);
  return part && { name: part.filename, path: part.filepath };
}

async function readUpload(request, { megabytes, onDisk }) {
  if (!request.isMultipart()) throw invalid({ file: 'required' });
  let file;
  try {
    file = await (onDisk ? ontoDisk : intoMemory)(request, {
      limits: { fileSize: megabytes * MEGABYTE, files: 1, fields: 10, fieldSize: 1000 },
    });
  } catch (error) {
    // A full disk is not the caller's fault.
    if (['open', 'write'].includes(error.syscall)) throw error;
    throw error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? new Refusal('too_large', { params: { megabytes } })
      : new Refusal('unreadable_request');
  }
  if (!file) throw invalid({ file: 'required' });
  return file;
}

// A path that cannot name a record names none.
function readParams(params, schemas = {}) {
  const entries = Object.entries(params).map(([name, value]) => {
    const result = (schemas[name] ?? id).safeParse(value);
    if (!result.success) throw new Refusal('not_found');
    return [name, result.data];
  });
  return Object.fromEntries(entries);
}

// Ignoring such a filter would pass the whole list off as its result.
function checkFilters(asked, { query, answer }) {
  const fields = answer?.shape?.items?.element?.shape ?? {};
  const name = Object.keys(asked).find((key) => Object.hasOwn(fields, key) && !query?.shape[key]);
  if (name) throw invalid({ [name]: 'not_a_filter' });
}

/** A request's path, query, body and file, each checked against what its route declares. */
export async function readInput(request, route) {
  checkDepth(request.body);
  checkFilters(request.query, route);
  return {
    params: readParams(request.params, route.params),
    query: route.query ? validate(route.query, request.query) : {},
    body: route.body ? validate(route.body, request.body ?? {}) : undefined,
    file: route.upload ? await readUpload(request, route.upload) : undefined,
  };
}
