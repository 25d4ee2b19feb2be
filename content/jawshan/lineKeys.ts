import { getLineCount, isRefrain } from '../../src/features/jawshan/jawshanText';

/** `<section>:<line>`, both counted from 1. */
export type LineKey = `${number}:${number}`;

/** The refrain has four wordings. Each is written at its first occurrence. */
function getRefrainKey(section: number): LineKey {
  if (section === 14) return '14:11';
  if (section >= 31 && section <= 60) return '31:11';
  if (section >= 61 && section <= 89) return '61:11';
  return '1:12';
}

/** Maps an invocation that repeats to its first occurrence. */
const REPEATED_LINES: Record<LineKey, LineKey> = {
  '33:9': '9:4',
  '37:10': '33:10',
  '44:3': '34:1',
  '44:4': '34:9',
  '44:9': '34:3',
  '44:10': '34:8',
  '45:8': '13:7',
  '76:2': '45:10',
  '76:9': '72:5',
  '76:10': '72:6',
  '77:6': '46:10',
  '80:8': '41:6',
  '83:1': '61:7',
  '88:2': '17:8',
  '91:4': '41:9',
  '92:6': '63:5',
  '92:7': '63:6',
  '96:5': '26:2',
  '96:9': '17:3',
};

/** Returns, for each line of `section`, the key under which its texts are written. */
export function listTextKeys(section: number): LineKey[] {
  return Array.from({ length: getLineCount(section) }, (_, index) => {
    const key: LineKey = `${section}:${index + 1}`;
    return isRefrain(section, index + 1) ? getRefrainKey(section) : (REPEATED_LINES[key] ?? key);
  });
}
