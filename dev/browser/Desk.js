import { BRAND } from '@linteau/core/brand.js';
import Panel from './Panel.js';

const STYLE = `
  .desk { display: flex; flex: 1; align-items: center; justify-content: center; gap: 40px; background: ${BRAND.divider}; color: ${BRAND.ink}; font: 14px/1.4 system-ui, sans-serif }
  .desk iframe { flex: none; width: 390px; height: min(844px, 100vh - 44px); border: 10px solid ${BRAND.night}; border-radius: 36px; background: ${BRAND.night}; box-shadow: 0 20px 50px #0f183855 }
  .desk aside { display: grid; gap: 14px; width: 250px; max-height: 88vh; overflow: auto; padding: 20px; border-radius: 16px; background: ${BRAND.white} }
  .desk h1, .desk p { margin: 0; font-size: 15px }
  .desk label { display: flex; align-items: center; justify-content: space-between; gap: 8px }
  .desk select, .desk button { padding: 6px 8px; border: 1px solid ${BRAND.divider}; border-radius: 8px; background: ${BRAND.page}; font: inherit }
  .desk small { color: ${BRAND.slate} }`;

export default function Desk() {
  return (
    <main className="desk">
      <style>{STYLE}</style>
      <iframe title="Linteau" src="/" allow="geolocation" />
      <Panel />
    </main>
  );
}
