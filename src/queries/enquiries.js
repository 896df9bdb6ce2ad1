import { editEnquiry, newEnquiry } from '@linteau/core/enquiries/enquiries.js';
import { label } from '@linteau/core/language.js';
import { overlayList } from '../offline/overlay.js';
import { useLinked, useWithLinks } from './links.js';
import { useList, useRead, useRecord } from './reads.js';
import { useUnsent } from './sync.js';

export const useEnquiries = (filters) => useLinked(useList('enquiries', filters));
export const useEnquiry = (id) => useLinked(useRecord('enquiries', id));
export const useInbox = () => useRead('inbox', {}, { saved: false });

/** Today's enquiries, with queued changes laid over them. */
export const useTodaysEnquiries = ({ enquiries: items }) =>
  overlayList({ resource: 'enquiries', params: { state: 'new' }, items }, useUnsent()).map(useWithLinks());

export const ENQUIRY = {
  resource: 'enquiries',
  labelOf: ({ name, source }, language) => name ?? label('enquirySource', source, language),
  create: newEnquiry,
  check: editEnquiry,
};
