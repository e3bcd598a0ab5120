import type { JokeText } from '@/lib/import/duplicates';
import { buildImportPreview, getDefaultOptions, type ImportOptions } from '@/lib/import/import-preview';
import { createPastedSource, readFileSources } from '@/lib/import/import-source';

export function buildDocument(name: string, content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: jest.fn(async () => bytes) };
}

export async function previewFiles(contentsByName: Record<string, string | Uint8Array>) {
  const documents = Object.entries(contentsByName).map(([name, content]) => buildDocument(name, content));
  const sources = await readFileSources(documents);
  return buildImportPreview(sources, getDefaultOptions(sources), []);
}

export function previewText(text: string, options: Partial<ImportOptions> = {}, existingJokes: JokeText[] = []) {
  const sources = [createPastedSource(text)];
  return buildImportPreview(sources, { ...getDefaultOptions(sources), ...options }, existingJokes);
}

export async function parseCsvJokes(content: string | Uint8Array) {
  const { candidates } = await previewFiles({ 'bits.csv': content });
  return candidates.map((candidate) => candidate.joke);
}
