import {
  getLineCount,
  getSectionPath,
  JAWSHAN_PREVIEWS_PATH,
  JAWSHAN_SECTIONS,
  type JawshanLine,
} from '../features/jawshan/jawshanText';
import type { ContentService } from './content';
import { loadContentJson } from './contentFiles';

function loadLines(content: ContentService, path: string, count: number): Promise<JawshanLine[]> {
  return loadContentJson<JawshanLine[]>(content, path, lines => lines.length === count);
}

export function loadJawshanSection(
  content: ContentService,
  section: number,
): Promise<JawshanLine[]> {
  return loadLines(content, getSectionPath(section), getLineCount(section));
}

/** Returns one line of each section, in order. */
export function loadJawshanPreviews(content: ContentService): Promise<JawshanLine[]> {
  return loadLines(content, JAWSHAN_PREVIEWS_PATH, JAWSHAN_SECTIONS.length);
}
