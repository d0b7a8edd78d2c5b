/** The faces that a PDF uses, by their names in the theme. */
export type PdfFace = 'nameStrong' | 'content' | 'contentStrong';

/** Each face's TrueType file. */
export type FontFiles = Record<PdfFace, Uint8Array>;
