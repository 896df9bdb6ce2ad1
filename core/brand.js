/** The colours that the app, e-mails, public pages and printed documents share. */
export const BRAND = {
  navy: '#182350',
  night: '#0F1838',
  gold: '#B9915E',
  ink: '#1A1A2E',
  slate: '#5B6A7E',
  page: '#F5F6FA',
  recess: '#EEF1F7',
  divider: '#DDE3F0',
  white: '#FFFFFF',
};

/** The mark, a beam on two posts, as rectangles in a 100 × 100 box. */
export const MARK = [
  { x: 8, y: 18, width: 84, height: 17, rx: 3 },
  { x: 20, y: 40, width: 15, height: 44, rx: 3 },
  { x: 65, y: 40, width: 15, height: 44, rx: 3 },
];
