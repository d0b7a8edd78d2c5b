import { theme } from '../../../theme';
import {
  PRICE_COLUMNS,
  type BlockOf,
  type Fact,
  type PricedRow,
} from '../model';
import {
  gap,
  leadingIn,
  linesAt,
  rule,
  sideBySide,
  together,
  type Galley,
  type Strip,
} from './strips';
import { STYLES } from './styles';
import type { TextStyle } from './typesetter';

const { colors } = theme;
const PADDING = 10;
const GUTTER = 22;
const BULLET_INDENT = 10;
/** A taller row may be split between pages. */
const TALLEST_WHOLE_ROW = 200;
const NARROWEST_SUMS = 230;

type Figure = 'quantity' | 'unitPrice' | 'amount';
type Figures = Record<Figure, string>;
const FIGURES: Figure[] = ['quantity', 'unitPrice', 'amount'];

/** Where each column ends. Figures never wrap, so descriptions get what is left. */
type Edges = Record<Figure | 'description', number>;

function edgesFor(rows: PricedRow[], galley: Galley): Edges {
  const widthOf = (figure: Figure) =>
    GUTTER +
    Math.max(
      galley.line(PRICE_COLUMNS[figure], STYLES.tableHead).width,
      ...rows.map(row => galley.line(row[figure], STYLES.body).width),
    );
  const amount = galley.width - PADDING;
  const unitPrice = amount - widthOf('amount');
  const quantity = unitPrice - widthOf('unitPrice');
  return {
    amount,
    unitPrice,
    quantity,
    description: quantity - widthOf('quantity'),
  };
}

function figureColumns(
  figures: Figures,
  style: TextStyle,
  edges: Edges,
  galley: Galley,
): Strip[][] {
  return FIGURES.map(figure =>
    linesAt([galley.line(figures[figure], style)], edges[figure], 'end'),
  );
}

function onBand(
  content: Strip,
  x: number,
  color: string,
  galley: Galley,
): Strip {
  const padding = content.height / 2;
  return sideBySide([
    [rule(x, galley.width - x, color, content.height + padding * 2)],
    [gap(padding), content],
  ]);
}

function headOf(edges: Edges, galley: Galley): Strip {
  const titles = sideBySide([
    linesAt([galley.line(PRICE_COLUMNS.title, STYLES.tableHead)], PADDING),
    ...figureColumns(PRICE_COLUMNS, STYLES.tableHead, edges, galley),
  ]);
  return sideBySide([[onBand(titles, 0, colors.accent, galley), gap(PADDING)]]);
}

function rowStrips(row: PricedRow, edges: Edges, galley: Galley): Strip[] {
  const set = (text: string | null, style: TextStyle, x = PADDING) =>
    text ? linesAt(galley.wrap(text, style, edges.description - x), x) : [];
  const startingWith = (
    strips: Strip[],
    before: Strip[][],
    after: Strip[][],
  ) => [
    sideBySide([...before, strips.slice(0, 1), ...after]),
    ...strips.slice(1),
  ];
  const description = [
    ...set(row.title, STYLES.strong),
    ...set(row.text, STYLES.body),
    ...set(row.detail, STYLES.secondary),
    ...row.bullets.flatMap(bullet =>
      startingWith(
        set(bullet, STYLES.secondary, PADDING + BULLET_INDENT),
        [set('•', STYLES.secondary)],
        [],
      ),
    ),
  ];
  return together(
    [
      gap(PADDING),
      ...startingWith(
        description,
        [],
        figureColumns(row, STYLES.body, edges, galley),
      ),
      gap(PADDING),
      rule(0, galley.width, colors.divider),
    ],
    TALLEST_WHOLE_ROW,
  );
}

function sumStrips(
  { sums, total }: BlockOf<'prices'>,
  galley: Galley,
): Strip[] {
  const needed = galley.line(total.label + total.value, STYLES.total).width;
  const left =
    galley.width - Math.max(NARROWEST_SUMS, needed + GUTTER + PADDING * 2);
  const sumLine = ({ label, value }: Fact, style: TextStyle) =>
    sideBySide([
      linesAt([galley.line(label, style)], left + PADDING),
      linesAt([galley.line(value, style)], galley.width - PADDING, 'end'),
    ]);
  return [
    gap(PADDING),
    ...sums.flatMap(sum => [sumLine(sum, STYLES.body), gap(6)]),
    gap(2),
    onBand(sumLine(total, STYLES.total), left, colors.track, galley),
  ];
}

export function priceStrips(block: BlockOf<'prices'>, galley: Galley): Strip[] {
  const edges = edgesFor(block.rows, galley);
  const head = headOf(edges, galley);
  const rows = block.rows
    .flatMap(row => rowStrips(row, edges, galley))
    .map(strip => ({ ...strip, head }));
  // The sums take the end of the last row with them, and never stand alone.
  return [
    ...leadingIn([head]),
    // The head brings its own gap, which a row continued under it needs too.
    ...rows.slice(1, -1),
    ...leadingIn(rows.slice(-1)),
    sideBySide([sumStrips(block, galley)]),
  ];
}
