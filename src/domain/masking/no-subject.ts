import type { Problem } from '../refusal';

export const noSubject: Problem = {
  message: 'No subject found — use touch selection',
  detail: 'Paint over the subject with a finger.',
};
