/** The faces that a PDF uses, by their names in the theme. */
export type PdfFace = 'nameStrong' | 'content' | 'contentStrong';

/** Resolves with a face's TrueType file. */
export type FontReader = (face: PdfFace) => Promise<Uint8Array>;
