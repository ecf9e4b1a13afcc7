import type { z } from 'zod';

const REPLACEMENT_CHARACTER = '\uFFFD';
const JSON_TOKEN_PATTERN = /"(?:[^"\\]|\\.)*"(?<colon>\s*:)?|[{}]|-?\d[\d.eE+-]*/g;

/** `1.250` is 1250 to a Turkish writer and 1.25 to a JSON parser. */
const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}\.\d{3}$/;

function getLineNumber(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length;
}

/** Finds the first token of valid JSON that JSON.parse accepts but reads differently from its writer. */
function findAmbiguity(text: string): string | null {
  const keySets: Set<string>[] = [];
  let key = '';

  for (const { 0: token, index, groups } of text.matchAll(JSON_TOKEN_PATTERN)) {
    if (token === '{') keySets.push(new Set());
    else if (token === '}') keySets.pop();
    else if (groups?.colon) {
      key = token.slice(0, -groups.colon.length);
      if (keySets.at(-1)?.has(key)) return `Line ${getLineNumber(text, index)}: duplicate key ${key} in one object`;
      keySets.at(-1)?.add(key);
    } else if (GROUPED_NUMBER_PATTERN.test(token)) {
      const readings = `${token.replace('.', '')} or ${Number(token)}`;
      return `Line ${getLineNumber(text, index)}: ${key} has the ambiguous number ${token}; write ${readings}`;
    }
  }
  return null;
}

function describeSyntaxError(text: string, error: SyntaxError): string {
  const offset = /at position (\d+)/.exec(error.message)?.[1];
  const prefix = offset ? `Line ${getLineNumber(text, Number(offset))}: invalid JSON` : 'Invalid JSON';
  return `${prefix} (${error.message}). Numbers take a decimal point; comments and trailing commas are not allowed`;
}

export function parseCatalogText(text: unknown, context: z.RefinementCtx): unknown {
  if (typeof text !== 'string') return text;

  const undecodedOffset = text.indexOf(REPLACEMENT_CHARACTER);
  if (undecodedOffset >= 0) {
    context.addIssue(`Line ${getLineNumber(text, undecodedOffset)}: not valid UTF-8; save the file as UTF-8`);
    return text;
  }

  try {
    const value: unknown = JSON.parse(text);
    const ambiguity = findAmbiguity(text);
    if (ambiguity) context.addIssue(ambiguity);
    return value;
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    context.addIssue(describeSyntaxError(text, error));
    return text;
  }
}
