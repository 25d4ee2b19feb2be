import { z } from 'zod';

const BIDIRECTIONAL_CONTROLS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** A required single-line text with collapsed whitespace. Issue messages are ErrorReason values. */
export function createSingleLineSchema(
  maxLength: number,
  messages: { required: string; tooLong: string },
): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(BIDIRECTIONAL_CONTROLS, '').replace(/\s+/g, ' ').trim())
    .min(1, messages.required)
    .max(maxLength, messages.tooLong);
}
