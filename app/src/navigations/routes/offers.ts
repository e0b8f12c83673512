import { OffersKeeper } from '../../components/offers/OffersKeeper';
import { strings } from '../../i18n';
import { OfferDetailScreen } from '../../screens/offers/OfferDetailScreen';
import { OfferEditorScreen } from '../../screens/offers/OfferEditorScreen';
import { OffersScreen } from '../../screens/offers/OffersScreen';
import { OfferUsesScreen } from '../../screens/offers/OfferUsesScreen';
import { ShowInStoreScreen } from '../../screens/offers/ShowInStoreScreen';
import { SponsorEditorScreen } from '../../screens/offers/SponsorEditorScreen';
import { SponsorScreen } from '../../screens/offers/SponsorScreen';
import { StaffOfferScreen } from '../../screens/offers/StaffOfferScreen';
import { StaffOffersScreen } from '../../screens/offers/StaffOffersScreen';
import { StaffSponsorsScreen } from '../../screens/offers/StaffSponsorsScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    Offers: undefined;
    OfferDetail: { id: string };
    ShowInStore: { id: string };
    OfferUses: undefined;
    Sponsor: { id: string };
    StaffOffers: undefined;
    StaffOffer: { id: string };
    OfferEditor: { id?: string; copyOf?: string } | undefined;
    StaffSponsors: undefined;
    SponsorEditor: { id?: string } | undefined;
  }
}

const text = strings.offers;

export const offersRoutes: FeatureRoutes = {
  screens: {
    Offers: { component: OffersScreen, title: text.title, access: 'member' },
    OfferDetail: {
      component: OfferDetailScreen,
      title: text.offer,
      access: 'member',
    },
    ShowInStore: {
      component: ShowInStoreScreen,
      title: text.showInStore,
      access: 'member',
      hideTabBar: true,
    },
    OfferUses: {
      component: OfferUsesScreen,
      title: text.myUses,
      access: 'member',
    },
    Sponsor: {
      component: SponsorScreen,
      title: text.sponsor,
      access: 'member',
    },
    StaffOffers: {
      component: StaffOffersScreen,
      title: text.title,
      access: 'staff',
    },
    StaffOffer: {
      component: StaffOfferScreen,
      title: text.offer,
      access: 'staff',
    },
    OfferEditor: {
      component: OfferEditorScreen,
      title: text.staff.newOffer,
      access: 'staff',
      hideTabBar: true,
    },
    StaffSponsors: {
      component: StaffSponsorsScreen,
      title: text.staff.sponsors,
      access: 'staff',
    },
    SponsorEditor: {
      component: SponsorEditorScreen,
      title: text.staff.newSponsor,
      access: 'staff',
      hideTabBar: true,
    },
  },
  moreMenu: [
    {
      screen: 'Offers',
      label: text.title,
      description: text.menuDescription,
      icon: 'tag-outline',
      order: 20,
    },
  ],
  staffMenu: [
    {
      screen: 'StaffOffers',
      label: text.title,
      description: text.staff.offersDescription,
      icon: 'tag-outline',
      order: 80,
    },
    {
      screen: 'StaffSponsors',
      label: text.staff.sponsors,
      description: text.staff.sponsorsDescription,
      icon: 'storefront-outline',
      order: 85,
    },
  ],
  rootComponents: [OffersKeeper],
};
