import { createPublicClient } from './client';

it('repeats the name of a list parameter without brackets', () => {
  const uri = createPublicClient('https://example.com').getUri({
    url: '/tickets',
    params: { storeId: ['a', 'b'] },
  });

  expect(uri).toBe('https://example.com/tickets?storeId=a&storeId=b');
});
