import { Platform } from 'react-native';

import type { Translator } from '@/domain/translator';
import { loadTranslatorModule } from '@/modules/translator';

import { createAppleTranslator } from './appleTranslator';
import { createGoogleTranslator } from './googleTranslator';

export function createDeviceTranslator(): Translator {
  const createTranslator = Platform.OS === 'ios' ? createAppleTranslator : createGoogleTranslator;
  return createTranslator(loadTranslatorModule());
}
