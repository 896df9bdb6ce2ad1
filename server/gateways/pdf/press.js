const RENDERERS = { document: () => import('./document.js'), ledger: () => import('./ledger.js') };

const loading = RENDERERS[process.argv[2]]();
process.on('message', async (content) => process.send(await (await loading).default(content)));
