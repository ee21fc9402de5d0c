import { getErrorMessage, getProblem } from '@/api';
import { formatClockTime } from '@/utils/time';

const MINUTE_MS = 60_000;

/** Returns the line below "Couldn't generate a draft", if there is more to say. */
export function describeAiError(error: unknown, nowMs: number): string | undefined {
  const problem = getProblem(error);
  if (problem?.code === 'rate_limited' && problem.retryAfterSeconds !== null) {
    // The clock shows no seconds, so rounding down would name a time that is still refused.
    const retryAtMs = Math.ceil((nowMs + problem.retryAfterSeconds * 1000) / MINUTE_MS) * MINUTE_MS;
    return `Hourly limit reached. Try again at ${formatClockTime(retryAtMs)}.`;
  }
  if (problem?.code === 'ai_not_configured') return "AI drafts aren't set up on this server.";
  return getErrorMessage(error, '') || undefined;
}
