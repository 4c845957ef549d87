import { en } from '@/i18n/en';
import { es } from '@/i18n/es';

import type { Device } from './Device';

const PLACEHOLDER = /\{\{.*?\}\}/;
// A template such as "{{first}} and {{last}}" would match what the club's members wrote in English.
const CONJUNCTION_TEMPLATE = /^\{\{\w+\}\} and \{\{\w+\}\}$/;
const ENGLISH_DATE_WORD =
  /\b((Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day|Mon|Tue|Wed|Thu|Fri|Sat|Sun), |\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(uary|ruary|ch|il|e|y|ust|tember|ober|ember)? \d/;

function listStrings(translations: object): string[] {
  return Object.values(translations).flatMap((value: string | object) =>
    typeof value === 'string' ? value : listStrings(value),
  );
}

/** Returns a pattern for `template` in which {{count}} is a number and any other placeholder any text. */
function createPattern(template: string) {
  const source = template.replace(/\{\{.*?\}\}|[.*+?^${}()|[\]\\]/g, (token) => {
    if (token.length === 1) return `\\${token}`;
    return token.startsWith('{{count') ? '[\\d,]+' : '.+';
  });
  return new RegExp(`^${source}$`);
}

export const TRANSLATED_STRINGS = listStrings({ en, es });

const spanishStrings = new Set(listStrings(es));
const ENGLISH_PATTERNS = [
  ENGLISH_DATE_WORD,
  ...listStrings(en)
    .filter((template) => !spanishStrings.has(template) && !CONJUNCTION_TEMPLATE.test(template))
    .filter((template) => template.split(PLACEHOLDER).some((part) => /[a-z]{2}/i.test(part)))
    .map(createPattern),
];

/** Returns the texts, accessibility labels and placeholders of every mounted screen. */
function readScreenTexts({ page }: Device) {
  return page
    .locator('#root *')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        element.getAttribute('aria-label') ?? '',
        element.getAttribute('placeholder') ?? '',
        ...[...element.childNodes].map((node) => node.nodeValue ?? ''),
      ]),
    );
}

/** Returns the texts on the device that are a string of the English translation or an English date. */
export async function findEnglishTexts(device: Device) {
  const texts = (await readScreenTexts(device)).flatMap((text) => [
    text,
    ...text.split(/ ·|[:,] /).map((part) => part.trim()),
  ]);
  return [...new Set(texts)].filter((text) =>
    ENGLISH_PATTERNS.some((pattern) => pattern.test(text)),
  );
}
