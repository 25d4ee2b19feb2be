import { readFileSync } from 'node:fs';
import {
  getSectionPath,
  JAWSHAN_PREVIEWS_PATH,
  type JawshanLine,
} from '../../src/features/jawshan/jawshanText';
import type { ContentStep } from '../contentStep';
import { assembleSections } from '../jawshan/assembleSections';
import { TEXT_FILES } from '../jawshan/textFiles';

/** Only `ar` is in the public domain. The other columns of the source must not be used. */
type ArabicSource = { rows: { ar: string }[] }[];

/**
 * The final prayer encodes the long-i mark as U+06EA, which only Turkish fonts draw as that mark; the
 * sections use the standard U+0656. A no-break space keeps the conjunction "wa" with its word.
 */
function prepareForDisplay(arabic: string): string {
  return arabic.replaceAll('\u06ea', '\u0656').replace(/(?<=^| )(وَ?) /g, '$1\u00a0');
}

function readArabicSections(sourcePath: string): string[][] {
  const source: ArabicSource = JSON.parse(readFileSync(sourcePath, 'utf8'));
  return source.map(section => section.rows.map(row => prepareForDisplay(row.ar)));
}

/** Skips the formula that opens 25 of the sections, so that the previews differ. */
function selectPreview(lines: JawshanLine[]): JawshanLine | undefined {
  return lines.find(line => line.transliteration.startsWith('Yā ')) ?? lines[0];
}

export const step: ContentStep = {
  optionalSources: ['jawshan'],
  run({ hasSource, getSourcePath, writeContent }) {
    const arabic = hasSource('jawshan') ? readArabicSections(getSourcePath('jawshan')) : null;
    const sections = assembleSections(TEXT_FILES, arabic);
    sections.forEach((lines, index) => {
      writeContent(getSectionPath(index + 1), JSON.stringify(lines));
    });
    writeContent(JAWSHAN_PREVIEWS_PATH, JSON.stringify(sections.map(selectPreview)));
  },
};
