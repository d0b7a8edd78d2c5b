import type { OutgoingDocument } from '../rules/documents/model';
import { paperFor } from '../rules/documents/paper';
import { makePdf } from '../rules/documents/pdf/makePdf';
import { readFont } from './fontFiles';
import { deviceCountry } from './locale';

/** On this region's paper. Import this on first use, as its libraries are large. */
export function pdfOf(document: OutgoingDocument): Promise<Uint8Array> {
  return makePdf(document, paperFor(deviceCountry), readFont);
}
