import { getCountry, getNumberFormatSettings } from 'react-native-localize';
import { numberMarksOf } from '../rules/decimals';
import type { NumberMarks } from '../types/locale';

const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();

/** Read once, so that a figure in an open form never changes its meaning. */
export const deviceMarks: NumberMarks = numberMarksOf(
  decimalSeparator,
  groupingSeparator,
);

/** ISO 3166 */
export const deviceCountry: string = getCountry();
