import Joi from 'joi';

import type { Entitlement } from '@/src/types/platform';

export interface CachedEntitlement extends Entitlement {
  /** Null before the first check. */
  checkedAt: number | null;
}

export const DEFAULT_ENTITLEMENT: CachedEntitlement = {
  premiumActive: false,
  expiresAt: null,
  inTrial: false,
  checkedAt: null,
};

export const entitlementSchema = Joi.object<CachedEntitlement>({
  premiumActive: Joi.boolean().required(),
  expiresAt: Joi.number().allow(null).required(),
  inTrial: Joi.boolean().required(),
  checkedAt: Joi.number().allow(null).required(),
}).unknown();
