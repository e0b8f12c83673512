import { markerFieldsSchema, markerFormOf } from '@hunting/core/markers';
import { creation, edit } from '../../src/api/resources/markers/writes';

const fields = {
  type: 'blind',
  name: 'High seat',
  notes: 'Loose rung',
  lat: 42.75,
  lon: -1.41,
  ground_id: 'ground',
  check_interval_days: 30,
};
const formOf = (values) =>
  markerFormOf({ id: 'id', photo_paths: [], ...values });

test('every field of the schema goes from the form into a create and an edit', () => {
  expect(Object.keys(fields).sort()).toEqual(
    Object.keys(markerFieldsSchema.shape).sort(),
  );
  const form = formOf(fields);
  expect(creation('id', form, 'ground', 'member').payload).toEqual({
    ...fields,
    created_at: expect.any(String),
  });
  expect(edit('id', formOf({}), form, 'ground').payload).toEqual(fields);
});

test('an edit sends only what changed', () => {
  const after = formOf({ ...fields, check_interval_days: null });
  expect(edit('id', formOf(fields), after, 'ground').payload).toEqual({
    check_interval_days: null,
  });
});
