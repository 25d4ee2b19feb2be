import { z } from 'zod';

export const MAX_FEEDBACK_LENGTH = 2000;

/** Issue messages are keys of the settings catalogue. */
export const feedbackSchema = z.object({
  text: z.string().trim().min(1, 'feedbackRequired').max(MAX_FEEDBACK_LENGTH, 'feedbackTooLong'),
});
