import { cornersAround } from '@linteau/core/geo.js';

// Squares of about 550 m by 380 m. Sales are stored under these numbers, so changing them takes a migration.
const CELLS_A_DEGREE = 200;
const CELLS_A_ROW = 100_000;

const stepOf = (degrees) => Math.floor(degrees * CELLS_A_DEGREE);

export const cellOf = ({ lat, lng }) => stepOf(lat) * CELLS_A_ROW + stepOf(lng);

/** Every cell that a circle may touch. */
export function cellsAround(point, radiusKm) {
  const [from, to] = cornersAround(point, radiusKm);
  const cells = [];
  for (let row = stepOf(from.lat); row <= stepOf(to.lat); row += 1) {
    for (let column = stepOf(from.lng); column <= stepOf(to.lng); column += 1) cells.push(row * CELLS_A_ROW + column);
  }
  return cells;
}
