import { propertyTitle } from '@linteau/core/format.js';
import { editProperty, newProperty } from '@linteau/core/properties/rules.js';
import { useList, useRecord } from './reads.js';

export const useProperties = (filters, options) => useList('properties', filters, options);
export const useProperty = (id) => useRecord('properties', id);

/** Where the agency's latest properties are, which is where an empty map should open. */
export const useStockPoints = (options) => (useProperties({}, options).data ?? []).filter(({ lat }) => lat !== null);

export const PROPERTY = { resource: 'properties', labelOf: propertyTitle, create: newProperty, check: editProperty };
