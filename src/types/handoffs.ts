/** Without `to`, the composer opens with the recipient left blank. */
export type Mail = { to: string | null; subject: string; body: string };

export type SharedText = { subject: string; text: string };

export type SharedFile = {
  /** With its extension. */
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: string | Uint8Array;
  /** Offered to a mail app that is picked from the share sheet. */
  subject?: string;
  message?: string;
};

/** Apple's systems take `maps:`; Android and the rest take `geo:`. */
export type MapScheme = 'maps' | 'geo';
