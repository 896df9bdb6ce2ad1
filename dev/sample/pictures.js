import sharp from 'sharp';

const PALETTES = [
  {
    sky: '#BFD9EE',
    glow: '#FBEBD5',
    wall: '#F3E7D3',
    shade: '#DCCBB0',
    roof: '#46506B',
    accent: '#3F6F7A',
    leaf: '#6E9A6B',
  },
  {
    sky: '#A9C8E8',
    glow: '#F4F1E6',
    wall: '#FAF3E6',
    shade: '#E2D6C0',
    roof: '#39425E',
    accent: '#A4533F',
    leaf: '#5C8C63',
  },
  {
    sky: '#F0C9AE',
    glow: '#FDF0DA',
    wall: '#EFE0C8',
    shade: '#D6BF9F',
    roof: '#54506A',
    accent: '#30507A',
    leaf: '#7C9660',
  },
  {
    sky: '#B5DCE0',
    glow: '#F6F6E8',
    wall: '#F2C879',
    shade: '#DDAE5C',
    roof: '#B05F45',
    accent: '#2F6285',
    leaf: '#58906F',
  },
  {
    sky: '#C6D0F0',
    glow: '#FCE8E0',
    wall: '#F6EEE2',
    shade: '#DDD0BE',
    roof: '#3D4663',
    accent: '#B9915E',
    leaf: '#648F72',
  },
];
const [GLASS, WHITE, WOOD] = ['#8FB0CB', '#FFFFFF', '#C79C6B'];

const box = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const disc = (x, y, radius, fill, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
const shape = (points, fill, opacity = 1) => `<polygon points="${points}" fill="${fill}" opacity="${opacity}"/>`;
const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

const casement = (x, y, width, height) =>
  box(x - 5, y - 5, width + 10, height + 10, WHITE, 3) +
  box(x, y, width, height, GLASS) +
  shape(`${x},${y} ${x + width},${y} ${x},${y + height}`, WHITE, 0.22) +
  box(x + width / 2 - 2, y, 4, height, WHITE);
const tree = (x, y, size, { leaf, roof }) =>
  box(x - size / 14, y, size / 7, size * 1.7, roof) +
  disc(x - size / 2, y + size / 5, size * 0.7, leaf) +
  disc(x + size / 2, y + size / 4, size * 0.65, leaf) +
  disc(x, y - size / 3, size * 0.85, leaf) +
  disc(x - size / 5, y - size / 2, size / 2, WHITE, 0.12);
const outdoors = (ground) => box(0, 0, 1200, 800, 'url(#sky)') + box(0, 640, 1200, 160, ground);
const railing = (x, y, width, fill) =>
  box(x, y, width, 4, fill) +
  box(x, y + 28, width, 6, fill) +
  times(width / 12 + 1, (bar) => box(x + bar * 12 - 1, y, 2, 30, fill));

function building(colours, groundFloor) {
  const { wall, shade, roof } = colours;
  const neighbour = (x) =>
    box(x, 290, 300, 350, shade) +
    box(x, 262, 300, 30, roof) +
    times(9, (n) => casement(x + 42 + (n % 3) * 88, 322 + Math.floor(n / 3) * 104, 42, 66));
  return (
    outdoors('#C9CBD2') +
    neighbour(20) +
    neighbour(880) +
    box(320, 210, 560, 430, wall) +
    shape('305,215 345,135 855,135 895,215', roof) +
    times(5, (n) => casement(379 + n * 102, 158, 34, 40)) +
    times(10, (n) => casement(368 + (n % 5) * 102, 250 + Math.floor(n / 5) * 132, 56, 94)) +
    railing(348, 448, 504, roof) +
    groundFloor +
    tree(170, 500, 88, colours) +
    tree(1050, 520, 76, colours)
  );
}

const SCENES = {
  flat: (colours) =>
    building(
      colours,
      box(556, 520, 88, 120, colours.accent, 6) + [368, 470, 674, 776].map((x) => casement(x, 522, 56, 84)).join(''),
    ),
  commercial: (colours) =>
    building(
      colours,
      box(340, 500, 520, 140, colours.roof) +
        times(3, (n) => casement(366 + n * 162, 548, 144, 84)) +
        times(13, (n) => box(327 + n * 42, 496, 42, 46, n % 2 ? WHITE : colours.accent, 8)),
    ),
  house: (colours) =>
    outdoors(colours.leaf) +
    tree(190, 430, 125, colours) +
    box(780, 470, 190, 170, colours.shade) +
    box(770, 455, 215, 18, colours.roof) +
    casement(815, 510, 120, 110) +
    box(690, 170, 40, 100, colours.shade) +
    box(370, 310, 420, 330, colours.wall) +
    shape('340,320 440,195 720,195 820,320', colours.roof) +
    [0, 1, 2, 3, 5]
      .map((n) => [420 + (n % 3) * 130, 358 + Math.floor(n / 3) * 146])
      .map(([x, y]) => box(x - 27, y - 3, 114, 94, colours.accent, 3) + casement(x, y, 60, 88))
      .join('') +
    box(542, 505, 76, 135, colours.accent, 5) +
    shape('542,640 618,640 700,800 460,800', colours.glow) +
    tree(1080, 520, 74, colours),
  land: (colours) =>
    outdoors(colours.leaf) +
    times(6, (n) => tree(70 + n * 215, 340 + (n % 2) * 34, 78 - (n % 3) * 9, colours)) +
    box(0, 470, 1200, 330, colours.leaf) +
    shape('330,500 900,500 1100,690 120,690', colours.glow, 0.45) +
    [
      [330, 500],
      [900, 500],
      [1100, 690],
      [120, 690],
    ]
      .map(([x, y]) => box(x - 5, y - 52, 10, 56, WHITE) + box(x - 5, y - 52, 10, 16, '#C4553D'))
      .join(''),
  livingRoom: ({ wall, accent, roof, leaf, glow }) =>
    box(0, 0, 1200, 800, wall) +
    box(0, 600, 1200, 200, WOOD) +
    box(0, 586, 1200, 16, WHITE) +
    casement(110, 140, 170, 400) +
    casement(330, 140, 170, 400) +
    shape('110,602 500,602 720,800 190,800', glow, 0.35) +
    box(740, 200, 220, 150, WHITE, 4) +
    disc(820, 280, 44, accent) +
    disc(880, 268, 32, leaf, 0.8) +
    box(640, 430, 420, 130, accent, 26) +
    box(610, 510, 480, 110, accent, 26) +
    box(650, 520, 400, 40, '#FFFFFF2E', 14) +
    box(680, 455, 84, 70, glow, 14) +
    box(650, 620, 14, 28, roof) +
    box(1036, 620, 14, 28, roof) +
    tree(560, 470, 44, { leaf, roof }) +
    box(530, 545, 60, 80, WHITE, 10),
  kitchen: ({ wall, accent, roof, glow }) =>
    box(0, 0, 1200, 800, wall) +
    box(0, 650, 1200, 150, WOOD) +
    box(100, 340, 800, 120, WHITE) +
    casement(390, 170, 220, 230) +
    box(130, 280, 200, 10, WOOD) +
    times(4, (n) => box(146 + n * 46, 236, 32, 44, n % 2 ? accent : WHITE, 6)) +
    times(5, (n) => box(102 + n * 160, 478, 156, 172, accent, 4) + box(155 + n * 160, 500, 50, 6, glow, 3)) +
    box(90, 458, 820, 20, WOOD, 3) +
    box(930, 200, 180, 450, WHITE, 10) +
    box(950, 330, 7, 130, roof, 3) +
    times(
      2,
      (n) =>
        box(708 + n * 110, 0, 4, 230, roof) +
        shape(`${670 + n * 110},275 ${695 + n * 110},225 ${725 + n * 110},225 ${750 + n * 110},275`, roof),
    ),
};

/** Drawn pictures of a property, as JPEG. The same number gives the same colours. */
export function picturesOf(type, number) {
  const colours = PALETTES[number % PALETTES.length];
  const sky = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${colours.sky}"/><stop offset="0.8" stop-color="${colours.glow}"/></linearGradient>`;
  const scenes = ['flat', 'house'].includes(type) ? [type, 'livingRoom', 'kitchen'] : [type];
  const svgOf = (scene) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">${sky}${SCENES[scene](colours)}</svg>`;
  return Promise.all(
    scenes.map((scene) =>
      sharp(Buffer.from(svgOf(scene)))
        .flop(number % 2 === 1)
        .jpeg({ quality: 92 })
        .toBuffer(),
    ),
  );
}
