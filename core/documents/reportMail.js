import { BRAND } from '../brand.js';
import { formatDate } from '../format.js';
import { markup } from '../html.js';
import { formatNumber, label, say } from '../language.js';
import { REPORT_FIGURES } from '../sellerReports.js';
import { htmlText } from './emailLayout.js';

const LABELLED = ['{{name}}: {{value}}', '{{name}} : {{value}}'];

export function periodText({ periodStart, periodEnd }, language) {
  const [from, to] = [periodStart, periodEnd].map((day) => formatDate(day, language, 'long'));
  return say(
    from === to ? ['on {{to}}', 'du {{to}}'] : ['from {{from}} to {{to}}', 'du {{from}} au {{to}}'],
    language,
    { from, to },
  );
}

/** A report in words, for the app and for its message. Visitors are known by their date alone. */
export function describeReport(report, language) {
  const word = (key) => label('report', key, language);
  return {
    figures: REPORT_FIGURES.map((key) => ({
      name: word(key),
      known: report[key] !== null,
      value: report[key] === null ? word('notReported') : formatNumber(report[key], language),
    })),
    sections: [
      {
        title: word('feedback'),
        lines: report.feedback.map(({ date, interest, text }) => {
          const name = [
            formatDate(date, language, 'short'),
            interest && label('appointmentInterest', interest, language).toLowerCase(),
          ]
            .filter(Boolean)
            .join(', ');
          return text ? say(LABELLED, language, { name, value: text }) : name;
        }),
      },
      { title: word('shownOn'), lines: [report.shownOn.join(' · ') || word('shownNowhere')] },
    ].filter(({ lines }) => lines.length > 0),
  };
}

/** What follows the template's text in a report's message. */
export function reportText(report, language) {
  const { figures, sections } = describeReport(report, language);
  const blocks = [
    figures.map((figure) => say(LABELLED, language, figure)),
    ...sections.map(({ title, lines }) => [title.toUpperCase(), ...lines]),
  ];
  return blocks.map((lines) => lines.join('\n')).join('\n\n');
}

const tileOf = ({
  name,
  value,
  known,
}) => markup`<td width="50%" valign="bottom" style="padding:14px 12px;background:${BRAND.recess};border-radius:12px">
<div style="font-size:13px;font-weight:600">${name}</div>
<div style="color:${known ? BRAND.navy : BRAND.slate};font-size:${known ? 26 : 13}px;font-weight:${known ? 800 : 400};line-height:34px">${value}</div></td>`;

export function reportMarkup(intro, report, language) {
  const { figures, sections } = describeReport(report, language);
  const rows = [figures.slice(0, 2), figures.slice(2)].map((pair) => markup`<tr>${pair.map(tileOf)}</tr>`);
  return markup`${htmlText(intro)}<div style="margin:0 -8px 12px"><table role="presentation" width="100%" cellspacing="8">${rows}</table></div>
${sections.map(({ title, lines }) => markup`<h2 style="margin:0 0 6px;color:${BRAND.navy};font-size:16px">${title}</h2>${lines.map(htmlText)}`)}`;
}
