/* global input, print */
import { fromByteArray, toByteArray } from 'base64-js';
import { paperFor } from '../../src/rules/documents/paper';
import { aBurnDown } from './charts';

// Prints `{ pdf, milliseconds }`, timed from a cold start as after a first tap.
async function make({ document, fonts, withChart }) {
  const start = Date.now();
  const { makePdf } = require('../../src/rules/documents/pdf/makePdf');
  const readFont = async face => toByteArray(fonts[face]);
  if (withChart) {
    document.blocks.push({ kind: 'chart', chart: aBurnDown() });
  }
  const pdf = fromByteArray(await makePdf(document, paperFor('DE'), readFont));
  return JSON.stringify({ pdf, milliseconds: Date.now() - start });
}

make(input).then(print, error => print(error.stack));
