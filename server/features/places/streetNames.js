const tableOf = (text) =>
  new Map(
    text.split(',').flatMap((entry) => {
      const spellings = entry.trim().split(' ');
      return spellings.map((spelling) => [spelling, spellings[0]]);
    }),
  );
const setOf = (text) => new Set(text.split(/\s+/));

/** Each kind of street, then its abbreviations: La Poste's, the land registry's and people's own. */
const KINDS = tableOf(`rue r, avenue av ave aven, boulevard bd bld blvd boul bvd, place pl pla plc, impasse imp,
  chemin ch che chem chm, route rte, allee all allees, quai qu qua, cours crs, cour, square sq, passage pas pass psg,
  villa vla vil, cite, ruelle rle, venelle ven, sentier sen sent, sente, traverse tra trav, montee mte, descente dsc,
  corniche cor, promenade prom, esplanade esp, parvis prv, carrefour car carr, rondpoint rpt rdpt, chaussee chs,
  lotissement lot lotiss, residence res resid, hameau ham, domaine dom, quartier quart qrt, galerie gal, rampe rpe,
  terrasse tsse, cheminement chemt, placette ptte, voie, mail, clos, parc, port`);

const WORDS = tableOf(`faubourg fg fbg faub, general gal gen gnl gl, marechal mal, docteur dr doct, professeur pr prof,
  president pdt, commandant cdt cmdt, colonel cel, capitaine cne capt, lieutenant lt ltn, sergent sgt, monseigneur mgr,
  grand gd, grande gde, petit pt, porte pte, ancien anc, vieux vx, chemin che chem, route rte, avenue av, boulevard bd,
  1 1er ier premier, 2 ii deux, 3 iii trois, 4 iv quatre, 5 cinq, 6 vi six, 7 vii sept, 8 viii huit, 11 xi onze,
  12 xii douze, 13 xiii treize, 14 xiv quatorze, 15 xv quinze, 16 xvi seize, 23 xxiii`);

const PHRASES = [
  [/\b(rond point|rd pt|r pt)\b/g, 'rondpoint'],
  [/^(lieu dit|lieudit|ld|ldt|vc|cr) (?=\D)/, ''],
  [/^gr (grande? rue)/, '$1'],
  [/^gr\b/, 'grande rue'],
  [/\bgrand rue\b/, 'grande rue'],
  [/^vche\b/, 'vieux chemin'],
  [/^ach\b/, 'ancien chemin'],
  [/^art\b/, 'ancienne route'],
  [/^ptr\b/, 'petite rue'],
  [/\bn ?d\b/g, 'notre dame'],
  [/\bdix huit\b/g, '18'],
  [/\bdix neuf\b/g, '19'],
  [/\b(\d+) ?(e|eme|ieme)\b/g, '$1'],
];

export const LINK_WORDS = setOf('de du des d la le les l a au aux et en sur dit dite');
const MONTHS = setOf('janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre');

const TITLES =
  setOf(`general marechal amiral colonel commandant capitaine lieutenant sergent docteur professeur president
  abbe cardinal chanoine monseigneur`);

/** Words that make another street of a name: the rue Saint-Martin is not the rue Martin. */
const QUALIFIERS = setOf(`saint sainte faubourg porte pont petit petite petits petites grand grande grands grandes vieux
  vieille ancien ancienne neuf neuve nouveau nouvelle haut haute bas basse`);

export const isKind = (word) => KINDS.has(word);
export const isQualifier = (word) => QUALIFIERS.has(WORDS.get(word) ?? word);

/** The folded words of a street's name, with its abbreviations spelled out. */
export function spellOut(words) {
  const [first, ...rest] = PHRASES.reduce((text, change) => text.replace(...change), words.join(' ')).split(' ');
  const spelled = (word) => WORDS.get(word) ?? word;
  return [KINDS.get(first) ?? spelled(first), ...rest.map(spelled)];
}

/** `{kind, words, key, whole, isOfPerson}` of a name that is spelled out. `words` are those that tell it from other streets. */
export function readStreetName(spelled) {
  const kind = spelled.length > 1 && isKind(spelled[0]) ? spelled[0] : null;
  const rest = kind ? spelled.slice(1) : spelled;
  // The "rue du 8 Mai" is the "rue du 8 Mai 1945".
  const telling = rest.filter((word, index) => !LINK_WORDS.has(word) && !(MONTHS.has(rest[index - 1]) && word > 0));
  const words = telling.length > 0 ? telling : rest;
  const isOfPerson = kind !== null && (!LINK_WORDS.has(rest[0]) || TITLES.has(words[0]));
  return { kind, words, key: words.join(''), whole: rest.join(''), isOfPerson };
}
