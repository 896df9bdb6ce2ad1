import { markup, trusted } from '../html.js';
import { fieldName } from '../language.js';
import { ENERGY_CLASSES } from '../properties/schemas.js';

// The colours of the certificate's two scales, from A to G, and the classes that are dark enough for white letters.
export const SCALES = {
  energyClass: { colours: ['#009C6D', '#52B153', '#A5CC74', '#F4E70F', '#F0B50F', '#EB8235', '#D7221F'], dark: 'G' },
  climateClass: {
    colours: ['#A4DBF8', '#8CB4D3', '#7792B1', '#606F8F', '#4D5271', '#393551', '#281B35'],
    dark: 'DEFG',
  },
};

const stepStyles = Object.entries(SCALES).flatMap(([name, { colours, dark }]) =>
  ENERGY_CLASSES.map(
    (letter, index) =>
      `.${name} i:nth-child(${index + 1}) { background: ${colours[index]}; color: ${dark.includes(letter) ? '#fff' : '#000'} }`,
  ),
);

/** Sized in em, so the font size of `.scales` sets the whole. */
export const SCALES_STYLE = trusted(`
  .scales { display: flex; flex-wrap: wrap; gap: .6em 1.4em }
  .scale { flex: 1 1 11em; font-weight: 700 }
  .scale div { display: flex; align-items: center; height: 2.5em }
  .scale i { flex: 1; font-size: .85em; font-style: normal; line-height: 1.75em; text-align: center }
  .scale i:first-child { border-radius: .35em 0 0 .35em }
  .scale i:last-child { border-radius: 0 .35em .35em 0 }
  .scale i.on { flex: 1.5; margin: 0 .1em; border: .1em solid #000; border-radius: .25em; font-size: 1.4em; font-weight: 800; line-height: 1.45em }
  ${stepStyles.join('\n')}`);

/** Both classes in colour on their scales, as a window or a web page must show them. */
export function energyScales(listing, language) {
  const scales = Object.keys(SCALES)
    .filter((name) => listing[name])
    .map((name) => {
      const steps = ENERGY_CLASSES.map((letter) =>
        letter === listing[name] ? markup`<i class="on">${letter}</i>` : markup`<i>${letter}</i>`,
      );
      return markup`<div class="scale ${name}">${fieldName(name, language)} ${listing[name]}<div aria-hidden="true">${steps}</div></div>`;
    });
  return scales.length > 0 && markup`<div class="scales">${scales}</div>`;
}
