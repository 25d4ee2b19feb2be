import { createExcerpt } from './excerpt';

test('a short text is kept whole, with its match marked', () => {
  expect(createExcerpt('seek help through patience.', [{ start: 18, end: 26 }])).toEqual([
    { text: 'seek help through ', isMatch: false },
    { text: 'patience', isMatch: true },
    { text: '.', isMatch: false },
  ]);
});

test('a long text is shortened between words on both sides of the match', () => {
  const text = `${'before '.repeat(50)}match${' after'.repeat(50)}`;
  const excerpt = createExcerpt(text, [{ start: 350, end: 355 }])
    .map(part => part.text)
    .join('');
  expect(excerpt).toMatch(/^… (before ){13}match( after){15} …$/);
});
