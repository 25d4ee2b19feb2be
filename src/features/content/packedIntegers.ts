/** A list of non-negative integers, one UTF-16 code unit each. In JSON it is half an array's size. */
export type PackedIntegers = string;

/** Above the control characters and the quotation mark, which JSON escapes. */
const FIRST_CODE_UNIT = 0x23;
const FIRST_SURROGATE = 0xd800;
const MAX_VALUE = FIRST_SURROGATE - FIRST_CODE_UNIT - 1;

/** Values below 93 take one byte in UTF-8, and those below 2,013 take two. */
export function packIntegers(values: readonly number[]): PackedIntegers {
  return values
    .map(value => {
      if (!Number.isInteger(value) || value < 0 || value > MAX_VALUE) {
        throw new RangeError(`Expected an integer from 0 to ${MAX_VALUE}, got ${value}.`);
      }
      return String.fromCharCode(FIRST_CODE_UNIT + value);
    })
    .join('');
}

export function getPackedInteger(packed: PackedIntegers, index: number): number {
  return packed.charCodeAt(index) - FIRST_CODE_UNIT;
}

export function unpackIntegers(packed: PackedIntegers): number[] {
  return packed.split('').map(codeUnit => getPackedInteger(codeUnit, 0));
}
