import type { SponsorCategory } from '@hunting/core/offers';
import type { IconName } from './icons';

export const sponsorIcons: Record<SponsorCategory, IconName> = {
  gun_shop: 'bullseye',
  clothing: 'tshirt-crew-outline',
  optics: 'binoculars',
  dogs: 'paw',
  food_and_lodging: 'silverware-fork-knife',
  vehicles: 'car-outline',
  insurance: 'shield-check-outline',
  other: 'storefront-outline',
};
