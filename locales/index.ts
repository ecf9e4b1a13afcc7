import enActivities from './en/activities.json';
import enAuth from './en/auth.json';
import enCommon from './en/common.json';
import enFamily from './en/family.json';
import enHome from './en/home.json';
import enInbox from './en/inbox.json';
import enMap from './en/map.json';
import enPayments from './en/payments.json';
import enPlan from './en/plan.json';
import enProfile from './en/profile.json';
import enShop from './en/shop.json';
import enTickets from './en/tickets.json';
import enUi from './en/ui.json';
import enWallets from './en/wallets.json';
import trActivities from './tr/activities.json';
import trAuth from './tr/auth.json';
import trCommon from './tr/common.json';
import trFamily from './tr/family.json';
import trHome from './tr/home.json';
import trInbox from './tr/inbox.json';
import trMap from './tr/map.json';
import trPayments from './tr/payments.json';
import trPlan from './tr/plan.json';
import trProfile from './tr/profile.json';
import trShop from './tr/shop.json';
import trTickets from './tr/tickets.json';
import trUi from './tr/ui.json';
import trWallets from './tr/wallets.json';

export const LANGUAGES = ['tr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export const translations = {
  en: {
    activities: enActivities,
    auth: enAuth,
    common: enCommon,
    family: enFamily,
    home: enHome,
    inbox: enInbox,
    map: enMap,
    payments: enPayments,
    plan: enPlan,
    profile: enProfile,
    shop: enShop,
    tickets: enTickets,
    ui: enUi,
    wallets: enWallets,
  },
  tr: {
    activities: trActivities,
    auth: trAuth,
    common: trCommon,
    family: trFamily,
    home: trHome,
    inbox: trInbox,
    map: trMap,
    payments: trPayments,
    plan: trPlan,
    profile: trProfile,
    shop: trShop,
    tickets: trTickets,
    ui: trUi,
    wallets: trWallets,
  },
};
