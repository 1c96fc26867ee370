// Writes the fixture of the latest schema version. Never rerun it for a released version.
import fs from 'node:fs';
import { MIGRATIONS } from '../../src/db/migrations';
import { seedSampleData } from '../support/seedSampleData';
import { createTestPhone } from '../support/testPhone';
import { getFixturePaths, readStoredData } from './fixtureFiles';

async function writeFixture() {
  const paths = getFixturePaths(MIGRATIONS.length);
  const phone = createTestPhone();
  const services = await phone.launch();
  await seedSampleData(services);

  fs.rmSync(paths.directory, { recursive: true, force: true });
  fs.cpSync(phone.container, paths.container, { recursive: true });
  fs.writeFileSync(paths.expected, `${JSON.stringify(await readStoredData(services), null, 2)}\n`);
  await phone.dispose();
  console.log(`Wrote ${paths.directory}`);
}

void writeFixture();
