import { packIntegers, unpackIntegers } from './packedIntegers';

test('every allowed value survives a UTF-8 JSON file', () => {
  const values = Array.from({ length: 55_261 }, (_, value) => value);

  const file = Buffer.from(JSON.stringify(packIntegers(values)));

  expect(unpackIntegers(JSON.parse(file.toString()))).toEqual(values);
});

test.each([-1, 0.5, 55_261])('%d is refused', value => {
  expect(() => packIntegers([value])).toThrow(RangeError);
});
