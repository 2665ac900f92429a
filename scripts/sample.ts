import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { localDay } from '@/models/day';
import { writeExport } from '@/models/export-file';
import { Problem } from '@/models/problem';
import { SAMPLE_DAYS, samplePatient } from '@/models/sample/patient';

import { enterCallersFolder, parseDays, runCommand } from './command';

runCommand(async () => {
  const { values } = parseArgs({
    options: { out: { type: 'string' }, days: { type: 'string', default: String(SAMPLE_DAYS) } },
  });
  if (!values.out) throw new Problem('Usage: npm run -s sample -- [--days N] --out FILE.json');
  enterCallersFolder();
  const now = new Date();
  const records = samplePatient(localDay(now), parseDays(values.days));
  writeFileSync(values.out, writeExport({ exportedAt: now.toISOString(), sample: true, records }));
});
