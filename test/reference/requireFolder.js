import { existsSync } from 'node:fs';

if (!existsSync(process.env.REFERENCE_DIR ?? '')) {
  console.error('Set REFERENCE_DIR to the folder that holds the portals’ own schemas, as docs/feeds.md describes.');
  process.exitCode = 1;
}
