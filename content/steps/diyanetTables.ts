import {
  encodeDiyanetTable,
  getDiyanetProvincePath,
  type DiyanetProvinceFile,
} from '../../src/features/prayerTimes/diyanetTable';
import type { ContentStep } from '../contentStep';
import { readSourceTables } from '../diyanet/sourceTables';

export const step: ContentStep = {
  requiredSources: ['diyanetTables'],
  run(context) {
    const files: Record<string, DiyanetProvinceFile> = {};
    for (const table of readSourceTables(context)) {
      (files[table.province] ??= {})[table.id] = encodeDiyanetTable(table);
    }
    for (const [province, file] of Object.entries(files)) {
      context.writeContent(getDiyanetProvincePath(province), JSON.stringify(file));
    }
  },
};
