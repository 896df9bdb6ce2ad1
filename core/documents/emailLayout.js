import { BRAND } from '../brand.js';
import { markup } from '../html.js';

/** The frame of every e-mail. Tables and inline styles, since mail clients drop most of the rest. `logo` is an image's address. */
export function emailLayout({ language, sender, logo, title, content, footer }) {
  const badge =
    logo &&
    markup`<img src="${logo}" alt="" height="40" style="max-width:140px;margin-right:14px;border-radius:6px;object-fit:contain;vertical-align:middle">`;
  return String(markup`<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title></head>
<body style="margin:0;padding:24px 12px;background:${BRAND.page};color:${BRAND.ink};font:15px/1.55 Inter,-apple-system,'Segoe UI',Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;overflow-wrap:anywhere">
<tr><td style="padding:20px 24px;background:${BRAND.navy};border-bottom:3px solid ${BRAND.gold};border-radius:16px 16px 0 0;color:${BRAND.white};font-size:18px;font-weight:800">${badge}${sender}</td></tr>
<tr><td style="padding:24px;background:${BRAND.white};border-radius:0 0 16px 16px">${content}</td></tr>
<tr><td style="padding:16px 24px;color:${BRAND.slate};font-size:12px">${footer}</td></tr>
</table>
</body>
</html>`);
}

export const htmlLines = (lines) => lines.map((line, index) => markup`${index > 0 && markup`<br>`}${line}`);

/** Plain text as paragraphs. */
export const htmlText = (text) =>
  text.split(/\n\s*\n/).map((paragraph) => markup`<p style="margin:0 0 16px">${htmlLines(paragraph.split('\n'))}</p>`);

/** The inline style of a link or a button. */
export const buttonStyle = ({ main }) =>
  `display:block;box-sizing:border-box;width:100%;margin:0 0 10px;padding:12px 20px;text-align:center;border:2px solid ${BRAND.navy};border-radius:12px;background:${main ? BRAND.navy : BRAND.white};color:${main ? BRAND.white : BRAND.navy};font:inherit;font-weight:700;text-decoration:none;cursor:pointer`;
