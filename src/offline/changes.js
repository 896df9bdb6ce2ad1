import { baseOf } from '@linteau/core/edits.js';

// What the queue carries. `shown` is laid over the record until the server has answered,
// and `label` names the record on the Sync screen.

/** `values.id` is made on the phone. `shown` is the whole record, as core's rules would make it. */
export const creation = ({ resource, values, shown = values, label, url = `/${resource}` }) => ({
  action: 'create',
  resource,
  recordId: values.id,
  method: 'POST',
  url,
  body: values,
  shown,
  label,
});

/** Sends only `changes`, with the record's values of those fields. */
export const edit = ({ resource, record, changes, label }) => ({
  action: 'edit',
  resource,
  recordId: record.id,
  method: 'PATCH',
  url: `/${resource}/${record.id}`,
  body: { ...changes, base: baseOf(record, changes) },
  shown: changes,
  label,
});

export const removal = ({ resource, record, label }) => ({
  action: 'remove',
  resource,
  recordId: record.id,
  method: 'DELETE',
  url: `/${resource}/${record.id}`,
  shown: {},
  label,
});

/** A POST under a record, such as `/contacts/{id}/calls`. */
export const deed = ({ resource, record, path, body = {}, shown = {}, label }) => ({
  action: 'deed',
  resource,
  recordId: record.id,
  method: 'POST',
  url: `/${resource}/${record.id}/${path}`,
  body,
  shown,
  label,
});
