import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, '../../__mocks__');
/** This one hands over the fake that its library ships. */
const LIBRARYS_OWN = 'react-native-safe-area-context';

test('the compiler compares every fake with its library', () => {
  const checks = readFileSync(join(FOLDER, 'conformance.ts'), 'utf8');
  const unchecked = readdirSync(FOLDER, { recursive: true, encoding: 'utf8' })
    .filter(
      (file) => /\.tsx?$/.test(file) && !/^(device|conformance)\b/.test(file),
    )
    .map((file) => file.replace(/\.tsx?$/, ''))
    .filter((name) => !checks.includes(`import('${name}')`));
  expect(unchecked).toEqual([LIBRARYS_OWN]);
});
