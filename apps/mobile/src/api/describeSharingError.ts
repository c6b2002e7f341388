import { classifyError } from './errors';

/** The user's view of a failure to share, preview or join a crawl. */
export function describeSharingError(error: unknown): {
  title: string;
  hint: string;
} {
  const { kind, errorCode, message } = classifyError(error);
  switch (errorCode ?? kind) {
    case 'network':
      return {
        title: 'Needs connection',
        hint: 'Try again when you have a signal.',
      };
    case 'code_not_found':
      return {
        title: 'Code not found',
        hint: 'Check it with the organiser. Codes stop working a week after the crawl.',
      };
    case 'rate_limited':
      return {
        title: 'Too many tries',
        hint: 'Wait a few minutes, then try again.',
      };
    case 'crawl_limit_reached':
      return {
        title: 'Too many shared crawls',
        hint: 'Delete an old one, then try again.',
      };
    case 'pub_not_found':
      return {
        title: "One of these pubs isn't listed",
        hint: 'Replace that stop, then try again.',
      };
    case 'rule':
      return { title: "Can't share this yet", hint: message };
    default:
      return {
        title: 'Something went wrong',
        hint: 'Nothing has been lost. Try again in a moment.',
      };
  }
}
