import fc from 'fast-check';

import { insertRows } from '@/services/database/json-sql';
import { createSqlJsDatabase, openSqlJsConnection } from '@dev/node/sql-js-database';

test('insertRows stores each row, whichever of its values the other rows share', async () => {
  const database = createSqlJsDatabase(await openSqlJsConnection());
  // json_each has columns of these names too.
  await database.executeScript('CREATE TABLE items (id, key, value)');
  const valueArbitrary = fc.constantFrom(null, 0, 1.5, '1', "it's", '["text"]');
  const rowArbitrary = fc.record({
    id: valueArbitrary,
    key: valueArbitrary,
    value: valueArbitrary,
  });
  const property = fc.asyncProperty(fc.array(rowArbitrary, { maxLength: 3 }), async (rows) => {
    await database.executeScript('DELETE FROM items');

    await insertRows(database, 'items', rows);

    expect(await database.selectRows('SELECT * FROM items')).toEqual(rows);
  });

  await fc.assert(property, { seed: 1 });
});
