import { propertyTitle } from '@linteau/core/format.js';
import { editProperty, newProperty } from '@linteau/core/properties/rules.js';
import { cachedRecord } from '../offline/cache.js';
import { useList, useRecord } from './reads.js';
import { useWorkspace } from './session.js';

export const useProperties = (filters, options) => useList('properties', filters, options);
export const useProperty = (id) => useRecord('properties', id);

/** Where the agency's latest properties are, which is where an empty map should open. */
export const useStockPoints = (options) => (useProperties({}, options).data ?? []).filter(({ lat }) => lat !== null);

/** Gives a function that returns the server's latest copy of a property, if the phone has one. */
export function useStoredProperty() {
  const { queryClient } = useWorkspace();
  return (id) => cachedRecord(queryClient, 'properties', id);
}

export const PROPERTY = { resource: 'properties', labelOf: propertyTitle, create: newProperty, check: editProperty };
