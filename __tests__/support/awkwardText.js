import fc from 'fast-check';

const piece = fc.constantFrom(
  ...'&?#%+="\'\\,;:/<>()@aZ9éß日🎉',
  '%0A',
  '&bcc=other@example.com',
  '👩‍💼',
);
const word = fc.string({ unit: piece, minLength: 1, maxLength: 4 });
const joined = (part, separators) =>
  fc
    .tuple(
      fc.array(part, { minLength: 1, maxLength: 4 }),
      fc.constantFrom(...separators),
    )
    .map(([parts, separator]) => parts.join(separator));

/** Text as the app stores it, full of what links and file formats reserve. */
export const awkwardLine = joined(word, [' ']);
export const awkwardParagraphs = joined(awkwardLine, ['\n', '\n\n', '\n  ']);
