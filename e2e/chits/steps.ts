import { callApi, type Group } from '../support/api';

export const CHIT_NAME = 'Ganesh Lakh Chit';
const PAST_DATE = new Date(Date.now() - 3 * 24 * 60 * 60 * 1000).toISOString().slice(0, 10);

/** Starts a chit with one ticket per entry of `holderUserIds`, and records its first auction, which ticket 1 wins. */
export async function createRunningChit(group: Group, holderUserIds: string[], baseInstallmentPaise: number) {
  const id = crypto.randomUUID();
  const path = `/orgs/${group.id}/chits`;
  const terms = { baseInstallmentPaise, ticketCount: holderUserIds.length, commissionBasisPoints: 500 };
  await callApi(group.admin, 'POST', path, { id, name: CHIT_NAME, firstDueDate: PAST_DATE, ...terms });
  const { version } = await callApi(group.admin, 'PUT', `${path}/${id}/tickets`, { holderUserIds });
  const { tickets, grossPaise } = await callApi(group.admin, 'POST', `${path}/${id}/start`, { version });
  const bid = { monthNumber: 1, ticketId: tickets[0].id, discountPaise: grossPaise / 5, auctionDate: PAST_DATE };
  return callApi(group.admin, 'POST', `${path}/${id}/auctions`, { id: crypto.randomUUID(), ...bid });
}
