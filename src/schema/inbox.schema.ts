import Joi from 'joi';

import { AppError } from '@/src/libs/app-error';
import { INBOX_FORMAT } from '@/src/libs/inbox-format';
import type { InboxManifest } from '@/src/types/inbox.type';

const newerManifestSchema = Joi.object({
  version: Joi.number().greater(INBOX_FORMAT.version).required(),
}).unknown();

const manifestSchema = Joi.object<InboxManifest>({
  version: Joi.valid(INBOX_FORMAT.version).required(),
  tags: Joi.array().items(Joi.string().allow('')).required(),
}).unknown();

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new AppError('inboxEntryDamaged', 'The inbox manifest is not JSON', { cause });
  }
}

/** Throws `inboxEntryTooNew` or `inboxEntryDamaged`. */
export function parseInboxManifest(text: string): InboxManifest {
  const document = parseJson(text);
  if (!newerManifestSchema.validate(document).error) {
    throw new AppError(
      'inboxEntryTooNew',
      `The inbox manifest's version is greater than ${INBOX_FORMAT.version}`,
    );
  }
  const { error, value } = manifestSchema.validate(document, { convert: false });
  if (error) {
    throw new AppError('inboxEntryDamaged', `The inbox manifest is invalid: ${error.message}`);
  }
  return value;
}
