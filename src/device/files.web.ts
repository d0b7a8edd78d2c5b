/** A browser's exports are downloads, so the app holds none to clear. */
export async function clearTemporaryExports(): Promise<void> {}
