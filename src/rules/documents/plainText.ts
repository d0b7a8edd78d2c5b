import { describeChart } from '../charts/wording';
import type { Block, Fact, OutgoingDocument, PricedRow } from './model';

const INDENT = '   ';

function factLine({ label, value, caption }: Fact): string {
  return `${label}: ${value}${caption ? ` (${caption})` : ''}`;
}

// Mail is read in a proportional font, so nothing is lined up in columns.
function rowText(row: PricedRow, index: number): string {
  const description = [row.title, row.text, row.detail].filter(Boolean);
  return [
    ...`${index + 1}. ${description.join('\n')}`.split('\n'),
    ...row.bullets.map(bullet => `• ${bullet}`),
    `${row.quantity} × ${row.unitPrice} = ${row.amount}`,
  ].join(`\n${INDENT}`);
}

function paragraphsOf(block: Block): string[] {
  switch (block.kind) {
    case 'heading':
      return [block.text];
    case 'paragraph':
      return [block.caption ? `${block.caption}:\n${block.text}` : block.text];
    case 'facts':
      return [block.facts.map(factLine).join('\n')];
    case 'parties':
      return block.parties.map(({ caption, lines }) =>
        [`${caption}:`, ...lines].join('\n'),
      );
    case 'prices':
      return [
        ...block.rows.map(rowText),
        [...block.sums, block.total].map(factLine).join('\n'),
      ];
    case 'chart':
      return [describeChart(block.chart)];
  }
}

/** The document as the body of a message, signed with the letterhead. */
export function plainTextOf({
  title,
  blocks,
  letterhead,
}: OutgoingDocument): string {
  return [
    title,
    ...blocks.flatMap(paragraphsOf),
    [letterhead.name, ...letterhead.lines].join('\n'),
  ].join('\n\n');
}
