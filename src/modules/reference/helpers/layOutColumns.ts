/** An upper estimate of the mean glyph width of 14-point Inter. */
const CHARACTER_WIDTH = 7.8;
/** Beside two other columns, a longer cell is too narrow to read. */
const MAX_GRID_CELL_LENGTH = 40;
export const COLUMN_GAP = 8;

interface ColumnLayout {
  flexBasis: number;
  flexGrow: number;
}

function getMaxLength(texts: string[]): number {
  return Math.max(...texts.map(text => text.length));
}

/**
 * Gives each column the width of its longest word and a share of the rest.
 * Returns null when `rows` do not fit `availableWidth` as a grid.
 */
export function layOutColumns(
  rows: string[][],
  availableWidth: number,
  fontScale: number,
): ColumnLayout[] | null {
  const columns = (rows[0] ?? []).map((_header, index) =>
    rows.map(row => row[index] ?? ''),
  );
  const layouts = columns.map(cells => {
    const wordLength = getMaxLength(cells.flatMap(cell => cell.split(' ')));
    return {
      flexBasis: Math.ceil((wordLength + 0.5) * CHARACTER_WIDTH * fontScale),
      flexGrow: getMaxLength(cells) - wordLength + 2,
    };
  });
  const minimumWidth = layouts.reduce(
    (width, {flexBasis}) => width + flexBasis + COLUMN_GAP,
    -COLUMN_GAP,
  );
  const hasLongCells =
    columns.length > 2 && getMaxLength(rows.flat()) > MAX_GRID_CELL_LENGTH;
  return minimumWidth > availableWidth || hasLongCells ? null : layouts;
}
