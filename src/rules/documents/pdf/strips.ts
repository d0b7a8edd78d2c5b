import type { ChartLabel, Pen, Spot } from '../../charts/layout';
import type { SetLine, Typesetter } from './typesetter';

/** Something to draw. `y` runs down the page, and is a text's baseline. */
export type Mark = Spot &
  (
    | { kind: 'text'; line: SetLine }
    | { kind: 'box'; width: number; height: number; color: string }
    | { kind: 'dot'; radius: number; color: string }
    | ({ kind: 'stroke'; path: string } & Pen)
  );

/** A band across the page. Pages break only between strips. */
export type Strip = {
  height: number;
  marks: Mark[];
  keepsWithNext?: boolean;
  /** Drawn again above this strip if it starts a page. */
  head?: Strip;
};

/** What every block is set with: the fonts, and the width between the margins. */
export type Galley = Typesetter & { width: number };

export type Anchor = ChartLabel['anchor'];

const LEADING = 1.42;
const ANCHOR_SHARES: Record<Anchor, number> = { start: 0, middle: 0.5, end: 1 };
/** The fewest strips that a page break may leave on either side of it. */
const FEWEST_AT_A_BREAK = 4;

export function textMark(
  line: SetLine,
  { x, y }: Spot,
  anchor: Anchor = 'start',
): Mark {
  return { kind: 'text', line, x: x - line.width * ANCHOR_SHARES[anchor], y };
}

export function linesAt(lines: SetLine[], x = 0, anchor?: Anchor): Strip[] {
  return lines.map(line => ({
    height: line.size * LEADING,
    marks: [textMark(line, { x, y: line.size * 1.06 }, anchor)],
  }));
}

export function gap(height: number): Strip {
  return { height, marks: [] };
}

export function rule(
  x: number,
  width: number,
  color: string,
  height = 0.6,
): Strip {
  return { height, marks: [{ kind: 'box', x, y: 0, width, height, color }] };
}

function heightOf(strips: Strip[]): number {
  return strips.reduce((sum, strip) => sum + strip.height, 0);
}

export function moved(marks: Mark[], by: Spot): Mark[] {
  return marks.map(mark => ({ ...mark, x: mark.x + by.x, y: mark.y + by.y }));
}

/** One unbreakable strip of columns that start level. */
export function sideBySide(columns: Strip[][]): Strip {
  const marks = columns.flatMap(column => {
    let y = 0;
    return column.flatMap(strip => {
      const placed = moved(strip.marks, { x: 0, y });
      y += strip.height;
      return placed;
    });
  });
  return { height: Math.max(...columns.map(heightOf)), marks };
}

export function leadingIn(strips: Strip[]): Strip[] {
  return strips.map(strip => ({ ...strip, keepsWithNext: true }));
}

/** Keeps strips on one page if they are short, and else their two ends whole. */
export function together(strips: Strip[], tallest: number): Strip[] {
  const last = strips.length - 1;
  const isShort = heightOf(strips) <= tallest;
  return strips.map((strip, index) =>
    index < last &&
    (isShort || Math.min(index + 1, last - index) < FEWEST_AT_A_BREAK)
      ? { ...strip, keepsWithNext: true }
      : strip,
  );
}

/** Each page's strips. A gap is dropped where it would start a page. */
export function paginate(strips: Strip[], pageHeight: number): Strip[][] {
  const runs: Strip[][] = [];
  strips.forEach((strip, index) =>
    strips[index - 1]?.keepsWithNext
      ? runs.at(-1)?.push(strip)
      : runs.push([strip]),
  );

  const pages: Strip[][] = [];
  let page: Strip[] = [];
  let room = 0;
  for (const run of runs) {
    const runHeight = heightOf(run);
    const fitsAPage = runHeight + (run[0]?.head?.height ?? 0) <= pageHeight;
    let mustTurn = fitsAPage && runHeight > room;
    for (const strip of run) {
      mustTurn ||= strip.height > room;
      if (mustTurn && strip.marks.length === 0) {
        continue;
      }
      if (mustTurn) {
        page = strip.head ? [strip.head] : [];
        pages.push(page);
        room = pageHeight - heightOf(page);
        mustTurn = false;
      }
      page.push(strip);
      room -= strip.height;
    }
  }
  return pages;
}
