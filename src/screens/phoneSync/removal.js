import { phoneSyncOf } from '../../queries/phoneSync.js';

export const askToRemove = ({ confirm, t }) =>
  confirm({
    title: t('phoneSync.removeTitle'),
    text: t('phoneSync.removeText'),
    confirm: t('phoneSync.remove'),
    dismiss: t('phoneSync.keep'),
  });

// A phone that refuses the removal must not keep its user signed in.
export const offerRemoval = ({ device, workspace, me, ...asking }) =>
  phoneSyncOf(device, workspace)
    .turnOff(me, () => askToRemove(asking))
    .catch(device.crashes.report);
