import { PRINT_LOOK } from '../publishing/looks.js';
import PrintBatchScreen from './PrintBatchScreen.js';

export default {
  screens: { PrintBatch: PrintBatchScreen },
  moreTiles: [{ order: 50, title: 'printing.title', hint: 'printing.hint', ...PRINT_LOOK, opens: ['PrintBatch'] }],
};
