import { migrations } from './migrations';
import { schema } from './schema';

it('has migrations from the first version to the current one', () => {
  expect([migrations.minVersion, migrations.maxVersion]).toEqual([1, schema.version]);
});

// A released version's columns never change. Raise the version and add a migration instead of updating the snapshot.
it(`keeps the columns of version ${schema.version}`, () => {
  const describeTable = ({ name, columnArray }) =>
    `${name}: ${columnArray.map((column) => `${column.name} ${column.type}${column.isOptional ? '?' : ''}`).join(', ')}`;

  expect(Object.values(schema.tables).map(describeTable)).toMatchSnapshot();
});
