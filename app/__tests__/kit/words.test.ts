import { ApiFailure } from '../../src/api/transport/failure';

test('an error is worded from its key and parameters', () => {
  const body = {
    message: 'Other words',
    key: 'error.too_many_markers',
    params: { most: 20000 },
  };
  expect(new ApiFailure('refused', body).message).toBe(
    'A member can have at most 20,000 markers. Delete some first.',
  );
});

test('an error with a key from a newer server shows its message', () => {
  const body = { message: 'Other words', key: 'error.newer' };
  expect(new ApiFailure('refused', body).message).toBe('Other words');
});
