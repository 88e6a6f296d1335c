import type { Feature } from '../../sync';
import { getChitsQuery } from './api';
import { AssignmentScreen } from './screens/AssignmentScreen';
import { AuctionFormScreen } from './screens/AuctionFormScreen';
import { ChitDetailScreen } from './screens/ChitDetailScreen';
import { ChitFormScreen } from './screens/ChitFormScreen';
import { ChitTicketScreen } from './screens/ChitTicketScreen';
import { ChitsScreen } from './screens/ChitsScreen';
import { TransferScreen } from './screens/TransferScreen';

export const chitsFeature: Feature = {
  screens: {
    member: { Chits: ChitsScreen, ChitDetail: ChitDetailScreen, ChitTicket: ChitTicketScreen },
    admin: {
      ChitForm: ChitFormScreen,
      ChitAssignment: AssignmentScreen,
      ChitAuctionForm: AuctionFormScreen,
      ChitTransfer: TransferScreen,
    },
  },
  prefetch: (queryClient, { orgId }) => queryClient.infiniteQuery(getChitsQuery(orgId)),
};
