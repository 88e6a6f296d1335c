import countBy from 'lodash/countBy';
import type { PreviewRow } from '../../api';
import type { Answers } from './api';

/** Pairs each row with the candidate of the same name, unless a namesake on either side makes that a guess. */
export function answerSameNames(rows: PreviewRow[]): Answers {
  const rowCounts = countBy(rows, row => row.name.toLowerCase());
  const answers: Answers = {};
  for (const row of rows) {
    const name = row.name.toLowerCase();
    const [member, namesake] = row.candidates.filter(candidate => candidate.name.toLowerCase() === name);
    if (member && !namesake && rowCounts[name] === 1) {
      answers[row.rowNumber] = member.userId;
    }
  }
  return answers;
}
