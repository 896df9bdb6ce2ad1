import { BRAND } from '../brand.js';
import { markup } from '../html.js';
import { buttonStyle, emailLayout, htmlLines, htmlText } from './emailLayout.js';
import { agencyFooterLines } from './messageMail.js';

/** The small page behind a link in an e-mail. Each of `buttons`, `{label, answer, main}`, posts back to its address. */
export function clientPage({ agency, title, text, buttons = [], below }) {
  const choices = buttons.map(
    ({ label, answer, main }) =>
      markup`<button name="answer" value="${answer}" style="${buttonStyle({ main })}">${label}</button>`,
  );
  return emailLayout({
    language: agency.language,
    sender: agency.name,
    title,
    content: markup`<h1 style="margin:0 0 8px;color:${BRAND.navy};font-size:22px;line-height:1.25">${title}</h1>${htmlText(text)}${choices.length > 0 && markup`<form method="post" style="margin:0 0 18px">${choices}</form>`}${below}`,
    footer: htmlLines(agencyFooterLines(agency)),
  });
}
