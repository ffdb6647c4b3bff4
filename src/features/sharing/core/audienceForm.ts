import type { Audience } from './shareState';

// The limits of ShareRequest in server/openapi.yaml.
const MAX_LABEL_COUNT = 10;
const MAX_NAME_LENGTH = 60;

export interface AudienceFields {
  watchers: string;
  displayName: string;
}

export interface AudienceErrors {
  watchers?: 'tooManyLabels' | 'labelTooLong';
  displayName?: 'nameTooLong';
}

function normalizeName(text: string): string {
  return text.replace(/[\s\u200B]+/g, ' ').trim();
}

function isTooLong(name: string): boolean {
  return [...name].length > MAX_NAME_LENGTH;
}

export function formatWatcherLabels({ watcherLabels }: Audience): string {
  return watcherLabels.join(', ');
}

export function parseAudience(fields: AudienceFields): Audience {
  const labels = fields.watchers
    .split(/[,;，、\n]/)
    .map(normalizeName)
    .filter(Boolean);
  return {
    watcherLabels: [...new Set(labels)],
    displayName: normalizeName(fields.displayName),
  };
}

/** Returns an empty object when `audience` is valid. */
export function validateAudience({
  watcherLabels,
  displayName,
}: Audience): AudienceErrors {
  const errors: AudienceErrors = {};
  if (watcherLabels.length > MAX_LABEL_COUNT) {
    errors.watchers = 'tooManyLabels';
  } else if (watcherLabels.some(isTooLong)) {
    errors.watchers = 'labelTooLong';
  }
  if (isTooLong(displayName)) {
    errors.displayName = 'nameTooLong';
  }
  return errors;
}
