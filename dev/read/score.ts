import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { answersTo, loadExamples } from '../../packages/shared/test/quick-add/grade';

const FIXTURES = join(import.meta.dirname, '../../packages/shared/test/quick-add/fixtures');
const FIELDS = ['deadlineDate', 'type', 'amount', 'currency', 'renewalPeriod', 'name'] as const;

const share = (count: number, of: number) =>
  `${count}/${of} (${Math.round((100 * count) / (of || 1))}%)`;

/** Grades quick add on files of labelled texts, by default its own fixtures, and lists each miss. */
export async function scoreTexts(paths: string[]): Promise<void> {
  const files =
    paths.length > 0 ? paths : readdirSync(FIXTURES).map((name) => join(FIXTURES, name));
  const results = files.flatMap((file) =>
    loadExamples(file).map((example, index) => ({
      place: `${basename(file)}:${index + 1}`,
      labels: example.expect,
      answers: answersTo(example),
    })),
  );

  for (const { place, labels, answers } of results) {
    for (const field of FIELDS.filter((name) => answers[name] !== labels[name])) {
      console.log(`${place} ${field}: expected ${labels[field]}, read ${answers[field]}`);
    }
  }
  for (const field of FIELDS) {
    const graded = results.filter(({ labels }) => field in labels);
    const right = graded.filter(({ labels, answers }) => answers[field] === labels[field]);
    console.log(field.padEnd(14), share(right.length, graded.length));
  }
  const misleading = results.filter(
    ({ labels, answers }) => answers.deadlineDate && answers.deadlineDate !== labels.deadlineDate,
  );
  console.log('wrong date'.padEnd(14), share(misleading.length, results.length));
}
