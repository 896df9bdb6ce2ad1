import { BRAND } from '../brand.js';
import { formatPhone } from '../format.js';
import { markup } from '../html.js';
import { say } from '../language.js';
import { emailLayout, htmlLines, htmlText } from './emailLayout.js';
import { contactLines, legalLine } from './printLayout.js';

const UNSUBSCRIBE = ['Unsubscribe from our e-mails', 'Se désinscrire de nos e-mails'];

export const signatureLines = (agent, agency) =>
  [agent.displayName, agency.name, agent.phone && formatPhone(agent.phone)].filter(Boolean);

export const agencyFooterLines = (agency) => [contactLines(agency).join(' · '), legalLine(agency)].filter(Boolean);

/** A client's e-mail on the agency's letterhead. `content` is the body as markup, and `links` what its buttons say in plain text. */
export function messageMail({ agency, agent, logo, subject, body, content = htmlText(body), links, unsubscribeUrl }) {
  const { language } = agency;
  const [name, ...details] = signatureLines(agent, agency);
  const footerLines = agencyFooterLines(agency);
  const unsubscribe = say(UNSUBSCRIBE, language);
  return {
    subject,
    text: [
      body,
      links,
      [name, ...details].join('\n'),
      ['-- ', ...footerLines].join('\n'),
      `${unsubscribe}\n${unsubscribeUrl}`,
    ]
      .filter(Boolean)
      .join('\n\n'),
    html: emailLayout({
      language,
      sender: agency.name,
      logo,
      title: subject,
      content: markup`${content}<p style="margin:0;padding-left:12px;border-left:3px solid ${BRAND.gold}"><b>${name}</b><br><span style="color:${BRAND.slate};font-size:13px">${details.join(' · ')}</span></p>`,
      footer: htmlLines([
        ...footerLines,
        markup`<a href="${unsubscribeUrl}" style="color:${BRAND.slate};line-height:2.4">${unsubscribe}</a>`,
      ]),
    }),
  };
}
