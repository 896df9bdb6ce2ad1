import { startAdFeeds } from './adFeeds.js';
import { startFtpPortal } from './ftpPortal.js';
import { startMailbox } from './mailbox.js';
import { startPortalApis } from './portalApis/index.js';
import { startSftpPortal } from './sftpPortal.js';
import { startSmsGateway } from './smsGateway.js';

/** Local servers that play the outside world. Each start takes a port, and gives `{close, addPages?, page?}` and more. */
const STAND_INS = {
  mailbox: startMailbox,
  smsGateway: startSmsGateway,
  ftpPortal: startFtpPortal,
  sftpPortal: startSftpPortal,
  adFeeds: startAdFeeds,
  portalApis: startPortalApis,
};

export async function startStandIns(portAt = () => 0) {
  const started = {};
  for (const [index, [name, start]] of Object.entries(STAND_INS).entries())
    started[name] = await start(await portAt(index));
  return started;
}

export const stopStandIns = (standIns) => Promise.all(Object.values(standIns).map((standIn) => standIn.close()));
