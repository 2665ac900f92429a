import { formatDay } from '../day';
import { idsOf } from '../labels';
import {
  answeredNote,
  type Assessment,
  bandLabel,
  compareScores,
  formatScore,
  QUESTIONNAIRES,
  WORDING_NOTE,
} from '../questionnaires';
import { line, type Section, section } from '../report/report';
import { lowerFirst } from '../words';
import type { SummaryData } from './options';

/** "Then" is the last result from before the period began, or else the first in it. */
export function questionnaireSection({ assessmentResults, period }: SummaryData): Section {
  const dated = (result: Assessment): string =>
    `${formatScore(result)} on ${formatDay(result.day)}`;
  const lines = idsOf(QUESTIONNAIRES).flatMap((type) => {
    const results = assessmentResults.filter((result) => result.type === type);
    const now = results.pop();
    if (!now) return [];
    const then = results.filter(({ day }) => day <= period.from).at(-1) ?? results[0];
    const change = then && compareScores(then, now);
    const comparison = change
      ? `Was ${dated(then)}: ${lowerFirst(change.text)}${change.matters ? '*' : ''}.`
      : 'No earlier score.';
    return [
      line(
        `${lowerFirst(bandLabel(now))}, on ${formatDay(now.day)} (${answeredNote(now)}). ${comparison}`,
        `${QUESTIONNAIRES[type].short} ${formatScore(now)},`,
      ),
    ];
  });
  const last = lines.at(-1);
  return section(
    'Questionnaires',
    last
      ? [...lines.slice(0, -1), { ...last, text: `${last.text} ${WORDING_NOTE}.` }]
      : [line('Not filled in.')],
  );
}
