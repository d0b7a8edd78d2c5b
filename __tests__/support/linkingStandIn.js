import { Linking } from 'react-native';

/**
 * Stands in for the system behind `Linking`, and records in `urls` each link
 * that it is asked to open. Set `answer` to 'opens', 'no handler' or 'rejects'.
 */
export function standInForLinking(answer = 'opens') {
  const standIn = { answer, urls: [] };
  Linking.canOpenURL.mockImplementation(
    async () => standIn.answer !== 'no handler',
  );
  Linking.openURL.mockImplementation(async url => {
    standIn.urls.push(url);
    if (standIn.answer !== 'opens') {
      throw new Error(`Unable to open URL: ${url}`);
    }
  });
  return standIn;
}
