import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

export interface MarkdownFile {
  /** The file name without its extension. */
  name: string;
  text: string;
}

export function readMarkdownFiles(directory: string): MarkdownFile[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.md'))
    .sort()
    .map((fileName) => ({
      name: path.basename(fileName, '.md'),
      text: readFileSync(path.join(directory, fileName), 'utf8'),
    }));
}

export function splitFrontMatter({ name, text }: MarkdownFile): {
  frontMatter: unknown;
  bodyMarkdown: string;
} {
  const [, yamlText, body] = /^---\n(.*?)\n---\n(.*)$/s.exec(text.replaceAll('\r\n', '\n')) ?? [];
  if (yamlText === undefined || body === undefined) {
    throw new Error(`${name}.md does not start with front matter between "---" lines`);
  }
  try {
    return { frontMatter: parse(yamlText), bodyMarkdown: body.trim() };
  } catch (cause) {
    throw new Error(`${name}.md has invalid YAML in its front matter`, { cause });
  }
}
