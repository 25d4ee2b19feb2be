import { z } from 'zod';

export const MAX_FEEDBACK_LENGTH = 2000;

export const feedbackSchema = z.object({ text: z.string().trim().min(1).max(MAX_FEEDBACK_LENGTH) });
