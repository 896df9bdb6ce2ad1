import { editAd, newLead } from '@linteau/core/prospecting/followUp.js';
import { overlayList } from '../offline/overlay.js';
import { useList, useRead, useRecord } from './reads.js';
import { useUnsent } from './sync.js';

export const AD = { resource: 'ads', labelOf: ({ title }) => title, create: newLead, check: editAd, remark: 'note' };

export const useAds = (filters) => useList('ads', filters);
export const useAd = (id) => useRecord('ads', id);
export const useAdInsight = ({ id, sync }) => useRead(`ads/${id}/insight`, {}, { enabled: !sync });
export const useAdFeeds = () => useList('ad-feeds', {}, { saved: false });
export const useObjections = (filters) => useList('objections', filters, { saved: false });

/** The member's ads to follow up, with queued changes laid over them. */
export function useTodaysAds({ ads: items }) {
  return overlayList({ resource: 'ads', params: {}, items }, useUnsent()).filter(({ nextFollowUp }) => nextFollowUp);
}
