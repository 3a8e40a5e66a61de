import { findC2paDeclarations } from './c2pa';
import type { Container } from './container';
import type { Provenance } from './provenanceSchema';
import { findTagDeclarations } from './tagDeclarations';
import { readTextTags } from './textTags';

export const MAX_GENERATOR_LENGTH = 80;
/** Control and format characters (bidirectional overrides among them), surrogates and spaces. */
const UNPRINTABLE_RUN =
  /[\s\0-\x1f\x7f-\x9f\xad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ud800-\udfff\ufff9-\uffff]+/g;

function sanitizeGenerator(text: string): string {
  const plainText = text.replace(UNPRINTABLE_RUN, ' ').trim();
  return plainText.length > MAX_GENERATOR_LENGTH
    ? `${plainText.slice(0, MAX_GENERATOR_LENGTH - 1)}…`
    : plainText;
}

/** Reads what the file claims about itself, unverified. Broken metadata claims nothing. */
export function readProvenance(container: Container): Provenance {
  const declarations = [
    ...findTagDeclarations(readTextTags(container)),
    ...findC2paDeclarations(container),
  ];
  const names = declarations.map(({ generator }) => sanitizeGenerator(generator ?? ''));
  return { declaresAi: declarations.length > 0, generator: names.find(Boolean) ?? null };
}
