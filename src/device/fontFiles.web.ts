import { toByteArray } from 'base64-js';
import type { FontReader } from '../types/fonts';

// A page may request nothing but its own code, so each font is a module.
const DATA_URLS = {
  nameStrong: () => import('../assets/fonts/Archivo-SemiBold.ttf?inline'),
  content: () => import('../assets/fonts/Lato-Regular.ttf?inline'),
  contentStrong: () => import('../assets/fonts/Lato-Bold.ttf?inline'),
};

export const readFont: FontReader = async face => {
  const { default: url } = await DATA_URLS[face]();
  return toByteArray(url.slice(url.indexOf(',') + 1));
};
