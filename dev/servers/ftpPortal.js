import { randomInt } from 'node:crypto';
import { FtpServer } from '@electerm/ftp-srv';
import { createLog } from '../../server/platform/log.js';
import { PORTAL_PASSWORD, portalFiles } from './portalFiles.js';

export async function startFtpPortal(port) {
  const files = portalFiles('ftp');
  const ftp = new FtpServer({
    url: `ftp://127.0.0.1:${port}`,
    // It takes the first free port from here, so servers that run side by side start apart.
    pasv_min: randomInt(20_000, 30_000),
    // Its AUTH answers yes and starts no TLS.
    blacklist: ['AUTH'],
    endOnProcessSignal: false,
    log: createLog('silent'),
  });
  ftp.on('login', ({ connection, username, password }, admit, refuse) => {
    if (password !== PORTAL_PASSWORD) return refuse(new Error('Login incorrect'));
    connection.on('RNTO', (error) => error || files.uploads.push(username));
    return admit({ root: files.homeOf(username) });
  });
  await ftp.listen();
  return {
    ...files,
    url: `ftp://127.0.0.1:${ftp.server.address().port}`,
    close: () => ftp.close().then(files.removeFiles),
  };
}
