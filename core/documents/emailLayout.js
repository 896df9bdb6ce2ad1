import { BRAND } from '../brand.js';
import { markup } from '../html.js';

/** The frame of every e-mail. Tables and inline styles, since mail clients drop most of the rest. */
export function emailLayout({ language, sender, title, content, footer }) {
  return String(markup`<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title></head>
<body style="margin:0;padding:24px 12px;background:${BRAND.page};color:${BRAND.ink};font:15px/1.55 Inter,-apple-system,'Segoe UI',Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;overflow-wrap:anywhere">
<tr><td style="padding:20px 24px;background:${BRAND.navy};border-bottom:3px solid ${BRAND.gold};border-radius:16px 16px 0 0;color:${BRAND.white};font-size:18px;font-weight:800">${sender}</td></tr>
<tr><td style="padding:24px;background:${BRAND.white};border-radius:0 0 16px 16px">${content}</td></tr>
<tr><td style="padding:16px 24px;color:${BRAND.slate};font-size:12px">${footer}</td></tr>
</table>
</body>
</html>`);
}
