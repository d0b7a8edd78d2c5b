/** How the device writes numbers. */
export type NumberMarks = { decimal: string; grouping: string };
