import type { TicketGroup } from './groupTickets';

type WalletSection = 'upcoming' | 'used' | 'expired';

export interface WalletRow {
  section: WalletSection;
  group: TicketGroup;
  isFirst: boolean;
  isLast: boolean;
}

function createRows(section: WalletSection, groups: TicketGroup[]): WalletRow[] {
  return groups.map((group, index) => ({ section, group, isFirst: index === 0, isLast: index === groups.length - 1 }));
}

/** Takes groups with the earliest session first. Upcoming visits keep that order; past ones start with the latest. */
export function listWalletRows(groups: TicketGroup[]): WalletRow[] {
  const upcomingGroups = groups.filter(({ status }) => status === 'valid');
  const usedGroups = groups.filter(({ status }) => status === 'used').reverse();
  const expiredGroups = groups.filter(({ status }) => status === 'expired' || status === 'refunded').reverse();

  return [
    ...createRows('upcoming', upcomingGroups),
    ...createRows('used', usedGroups),
    ...createRows('expired', expiredGroups),
  ];
}
