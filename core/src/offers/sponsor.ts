import * as z from 'zod';
import {
  editVersionSchema,
  idSchema,
  optionalText,
  orNull,
  requiredText,
} from '../api';
import { foldText } from '../text';
import { english } from '../words';

export const sponsorCategories = [
  'gun_shop',
  'clothing',
  'optics',
  'dogs',
  'food_and_lodging',
  'vehicles',
  'insurance',
  'other',
] as const;
export type SponsorCategory = (typeof sponsorCategories)[number];

export const sponsorSchema = z.object({
  id: idSchema,
  name: z.string(),
  category: z.enum(sponsorCategories),
  address: z.string().nullable(),
  phone_e164: z.string().nullable(),
  /** In the national format. */
  phone_display: z.string().nullable(),
  website: z.string().nullable(),
  /** A new logo has a new path, so a stored copy never goes stale. */
  logo_path: z.string().nullable(),
  edit_version: editVersionSchema,
});
export type Sponsor = z.infer<typeof sponsorSchema>;

export const staffSponsorSchema = sponsorSchema.extend({
  /** The number as it is shown, under the name that an edit gives it. */
  phone: z.string().nullable(),
});

export const sponsorNameSchema = requiredText('sponsor', 120);

const WEB_ADDRESS = /^https?:\/\/[^\s/?#@:]+(:\d+)?([/?#]\S*)?$/i;
const BARE_DOMAIN = /^[^\s/:@]+\.[^\s/:@]{2,}(\/|$)/;

export const sponsorInputSchema = z.object({
  name: sponsorNameSchema,
  category: z
    .enum(sponsorCategories, english('rule.category'))
    .default('other'),
  address: orNull(optionalText('address', 300)),
  /** As people write it. The server stores it in E.164. */
  phone: orNull(optionalText('phone', 40)),
  website: orNull(
    optionalText('website', 500)
      .overwrite((typed) =>
        BARE_DOMAIN.test(typed)
          ? `https://${typed}`
          : typed.replace(/^https?:/i, (scheme) => scheme.toLowerCase()),
      )
      .refine(
        (address) => address === '' || WEB_ADDRESS.test(address),
        english('rule.website'),
      ),
  ),
});

/** Names that differ only in case, accents or punctuation are one sponsor. */
export function sponsorKey(name: string): string {
  return foldText(name) || name;
}
