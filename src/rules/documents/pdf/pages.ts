import { theme } from '../../../theme';
import type { Block, BlockOf, OutgoingDocument } from '../model';
import type { Paper } from '../paper';
import { chartStrip } from './chartStrip';
import { priceStrips } from './priceTable';
import {
  gap,
  leadingIn,
  linesAt,
  moved,
  paginate,
  rule,
  sideBySide,
  textMark,
  together,
  type Galley,
  type Mark,
  type Strip,
} from './strips';
import { STYLES, toned } from './styles';
import type { TextStyle, Typesetter } from './typesetter';

const MARGIN = { side: 50, top: 50, bottom: 64 };
const GUTTER = 18;
const BLOCK_GAP = 16;
/** Taller ones may be split between pages. */
const TALLEST_WHOLE = { paragraph: 120, section: 520 };

type Cell = [text: string | undefined, style: TextStyle][];

/** Cells in rows of equal columns. */
function grid(cells: Cell[], columns: number, galley: Galley): Strip[] {
  const pitch = (galley.width + GUTTER) / columns;
  const rows: Strip[] = [];
  for (let first = 0; first < cells.length; first += columns) {
    const row = cells
      .slice(first, first + columns)
      .map((cell, column) =>
        cell.flatMap(([text, style]) =>
          text
            ? linesAt(galley.wrap(text, style, pitch - GUTTER), column * pitch)
            : [],
        ),
      );
    rows.push(...(first > 0 ? [gap(10)] : []), sideBySide(row));
  }
  return rows;
}

function paragraphStrips(
  { caption, text, tone }: BlockOf<'paragraph'>,
  galley: Galley,
): Strip[] {
  const lines = [
    ...(caption ? galley.wrap(caption, STYLES.caption, galley.width) : []),
    ...galley.wrap(text, toned(STYLES.body, tone), galley.width),
  ];
  return together(linesAt(lines), TALLEST_WHOLE.paragraph);
}

function blockStrips(block: Block, galley: Galley): Strip[] {
  switch (block.kind) {
    case 'heading':
      return [
        rule(0, galley.width, theme.colors.divider),
        gap(BLOCK_GAP),
        ...linesAt(galley.wrap(block.text, STYLES.heading, galley.width)),
      ];
    case 'paragraph':
      return paragraphStrips(block, galley);
    case 'facts':
      return grid(
        block.facts.map(({ label, value, caption, tone }) => [
          [label, STYLES.caption],
          [value, toned(STYLES.name, tone)],
          [caption, STYLES.secondary],
        ]),
        block.facts.length > 2 ? 3 : 2,
        galley,
      );
    case 'parties':
      return grid(
        block.parties.map(({ caption, lines }) => [
          [caption, STYLES.caption],
          ...lines.map((line, index): Cell[number] => [
            line,
            index === 0 ? STYLES.name : STYLES.body,
          ]),
        ]),
        2,
        galley,
      );
    case 'prices':
      return [...leadingIn([gap(8)]), ...priceStrips(block, galley)];
    case 'chart':
      return [chartStrip(block.chart, galley)];
  }
}

/** A heading and the blocks under it share a page where they can. */
function bodyStrips(blocks: Block[], galley: Galley): Strip[] {
  const sections: Strip[][] = [[]];
  blocks.forEach((block, index) => {
    if (block.kind === 'heading') {
      sections.push([]);
    }
    const followsHeading = blocks[index - 1]?.kind === 'heading';
    const space = leadingIn([gap(followsHeading ? BLOCK_GAP / 3 : BLOCK_GAP)]);
    const strips = blockStrips(block, galley);
    sections.push(
      sections
        .pop()!
        .concat(space, block.kind === 'heading' ? leadingIn(strips) : strips),
    );
  });
  return sections.flatMap((section, index) =>
    index === 0 ? section : together(section, TALLEST_WHOLE.section),
  );
}

function openingStrips(
  { letterhead, title }: OutgoingDocument,
  galley: Galley,
): Strip[] {
  const half = (galley.width - GUTTER) / 2;
  const contacts = letterhead.lines.flatMap(line =>
    galley.wrap(line, STYLES.secondary, half),
  );
  return [
    sideBySide([
      linesAt(galley.wrap(letterhead.name, STYLES.firm, half)),
      linesAt(contacts, galley.width, 'end'),
    ]),
    gap(12),
    rule(0, galley.width, theme.colors.accent, 1.5),
    gap(26),
    ...linesAt(galley.wrap(title, STYLES.title, galley.width)),
  ];
}

function footerMarks(
  caption: string,
  pageNumber: string,
  galley: Galley,
): Mark[] {
  const [first, overflow] = galley.wrap(
    caption,
    STYLES.footer,
    galley.width * 0.8,
  );
  const shortened = `${first?.text}${overflow ? '…' : ''}`;
  return [
    textMark(galley.line(shortened, STYLES.footer), { x: 0, y: 0 }),
    textMark(
      galley.line(pageNumber, STYLES.footer),
      { x: galley.width, y: 0 },
      'end',
    ),
  ];
}

/** What is drawn on each page, placed from the page's top left corner. */
export function layOutPages(
  document: OutgoingDocument,
  paper: Paper,
  typesetter: Typesetter,
): Mark[][] {
  const galley = { ...typesetter, width: paper.width - MARGIN.side * 2 };
  const pages = paginate(
    openingStrips(document, galley).concat(bodyStrips(document.blocks, galley)),
    paper.height - MARGIN.top - MARGIN.bottom,
  );
  const caption = `${document.letterhead.name} · ${document.title}`;
  return pages.map((strips, index) => [
    ...moved(sideBySide([strips]).marks, { x: MARGIN.side, y: MARGIN.top }),
    ...moved(
      footerMarks(caption, `Page ${index + 1} of ${pages.length}`, galley),
      {
        x: MARGIN.side,
        y: paper.height - MARGIN.bottom / 2,
      },
    ),
  ]);
}
