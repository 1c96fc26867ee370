import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

function runReadCommand(fixtureName: string) {
  const fixturePath = join(__dirname, 'fixtures', fixtureName);
  return spawnSync('npm', ['run', '-s', 'read', '--', 'csv', fixturePath], {
    cwd: join(__dirname, '../../../..'),
    encoding: 'utf8',
  });
}

test('prints the items and the skipped row count as JSON', () => {
  const { stdout } = runReadCommand('homebox.csv');
  expect(JSON.parse(stdout)).toMatchObject({
    items: [{ title: 'Mower' }, { title: 'Rake' }],
    skipped: 1,
  });
});

test('prints a refusal without a stack trace and exits with 1', () => {
  expect(runReadCommand('header-only.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/This file has no rows\nIt holds only a header\.\n$/),
  });
});
