import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { isManager } from '@linteau/core/permissions.js';
import { useMe } from '../queries/session.js';

export const OfferedContext = createContext(null);

/** What the areas add to a shared place, such as `propertyTabs`, less what the member's role or `subject` rules out. */
export function useOffered(key, subject) {
  const { member } = useMe();
  return useContext(OfferedContext)(key).filter(
    ({ managersOnly, when }) => (!managersOnly || isManager(member)) && (when?.(subject, member) ?? true),
  );
}

/** The same, drawn with `props`, for a key whose entries each hold one component. */
export const useOfferedParts = (key, props, subject) =>
  useOffered(key, subject).map(({ order, Action, Row, Section, Worker }) => {
    const Part = Action ?? Row ?? Section ?? Worker;
    return <Part key={order} {...props} />;
  });

/** `open('properties', id, params)` shows any record on its own screen. */
export function useOpenRecord() {
  const navigation = useNavigation();
  const kinds = useOffered('records');
  return (resource, id, params) =>
    navigation.push(kinds.find((kind) => kind.resource === resource).screen, { id, ...params });
}
