export const OFFER_LOOK = { icon: 'pricetag-outline', tone: 'orange' };
export const DEAL_LOOK = { icon: 'ribbon-outline', tone: 'purple' };

export const OFFER_TONES = {
  pending: 'orange',
  countered: 'blue',
  accepted: 'green',
  refused: 'red',
  withdrawn: 'grey',
  expired: 'grey',
};
export const DEAL_TONES = { open: 'orange', completed: 'green', fallenThrough: 'red' };
