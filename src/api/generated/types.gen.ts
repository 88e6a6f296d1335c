// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

/**
 * AccountDeletion
 *
 * `scheduledAt` is null without a pending request. Each blocking organization needs another admin first.
 */
export type AccountDeletion = {
    /**
     * Scheduledat
     */
    scheduledAt: string | null;
    /**
     * Blockingorganizations
     */
    blockingOrganizations: Array<BlockingOrganization>;
};

/**
 * ActivityEntry
 *
 * `subjectName` is the member whom the record concerns. A null actor is a job or the operator.
 */
export type ActivityEntry = {
    /**
     * Id
     */
    id: number;
    /**
     * Action
     */
    action: string;
    /**
     * Recordid
     */
    recordId: string;
    /**
     * Actoruserid
     */
    actorUserId: string | null;
    /**
     * Actorname
     */
    actorName: string | null;
    /**
     * Subjectname
     */
    subjectName: string | null;
    /**
     * Eventtitle
     */
    eventTitle: string | null;
    /**
     * Chitname
     */
    chitName: string | null;
    /**
     * Amountpaise
     */
    amountPaise: number | null;
    /**
     * Oldvalues
     */
    oldValues: {
        [key: string]: JsonValue;
    } | null;
    /**
     * Newvalues
     */
    newValues: {
        [key: string]: JsonValue;
    } | null;
    /**
     * Reason
     */
    reason: string | null;
    /**
     * Isselfdecided
     */
    isSelfDecided: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * AdminDashboard
 */
export type AdminDashboard = {
    /**
     * Balancepaise
     */
    balancePaise: number;
    /**
     * Cashpaise
     */
    cashPaise: number;
    /**
     * Bankpaise
     */
    bankPaise: number;
    /**
     * Outstandingpaise
     */
    outstandingPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
    /**
     * Monthduepaise
     */
    monthDuePaise: number;
    /**
     * Monthsettledpaise
     */
    monthSettledPaise: number;
    /**
     * Monthmembercount
     */
    monthMemberCount: number;
    /**
     * Monthpaidmembercount
     */
    monthPaidMemberCount: number;
    /**
     * Submittedpaymentcount
     */
    submittedPaymentCount: number;
    /**
     * Collections
     */
    collections: Array<MonthlyCollection>;
    /**
     * Activemembercount
     */
    activeMemberCount: number;
    /**
     * Pendingregistrationcount
     */
    pendingRegistrationCount: number;
    /**
     * Eventrequestcount
     */
    eventRequestCount: number;
    /**
     * Loanrequestcount
     */
    loanRequestCount: number;
    /**
     * Undisbursedloancount
     */
    undisbursedLoanCount: number;
    /**
     * Hasdues
     */
    hasDues: boolean;
    /**
     * Hasevents
     */
    hasEvents: boolean;
};

/**
 * Advance
 *
 * What remains of one payment to the organization. Its `id` is that payment's.
 */
export type Advance = {
    /**
     * Id
     */
    id: string;
    /**
     * Memberuserid
     */
    memberUserId: string;
    /**
     * Memberdisplayname
     */
    memberDisplayName: string;
    /**
     * Advancepaise
     */
    advancePaise: number;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Allocationtargets
     */
    allocationTargets: Array<DueCategory | string>;
    /**
     * Targetcontracts
     */
    targetContracts: Array<ContractLabel>;
    method: PaymentMethod;
    /**
     * Paidat
     */
    paidAt: string;
    /**
     * Receiptnumber
     */
    receiptNumber: number;
};

/**
 * AdvanceRefund
 *
 * `id` becomes the id of the `advance_refund` due.
 */
export type AdvanceRefund = {
    /**
     * Id
     */
    id: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Note
     */
    note?: string | null;
};

/**
 * AdvanceTargetsUpdate
 */
export type AdvanceTargetsUpdate = {
    /**
     * Allocationtargets
     */
    allocationTargets: Array<DueCategory | string>;
};

/**
 * AgeBucket
 */
export type AgeBucket = {
    /**
     * Mindays
     */
    minDays: number;
    /**
     * Maxdays
     */
    maxDays: number | null;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Membercount
     */
    memberCount: number;
};

/**
 * ArrearsReport
 *
 * `items` are the members in arrears, largest amount first.
 */
export type ArrearsReport = {
    /**
     * Items
     */
    items: Array<MemberArrears>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
    /**
     * Totalpaise
     */
    totalPaise: number;
    /**
     * Membercount
     */
    memberCount: number;
    /**
     * Buckets
     */
    buckets: Array<AgeBucket>;
};

/**
 * Assets
 */
export type Assets = {
    /**
     * Cashpaise
     */
    cashPaise: number;
    /**
     * Bankpaise
     */
    bankPaise: number;
    /**
     * Loanspaise
     */
    loansPaise: number;
    /**
     * Totalpaise
     */
    totalPaise: number;
};

/**
 * AttendanceMark
 *
 * A null `attended` clears the mark.
 */
export type AttendanceMark = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Attended
     */
    attended: boolean | null;
};

/**
 * AttendanceReport
 *
 * `items` are the period's meetings that have started, latest first. A member without a mark is in no count.
 */
export type AttendanceReport = {
    /**
     * Items
     */
    items: Array<MeetingAttendance>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
    /**
     * Meetingcount
     */
    meetingCount: number;
    /**
     * Attendedcount
     */
    attendedCount: number;
    /**
     * Markedcount
     */
    markedCount: number;
};

/**
 * AttendanceResult
 *
 * `supersededUserIds` names the members whose mark was not applied, because a newer one differs.
 */
export type AttendanceResult = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description: string | null;
    /**
     * Place
     */
    place: string | null;
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Endsat
     */
    endsAt: string;
    status: EventStatus;
    /**
     * Createdby
     */
    createdBy: string;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * Decidedby
     */
    decidedBy: string | null;
    /**
     * Reason
     */
    reason: string | null;
    /**
     * Updatedat
     */
    updatedAt: string;
    /**
     * Goingcount
     */
    goingCount: number;
    /**
     * Goingnames
     */
    goingNames: Array<string>;
    /**
     * Attendedcount
     */
    attendedCount: number;
    /**
     * Joined
     */
    joined: boolean;
    /**
     * Attended
     */
    attended: boolean | null;
    /**
     * Attendees
     */
    attendees: Array<Attendee>;
    /**
     * Supersededuserids
     */
    supersededUserIds: Array<string>;
};

/**
 * AttendanceUpdate
 *
 * Members who are not in `marks` keep their mark.
 */
export type AttendanceUpdate = {
    /**
     * Updatedat
     */
    updatedAt: string;
    /**
     * Marks
     */
    marks: Array<AttendanceMark>;
};

/**
 * Attendee
 */
export type Attendee = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Name
     */
    name: string;
    /**
     * Joined
     */
    joined: boolean;
    /**
     * Attended
     */
    attended: boolean | null;
    /**
     * Markedat
     */
    markedAt: string | null;
};

/**
 * BalanceSheet
 *
 * `income_statement` explains the surplus: it runs from the first entry to the sheet's date.
 */
export type BalanceSheet = {
    assets: Assets;
    liabilities: Liabilities;
    incomeStatement: IncomeStatement;
};

/**
 * Balances
 *
 * `counterparties` has those with an open due: the organization first, then the largest net amounts.
 */
export type Balances = {
    /**
     * Owedbymepaise
     */
    owedByMePaise: number;
    /**
     * Owedtomepaise
     */
    owedToMePaise: number;
    /**
     * Totalsentpaise
     */
    totalSentPaise: number;
    /**
     * Totalreceivedpaise
     */
    totalReceivedPaise: number;
    /**
     * Advancepaise
     */
    advancePaise: number;
    /**
     * Savingspaise
     */
    savingsPaise: number;
    /**
     * Pendingpaymentcount
     */
    pendingPaymentCount: number;
    /**
     * Withdrawablepaise
     */
    withdrawablePaise: number;
    /**
     * Counterparties
     */
    counterparties: Array<CounterpartyBalance>;
};

/**
 * BatchVerification
 */
export type BatchVerification = {
    /**
     * Payments
     */
    payments: Array<PaymentVersion>;
};

/**
 * BatchVerificationItem
 *
 * Every outcome but `verified` is also an error code. `review_required` means that the receipt is flagged.
 */
export type BatchVerificationItem = {
    /**
     * Id
     */
    id: string;
    /**
     * Outcome
     */
    outcome: 'verified' | 'not_found' | 'payment_changed' | 'other_admin_required' | 'payout_exceeds_due' | 'duplicate_unconfirmed' | 'review_required';
    /**
     * Receiptnumber
     */
    receiptNumber: number | null;
};

/**
 * BatchVerificationResult
 */
export type BatchVerificationResult = {
    /**
     * Items
     */
    items: Array<BatchVerificationItem>;
};

/**
 * BilledPeriod
 *
 * `id` is the `batchId` of the period's dues, and `amountPaise` the amount of each.
 */
export type BilledPeriod = {
    /**
     * Id
     */
    id: string;
    /**
     * Duedate
     */
    dueDate: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Duecount
     */
    dueCount: number;
    /**
     * Opencount
     */
    openCount: number;
    /**
     * Totalpaise
     */
    totalPaise: number;
    /**
     * Settledpaise
     */
    settledPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
};

/**
 * BlockingOrganization
 */
export type BlockingOrganization = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
};

/**
 * Body_import_members
 */
export type BodyImportMembers = {
    /**
     * File
     */
    file: Blob | File;
    /**
     * Answers
     *
     * JSON: by row number, a member's `userId`, or null for a new one.
     */
    answers?: string;
};

/**
 * Body_preview_member_import
 */
export type BodyPreviewMemberImport = {
    /**
     * File
     */
    file: Blob | File;
    /**
     * Answers
     *
     * JSON: by row number, a member's `userId`, or null for a new one.
     */
    answers?: string;
};

/**
 * Body_upload_media
 */
export type BodyUploadMedia = {
    /**
     * File
     */
    file: Blob | File;
};

/**
 * BorrowerStanding
 *
 * What an approver weighs. `promisedPaise` is what the group owes in open payout dues.
 */
export type BorrowerStanding = {
    /**
     * Savingspaise
     */
    savingsPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
    /**
     * Loansoutstandingpaise
     */
    loansOutstandingPaise: number;
    /**
     * Attendedcount
     */
    attendedCount: number;
    /**
     * Eventcount
     */
    eventCount: number;
    /**
     * Cashpaise
     */
    cashPaise: number;
    /**
     * Bankpaise
     */
    bankPaise: number;
    /**
     * Promisedpaise
     */
    promisedPaise: number;
};

/**
 * BulkApproval
 */
export type BulkApproval = {
    /**
     * Userids
     */
    userIds: Array<string>;
};

/**
 * CashAccount
 */
export type CashAccount = 'cash' | 'bank';

/**
 * CashBookTotals
 */
export type CashBookTotals = {
    /**
     * Cashpaise
     */
    cashPaise: number;
    /**
     * Bankpaise
     */
    bankPaise: number;
    /**
     * Savingspaise
     */
    savingsPaise: number;
    /**
     * Openingcashpaise
     */
    openingCashPaise: number;
    /**
     * Openingbankpaise
     */
    openingBankPaise: number;
};

/**
 * CashEntryCreate
 *
 * `opening_savings` takes `memberUserId`; every other kind takes `account`, which for a transfer is the source.
 */
export type CashEntryCreate = {
    /**
     * Id
     */
    id: string;
    kind: CashEntryKind;
    account?: CashAccount | null;
    /**
     * Memberuserid
     */
    memberUserId?: string | null;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Date
     */
    date: string;
    head?: CashHead | null;
    /**
     * Note
     */
    note?: string | null;
};

/**
 * CashEntryDetail
 */
export type CashEntryDetail = {
    /**
     * Id
     */
    id: string;
    kind: CashEntryKind;
    account: CashAccount | null;
    /**
     * Memberuserid
     */
    memberUserId: string | null;
    /**
     * Membername
     */
    memberName: string | null;
    /**
     * Amountpaise
     */
    amountPaise: number;
    head: CashHead | null;
    /**
     * Note
     */
    note: string | null;
    /**
     * Occurredat
     */
    occurredAt: string;
    /**
     * Creatorname
     */
    creatorName: string;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Reversedat
     */
    reversedAt: string | null;
    /**
     * Reversername
     */
    reverserName: string | null;
    /**
     * Reason
     */
    reason: string | null;
};

/**
 * CashEntryKind
 */
export type CashEntryKind = 'income' | 'grant' | 'expense' | 'transfer' | 'opening_balance' | 'opening_savings';

/**
 * CashEntryReversal
 */
export type CashEntryReversal = {
    /**
     * Reason
     */
    reason: string;
};

/**
 * CashHead
 *
 * The auditor's classification of an income or an expense.
 */
export type CashHead = 'bank_interest' | 'sales' | 'donation' | 'stationery' | 'travel' | 'meeting' | 'bank_charges' | 'honorarium';

/**
 * CategoryCollection
 */
export type CategoryCollection = {
    /**
     * Duepaise
     */
    duePaise: number;
    /**
     * Settledpaise
     */
    settledPaise: number;
    /**
     * Waivedpaise
     */
    waivedPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Collectedpaise
     */
    collectedPaise: number;
    category: DueCategory;
};

/**
 * ChitAssignment
 *
 * The holders of ticket 1, 2 and so on. A member appears once per ticket; a draft can have fewer than its term.
 */
export type ChitAssignment = {
    /**
     * Holderuserids
     */
    holderUserIds: Array<string>;
};

/**
 * ChitAuctionCorrection
 *
 * `id` becomes the id of the auction that replaces the corrected one.
 */
export type ChitAuctionCorrection = {
    /**
     * Id
     */
    id: string;
    /**
     * Ticketid
     */
    ticketId: string;
    /**
     * Discountpaise
     */
    discountPaise: number;
    /**
     * Auctiondate
     */
    auctionDate: string;
    /**
     * Reason
     */
    reason: string;
};

/**
 * ChitAuctionCreate
 */
export type ChitAuctionCreate = {
    /**
     * Monthnumber
     */
    monthNumber: number;
    /**
     * Discountpaise
     */
    discountPaise: number;
    /**
     * Id
     */
    id: string;
    /**
     * Ticketid
     */
    ticketId: string;
    /**
     * Auctiondate
     */
    auctionDate: string;
};

/**
 * ChitAuctionPreview
 *
 * `dividendPaise` is per ticket. `remainderPaise` goes to the next auction; the last has no next installment.
 */
export type ChitAuctionPreview = {
    /**
     * Monthnumber
     */
    monthNumber: number;
    /**
     * Discountpaise
     */
    discountPaise: number;
    /**
     * Prizepaise
     */
    prizePaise: number;
    /**
     * Commissionpaise
     */
    commissionPaise: number;
    /**
     * Dividendpaise
     */
    dividendPaise: number;
    /**
     * Remainderpaise
     */
    remainderPaise: number;
    /**
     * Nextinstallmentpaise
     */
    nextInstallmentPaise: number | null;
};

/**
 * ChitAuctionSummary
 *
 * `prize` is null unless the caller is an admin or the winner.
 */
export type ChitAuctionSummary = {
    /**
     * Monthnumber
     */
    monthNumber: number;
    /**
     * Discountpaise
     */
    discountPaise: number;
    /**
     * Prizepaise
     */
    prizePaise: number;
    /**
     * Commissionpaise
     */
    commissionPaise: number;
    /**
     * Dividendpaise
     */
    dividendPaise: number;
    /**
     * Remainderpaise
     */
    remainderPaise: number;
    /**
     * Nextinstallmentpaise
     */
    nextInstallmentPaise: number | null;
    /**
     * Id
     */
    id: string;
    /**
     * Auctiondate
     */
    auctionDate: string;
    /**
     * Ticketid
     */
    ticketId: string;
    /**
     * Ticketnumber
     */
    ticketNumber: number;
    /**
     * Winneruserid
     */
    winnerUserId: string;
    /**
     * Winnerdisplayname
     */
    winnerDisplayName: string;
    prize: ChitPrize | null;
};

/**
 * ChitBid
 *
 * `monthNumber` is the next auction's, or the latest auction's for a correction.
 */
export type ChitBid = {
    /**
     * Monthnumber
     */
    monthNumber: number;
    /**
     * Discountpaise
     */
    discountPaise: number;
};

/**
 * ChitCreate
 */
export type ChitCreate = {
    /**
     * Baseinstallmentpaise
     */
    baseInstallmentPaise: number;
    /**
     * Ticketcount
     */
    ticketCount: number;
    /**
     * Commissionbasispoints
     */
    commissionBasisPoints: number;
    /**
     * Ceilingbasispoints
     */
    ceilingBasisPoints?: number;
    /**
     * Firstduedate
     */
    firstDueDate: string;
    /**
     * Name
     */
    name: string;
    /**
     * Id
     */
    id: string;
};

/**
 * ChitDetail
 *
 * A subscriber gets only their own `tickets`; the totals are theirs. `auctions` has the latest first.
 *
 * `installmentDueDate` belongs to `installmentPaise`. `canCorrect` concerns the latest auction.
 */
export type ChitDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    status: ChitStatus;
    /**
     * Baseinstallmentpaise
     */
    baseInstallmentPaise: number;
    /**
     * Ticketcount
     */
    ticketCount: number;
    /**
     * Grosspaise
     */
    grossPaise: number;
    /**
     * Firstduedate
     */
    firstDueDate: string;
    /**
     * Assignedticketcount
     */
    assignedTicketCount: number;
    /**
     * Ownticketcount
     */
    ownTicketCount: number;
    /**
     * Auctioncount
     */
    auctionCount: number;
    /**
     * Installmentpaise
     */
    installmentPaise: number;
    /**
     * Dividendpaise
     */
    dividendPaise: number;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Version
     */
    version: number;
    /**
     * Commissionbasispoints
     */
    commissionBasisPoints: number;
    /**
     * Ceilingbasispoints
     */
    ceilingBasisPoints: number;
    preview: ChitPreview;
    /**
     * Installmentduedate
     */
    installmentDueDate: string;
    /**
     * Paidpaise
     */
    paidPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
    /**
     * Tickets
     */
    tickets: Array<ChitTicketSummary>;
    /**
     * Auctions
     */
    auctions: Array<ChitAuctionSummary>;
    /**
     * Cancorrect
     */
    canCorrect: boolean;
    /**
     * Canfinish
     */
    canFinish: boolean;
};

/**
 * ChitInstallment
 *
 * `amountPaise` excludes a part that a transfer moved to the next holder's due.
 */
export type ChitInstallment = {
    /**
     * Dueid
     */
    dueId: string;
    /**
     * Monthnumber
     */
    monthNumber: number;
    /**
     * Debtoruserid
     */
    debtorUserId: string;
    /**
     * Debtordisplayname
     */
    debtorDisplayName: string;
    /**
     * Duedate
     */
    dueDate: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Settledpaise
     */
    settledPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
};

/**
 * ChitPreview
 *
 * `commissionPaise` is charged at each auction and is the lowest discount; `ceilingPaise` is the highest.
 */
export type ChitPreview = {
    /**
     * Grosspaise
     */
    grossPaise: number;
    /**
     * Commissionpaise
     */
    commissionPaise: number;
    /**
     * Totalcommissionpaise
     */
    totalCommissionPaise: number;
    /**
     * Ceilingpaise
     */
    ceilingPaise: number;
    /**
     * Minprizepaise
     */
    minPrizePaise: number;
    /**
     * Maxprizepaise
     */
    maxPrizePaise: number;
    /**
     * Mininstallmentpaise
     */
    minInstallmentPaise: number;
    /**
     * Lastduedate
     */
    lastDueDate: string;
};

/**
 * ChitPrize
 *
 * Pay it with a `from_org` payment that names `dueId`.
 */
export type ChitPrize = {
    /**
     * Dueid
     */
    dueId: string;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Submittedpayoutid
     */
    submittedPayoutId: string | null;
};

/**
 * ChitStart
 *
 * `version` is that of the draft that the admin saw.
 */
export type ChitStart = {
    /**
     * Version
     */
    version: number;
};

/**
 * ChitStatus
 */
export type ChitStatus = 'draft' | 'running' | 'finished';

/**
 * ChitSummary
 *
 * `installmentPaise` is the latest one billed, and `dividendPaise` the dividends of one ticket so far.
 */
export type ChitSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    status: ChitStatus;
    /**
     * Baseinstallmentpaise
     */
    baseInstallmentPaise: number;
    /**
     * Ticketcount
     */
    ticketCount: number;
    /**
     * Grosspaise
     */
    grossPaise: number;
    /**
     * Firstduedate
     */
    firstDueDate: string;
    /**
     * Assignedticketcount
     */
    assignedTicketCount: number;
    /**
     * Ownticketcount
     */
    ownTicketCount: number;
    /**
     * Auctioncount
     */
    auctionCount: number;
    /**
     * Installmentpaise
     */
    installmentPaise: number;
    /**
     * Dividendpaise
     */
    dividendPaise: number;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ChitTerms
 *
 * `ticketCount` is also the term in months. The rates are shares of the gross amount: 500 is 5%.
 */
export type ChitTerms = {
    /**
     * Baseinstallmentpaise
     */
    baseInstallmentPaise: number;
    /**
     * Ticketcount
     */
    ticketCount: number;
    /**
     * Commissionbasispoints
     */
    commissionBasisPoints: number;
    /**
     * Ceilingbasispoints
     */
    ceilingBasisPoints?: number;
    /**
     * Firstduedate
     */
    firstDueDate: string;
};

/**
 * ChitTicketDetail
 *
 * A transfer moves `transferablePaise` to the new holder. `advancePaise` and an unpaid prize do not move.
 */
export type ChitTicketDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    /**
     * Holderuserid
     */
    holderUserId: string;
    /**
     * Holderdisplayname
     */
    holderDisplayName: string;
    /**
     * Wonmonthnumber
     */
    wonMonthNumber: number | null;
    /**
     * Paidpaise
     */
    paidPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
    /**
     * Chitid
     */
    chitId: string;
    /**
     * Chitname
     */
    chitName: string;
    chitStatus: ChitStatus;
    /**
     * Dividendpaise
     */
    dividendPaise: number;
    /**
     * Advancepaise
     */
    advancePaise: number;
    /**
     * Transferablepaise
     */
    transferablePaise: number;
    auction: ChitAuctionSummary | null;
    /**
     * Installments
     */
    installments: Array<ChitInstallment>;
};

/**
 * ChitTicketSummary
 *
 * The amounts are of installments: every holder's for an admin, and their own for a subscriber.
 */
export type ChitTicketSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number;
    /**
     * Holderuserid
     */
    holderUserId: string;
    /**
     * Holderdisplayname
     */
    holderDisplayName: string;
    /**
     * Wonmonthnumber
     */
    wonMonthNumber: number | null;
    /**
     * Paidpaise
     */
    paidPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
};

/**
 * ChitTransfer
 *
 * `fromUserId` is the holder that the admin saw.
 */
export type ChitTransfer = {
    /**
     * Fromuserid
     */
    fromUserId: string;
    /**
     * Touserid
     */
    toUserId: string;
    /**
     * Reason
     */
    reason: string;
};

/**
 * ChitUpdate
 */
export type ChitUpdate = {
    /**
     * Baseinstallmentpaise
     */
    baseInstallmentPaise: number;
    /**
     * Ticketcount
     */
    ticketCount: number;
    /**
     * Commissionbasispoints
     */
    commissionBasisPoints: number;
    /**
     * Ceilingbasispoints
     */
    ceilingBasisPoints?: number;
    /**
     * Firstduedate
     */
    firstDueDate: string;
    /**
     * Name
     */
    name: string;
};

/**
 * CodeRequest
 */
export type CodeRequest = {
    /**
     * Phone
     */
    phone: string;
    /**
     * Purpose
     */
    purpose: 'login' | 'register' | 'password_reset';
    /**
     * Password
     */
    password?: string | null;
};

/**
 * CodeSent
 */
export type CodeSent = {
    /**
     * Resendafterseconds
     */
    resendAfterSeconds: number;
};

/**
 * CodeVerification
 */
export type CodeVerification = {
    /**
     * Phone
     */
    phone: string;
    /**
     * Purpose
     */
    purpose: 'login' | 'register' | 'password_reset';
    /**
     * Code
     */
    code: string;
    /**
     * Deviceid
     */
    deviceId: string;
    /**
     * Appversion
     */
    appVersion: string;
    /**
     * Name
     */
    name?: string | null;
    /**
     * Password
     */
    password?: string | null;
};

/**
 * CollectionBucket
 */
export type CollectionBucket = {
    /**
     * Duepaise
     */
    duePaise: number;
    /**
     * Settledpaise
     */
    settledPaise: number;
    /**
     * Waivedpaise
     */
    waivedPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Collectedpaise
     */
    collectedPaise: number;
    /**
     * Startdate
     */
    startDate: string;
    /**
     * Enddate
     */
    endDate: string;
};

/**
 * CollectionFigures
 *
 * `due` fell due in the range; at the end of the report's period it was `settled` + `waived` + `open`.
 *
 * `collected` was paid in the range towards dues of any date, less the range's reversals, so it can be negative.
 */
export type CollectionFigures = {
    /**
     * Duepaise
     */
    duePaise: number;
    /**
     * Settledpaise
     */
    settledPaise: number;
    /**
     * Waivedpaise
     */
    waivedPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Collectedpaise
     */
    collectedPaise: number;
};

/**
 * CollectionSheet
 */
export type CollectionSheet = {
    /**
     * Items
     */
    items: Array<CollectionSheetRow>;
};

/**
 * CollectionSheetRow
 *
 * `submittedPaise` is what the member has paid to the organization that still awaits verification.
 *
 * Within its targets, it would settle `coveredPaise` of `openPaise` and `coveredOverduePaise` of `overduePaise`.
 * `savingsPaise`, `loanPaise` and `chitPaise` are parts of `openPaise`.
 */
export type CollectionSheetRow = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Membernumber
     */
    memberNumber: number | null;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
    /**
     * Savingspaise
     */
    savingsPaise: number;
    /**
     * Loanpaise
     */
    loanPaise: number;
    /**
     * Chitpaise
     */
    chitPaise: number;
    /**
     * Advancepaise
     */
    advancePaise: number;
    /**
     * Submittedpaise
     */
    submittedPaise: number;
    /**
     * Coveredpaise
     */
    coveredPaise: number;
    /**
     * Coveredoverduepaise
     */
    coveredOverduePaise: number;
};

/**
 * CollectionsReport
 *
 * `buckets` cover the period without a gap, oldest first.
 */
export type CollectionsReport = {
    totals: CollectionFigures;
    /**
     * Categories
     */
    categories: Array<CategoryCollection>;
    /**
     * Bucketunit
     */
    bucketUnit: 'day' | 'week' | 'month' | 'year';
    /**
     * Buckets
     */
    buckets: Array<CollectionBucket>;
};

/**
 * Contract
 *
 * `openPaise` is what the member owes on it now. `outstandingPaise` is a loan's unpaid principal, billed or not.
 */
export type Contract = {
    /**
     * Id
     */
    id: string;
    /**
     * Kind
     */
    kind: 'loan' | 'chit';
    /**
     * Chitid
     */
    chitId: string | null;
    /**
     * Name
     */
    name: string | null;
    /**
     * Number
     */
    number: number;
    /**
     * Memberuserid
     */
    memberUserId: string;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Outstandingpaise
     */
    outstandingPaise: number;
};

/**
 * ContractLabel
 *
 * A loan or a chit ticket.
 *
 * `name` is the loan's purpose or the chit's name. `number` counts the borrower's loans, or is the ticket's.
 */
export type ContractLabel = {
    /**
     * Id
     */
    id: string;
    /**
     * Kind
     */
    kind: 'loan' | 'chit';
    /**
     * Chitid
     */
    chitId: string | null;
    /**
     * Name
     */
    name: string | null;
    /**
     * Number
     */
    number: number;
};

/**
 * ContractList
 */
export type ContractList = {
    /**
     * Items
     */
    items: Array<Contract>;
};

/**
 * CounterpartyBalance
 *
 * A null `userId` is the organization. `netPaise` is positive when the counterparty owes more than it is owed.
 */
export type CounterpartyBalance = {
    /**
     * Userid
     */
    userId: string | null;
    /**
     * Displayname
     */
    displayName: string | null;
    /**
     * Owedbymepaise
     */
    owedByMePaise: number;
    /**
     * Owedtomepaise
     */
    owedToMePaise: number;
    /**
     * Netpaise
     */
    netPaise: number;
    /**
     * Overduebymepaise
     */
    overdueByMePaise: number;
    /**
     * Overduetomepaise
     */
    overdueToMePaise: number;
    /**
     * Openduecount
     */
    openDueCount: number;
};

/**
 * CreditConfirmation
 */
export type CreditConfirmation = {
    /**
     * Credits
     */
    credits: Array<StatementCredit>;
    /**
     * Creditindex
     */
    creditIndex: number;
    payment: PaymentVersion;
};

/**
 * CreditRecording
 *
 * `id` is the new payment's. `confirmDuplicate` records it although a similar payment exists.
 */
export type CreditRecording = {
    /**
     * Credits
     */
    credits: Array<StatementCredit>;
    /**
     * Id
     */
    id: string;
    /**
     * Creditindex
     */
    creditIndex: number;
    /**
     * Memberuserid
     */
    memberUserId: string;
    /**
     * Allocationtargets
     */
    allocationTargets?: Array<DueCategory | string>;
    /**
     * Confirmduplicate
     */
    confirmDuplicate?: boolean;
};

/**
 * CreditWithoutProof
 *
 * `likelyProof` has the credit's amount, a nearby date, and no reference that could be compared.
 */
export type CreditWithoutProof = {
    /**
     * Creditindex
     */
    creditIndex: number;
    likelyProof: Proof | null;
};

/**
 * Dashboard
 *
 * `coveredPaise` is the part of `owedByMePaise` that the submitted payments to the organization would settle.
 */
export type Dashboard = {
    /**
     * Owedbymepaise
     */
    owedByMePaise: number;
    /**
     * Owedtomepaise
     */
    owedToMePaise: number;
    /**
     * Totalsentpaise
     */
    totalSentPaise: number;
    /**
     * Totalreceivedpaise
     */
    totalReceivedPaise: number;
    /**
     * Advancepaise
     */
    advancePaise: number;
    /**
     * Savingspaise
     */
    savingsPaise: number;
    /**
     * Pendingpaymentcount
     */
    pendingPaymentCount: number;
    /**
     * Coveredpaise
     */
    coveredPaise: number;
    nextDue: DueSummary | null;
    /**
     * Recentpayments
     */
    recentPayments: Array<PaymentSummary>;
    /**
     * Todayevents
     */
    todayEvents: Array<EventSummary>;
    /**
     * Contracts
     */
    contracts: Array<Contract>;
    /**
     * Loanoffercount
     */
    loanOfferCount: number;
    admin: AdminDashboard | null;
};

/**
 * Debtor
 *
 * A member, active or deactivated, with open dues to the organization.
 */
export type Debtor = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Membernumber
     */
    memberNumber: number | null;
    status: MembershipStatus;
    /**
     * Phone
     */
    phone: string | null;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
    /**
     * Oldestdate
     */
    oldestDate: string;
};

/**
 * Direction
 */
export type Direction = 'to_org' | 'to_member' | 'from_member' | 'from_org';

/**
 * Directory
 */
export type Directory = {
    /**
     * Items
     */
    items: Array<DirectoryEntry>;
};

/**
 * DirectoryEntry
 *
 * What members see of each other.
 */
export type DirectoryEntry = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Name
     */
    name: string;
    photo: SignedImage | null;
    /**
     * Membernumber
     */
    memberNumber: number | null;
    role: Role;
    status: MembershipStatus;
    /**
     * Haslogin
     */
    hasLogin: boolean;
};

/**
 * Disbursement
 */
export type Disbursement = {
    /**
     * Dueid
     */
    dueId: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Submittedpayoutid
     */
    submittedPayoutId: string | null;
};

/**
 * DueAllocation
 *
 * The part of one payment that settled a due. `releasedAt` is set if that payment was reversed.
 */
export type DueAllocation = {
    /**
     * Paymentid
     */
    paymentId: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
    method: PaymentMethod;
    /**
     * Paidat
     */
    paidAt: string;
    /**
     * Receiptnumber
     */
    receiptNumber: number;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Releasedat
     */
    releasedAt: string | null;
};

/**
 * DueBatch
 */
export type DueBatch = {
    /**
     * Id
     */
    id: string;
    /**
     * Duecount
     */
    dueCount: number;
    /**
     * Totalpaise
     */
    totalPaise: number;
    /**
     * Settledpaise
     */
    settledPaise: number;
};

/**
 * DueBatchCreate
 *
 * Dues to the organization. Without `debtorUserIds`, every member who is active when the request arrives gets one.
 *
 * With `split` set to `total`, `amountPaise` is divided, and the lowest member numbers take the odd paise.
 */
export type DueBatchCreate = {
    /**
     * Id
     */
    id: string;
    /**
     * Debtoruserids
     */
    debtorUserIds?: Array<string> | null;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Split
     */
    split?: 'each' | 'total';
    category?: DueCategory;
    /**
     * Duedate
     */
    dueDate?: string | null;
    /**
     * Note
     */
    note?: string | null;
};

/**
 * DueCategory
 */
export type DueCategory = 'savings' | 'fee' | 'fine' | 'loan_principal' | 'loan_interest' | 'chit_installment' | 'other' | 'loan_disbursement' | 'savings_withdrawal' | 'advance_refund' | 'chit_prize';

/**
 * DueCreate
 */
export type DueCreate = {
    /**
     * Id
     */
    id: string;
    /**
     * Debtoruserid
     */
    debtorUserId: string;
    /**
     * Creditoruserid
     */
    creditorUserId?: string | null;
    /**
     * Amountpaise
     */
    amountPaise: number;
    category?: DueCategory;
    /**
     * Duedate
     */
    dueDate?: string | null;
    /**
     * Note
     */
    note?: string | null;
};

/**
 * DueDetail
 *
 * `sourcePaymentId` is the advance of a refund, or the reversed payment of a shortfall.
 *
 * `submittedPayoutId` is the oldest payout of this due that awaits verification. Only admins get `debtorPhone`.
 */
export type DueDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Debtoruserid
     */
    debtorUserId: string | null;
    /**
     * Creditoruserid
     */
    creditorUserId: string | null;
    /**
     * Debtordisplayname
     */
    debtorDisplayName: string | null;
    /**
     * Creditordisplayname
     */
    creditorDisplayName: string | null;
    category: DueCategory;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Settledpaise
     */
    settledPaise: number;
    /**
     * Waivedpaise
     */
    waivedPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Settledat
     */
    settledAt: string | null;
    /**
     * Note
     */
    note: string | null;
    /**
     * Duedate
     */
    dueDate: string | null;
    /**
     * Effectivedate
     */
    effectiveDate: string;
    /**
     * Iscancelled
     */
    isCancelled: boolean;
    /**
     * Contractid
     */
    contractId: string | null;
    contract: ContractLabel | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Isoverdue
     */
    isOverdue: boolean;
    /**
     * Sourcepaymentid
     */
    sourcePaymentId: string | null;
    /**
     * Submittedpayoutid
     */
    submittedPayoutId: string | null;
    /**
     * Debtorphone
     */
    debtorPhone: string | null;
    /**
     * Allocations
     */
    allocations: Array<DueAllocation>;
    /**
     * Timeline
     */
    timeline: Array<TimelineEntry>;
    /**
     * Canwaive
     */
    canWaive: boolean;
};

/**
 * DueShare
 *
 * The part of a due that one payment settles.
 */
export type DueShare = {
    /**
     * Dueid
     */
    dueId: string;
    category: DueCategory;
    /**
     * Note
     */
    note: string | null;
    /**
     * Duedate
     */
    dueDate: string | null;
    /**
     * Effectivedate
     */
    effectiveDate: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Contractid
     */
    contractId: string | null;
    contract: ContractLabel | null;
};

/**
 * DueSummary
 *
 * `settledAt` is `paidAt` of the payment that closed the due; it is null if the due is open or a waiver did.
 */
export type DueSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Debtoruserid
     */
    debtorUserId: string | null;
    /**
     * Creditoruserid
     */
    creditorUserId: string | null;
    /**
     * Debtordisplayname
     */
    debtorDisplayName: string | null;
    /**
     * Creditordisplayname
     */
    creditorDisplayName: string | null;
    category: DueCategory;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Settledpaise
     */
    settledPaise: number;
    /**
     * Waivedpaise
     */
    waivedPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Settledat
     */
    settledAt: string | null;
    /**
     * Note
     */
    note: string | null;
    /**
     * Duedate
     */
    dueDate: string | null;
    /**
     * Effectivedate
     */
    effectiveDate: string;
    /**
     * Iscancelled
     */
    isCancelled: boolean;
    /**
     * Contractid
     */
    contractId: string | null;
    contract: ContractLabel | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * DueWaiver
 *
 * `openPaise` is the open amount that the caller saw; the waiver is refused if it has changed.
 */
export type DueWaiver = {
    /**
     * Reason
     */
    reason: string;
    /**
     * Openpaise
     */
    openPaise?: number | null;
};

/**
 * DuplicateCheck
 *
 * `id` is the payment that is being edited, which is not its own duplicate.
 */
export type DuplicateCheck = {
    direction: Direction;
    /**
     * Memberuserid
     */
    memberUserId?: string | null;
    /**
     * Counterpartyuserid
     */
    counterpartyUserId?: string | null;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Referenceid
     */
    referenceId?: string | null;
    /**
     * Paidat
     */
    paidAt: string;
    /**
     * Imagekey
     */
    imageKey?: string | null;
    /**
     * Id
     */
    id?: string | null;
};

/**
 * DuplicateCheckResult
 */
export type DuplicateCheckResult = {
    /**
     * Hasduplicate
     */
    hasDuplicate: boolean;
};

/**
 * DuplicatePayment
 */
export type DuplicatePayment = {
    /**
     * Reason
     */
    reason: 'reference' | 'image' | 'details';
    payment: PaymentSummary;
    image: SignedImage | null;
};

/**
 * ErrorResponse
 */
export type ErrorResponse = {
    /**
     * Code
     */
    code: string;
    /**
     * Message
     */
    message: string;
    /**
     * Details
     */
    details: {
        [key: string]: JsonValue;
    };
};

/**
 * EventCancellation
 */
export type EventCancellation = {
    /**
     * Reason
     */
    reason?: string | null;
};

/**
 * EventCreate
 *
 * An admin's event is scheduled; a member's is requested.
 */
export type EventCreate = {
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description?: string | null;
    /**
     * Place
     */
    place?: string | null;
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Endsat
     */
    endsAt: string;
    /**
     * Id
     */
    id: string;
};

/**
 * EventDetail
 *
 * `attendees` has every member who joined or was marked, by name.
 */
export type EventDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description: string | null;
    /**
     * Place
     */
    place: string | null;
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Endsat
     */
    endsAt: string;
    status: EventStatus;
    /**
     * Createdby
     */
    createdBy: string;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * Decidedby
     */
    decidedBy: string | null;
    /**
     * Reason
     */
    reason: string | null;
    /**
     * Updatedat
     */
    updatedAt: string;
    /**
     * Goingcount
     */
    goingCount: number;
    /**
     * Goingnames
     */
    goingNames: Array<string>;
    /**
     * Attendedcount
     */
    attendedCount: number;
    /**
     * Joined
     */
    joined: boolean;
    /**
     * Attended
     */
    attended: boolean | null;
    /**
     * Attendees
     */
    attendees: Array<Attendee>;
};

/**
 * EventEdit
 *
 * Replaces the content. `updatedAt` is when the edit was made, and `status` is what the editor saw.
 */
export type EventEdit = {
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description?: string | null;
    /**
     * Place
     */
    place?: string | null;
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Endsat
     */
    endsAt: string;
    /**
     * Updatedat
     */
    updatedAt: string;
    status: EventStatus;
};

/**
 * EventRejection
 */
export type EventRejection = {
    /**
     * Reason
     */
    reason: string;
};

/**
 * EventReply
 *
 * `updatedAt` is when the member chose to join or leave; it defaults to the server's time.
 */
export type EventReply = {
    /**
     * Updatedat
     */
    updatedAt?: string | null;
};

/**
 * EventStatus
 */
export type EventStatus = 'requested' | 'scheduled' | 'rejected' | 'cancelled' | 'completed';

/**
 * EventSummary
 *
 * `joined` and `attended` are the caller's own. `goingNames` has the first three members who joined.
 */
export type EventSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description: string | null;
    /**
     * Place
     */
    place: string | null;
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Endsat
     */
    endsAt: string;
    status: EventStatus;
    /**
     * Createdby
     */
    createdBy: string;
    /**
     * Createdbyname
     */
    createdByName: string;
    /**
     * Decidedby
     */
    decidedBy: string | null;
    /**
     * Reason
     */
    reason: string | null;
    /**
     * Updatedat
     */
    updatedAt: string;
    /**
     * Goingcount
     */
    goingCount: number;
    /**
     * Goingnames
     */
    goingNames: Array<string>;
    /**
     * Attendedcount
     */
    attendedCount: number;
    /**
     * Joined
     */
    joined: boolean;
    /**
     * Attended
     */
    attended: boolean | null;
};

/**
 * ExistingMember
 */
export type ExistingMember = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Name
     */
    name: string;
    /**
     * Membernumber
     */
    memberNumber: number;
    /**
     * Phone
     */
    phone: string | null;
};

/**
 * Frequency
 */
export type Frequency = 'weekly' | 'monthly';

/**
 * Funds
 */
export type Funds = {
    /**
     * Cashpaise
     */
    cashPaise: number;
    /**
     * Bankpaise
     */
    bankPaise: number;
    /**
     * Totalpaise
     */
    totalPaise: number;
};

/**
 * Head
 *
 * Includes every `DueCategory` and `CashHead`. `income` and `expense` are cash entries without a head.
 */
export type Head = 'opening_balance' | 'opening_loan' | 'savings' | 'fee' | 'fine' | 'loan_principal' | 'loan_interest' | 'loan_fee' | 'chit_installment' | 'chit_commission' | 'other' | 'advance' | 'bank_interest' | 'sales' | 'donation' | 'income' | 'grant' | 'savings_withdrawal' | 'advance_refund' | 'loan_disbursement' | 'chit_prize' | 'stationery' | 'travel' | 'meeting' | 'bank_charges' | 'honorarium' | 'expense' | 'write_off';

/**
 * HeadAmount
 */
export type HeadAmount = {
    head: Head;
    /**
     * Amountpaise
     */
    amountPaise: number;
};

/**
 * ImportProgress
 *
 * Both counts are 0 while the organization has no import that is writing rows.
 */
export type ImportProgress = {
    /**
     * Savedcount
     */
    savedCount: number;
    /**
     * Rowcount
     */
    rowCount: number;
};

/**
 * ImportTotals
 *
 * What the import adds.
 */
export type ImportTotals = {
    /**
     * Newcount
     */
    newCount: number;
    /**
     * Updatedcount
     */
    updatedCount: number;
    /**
     * Unchangedcount
     */
    unchangedCount: number;
    /**
     * Savingspaise
     */
    savingsPaise: number;
    /**
     * Arrearspaise
     */
    arrearsPaise: number;
};

/**
 * IncomeStatement
 */
export type IncomeStatement = {
    /**
     * Income
     */
    income: Array<HeadAmount>;
    /**
     * Incomepaise
     */
    incomePaise: number;
    /**
     * Expenses
     */
    expenses: Array<HeadAmount>;
    /**
     * Expensespaise
     */
    expensesPaise: number;
    /**
     * Surpluspaise
     */
    surplusPaise: number;
};

/**
 * InstallmentKind
 */
export type InstallmentKind = 'scheduled' | 'prepayment' | 'write_off' | 'adjustment';

export type JsonValue = unknown;

/**
 * Liabilities
 */
export type Liabilities = {
    /**
     * Savingspaise
     */
    savingsPaise: number;
    /**
     * Advancespaise
     */
    advancesPaise: number;
    /**
     * Chitfundspaise
     */
    chitFundsPaise: number;
    /**
     * Grantspaise
     */
    grantsPaise: number;
    /**
     * Openingreservepaise
     */
    openingReservePaise: number;
    /**
     * Surpluspaise
     */
    surplusPaise: number;
    /**
     * Totalpaise
     */
    totalPaise: number;
};

/**
 * LoanApproval
 *
 * Changed `terms` make the loan `offered`, unless `isAcceptedInPerson`.
 */
export type LoanApproval = {
    /**
     * Version
     */
    version: number;
    terms?: LoanTerms | null;
    /**
     * Isacceptedinperson
     */
    isAcceptedInPerson?: boolean;
};

/**
 * LoanCancellation
 */
export type LoanCancellation = {
    /**
     * Version
     */
    version: number;
    /**
     * Reason
     */
    reason?: string | null;
};

/**
 * LoanCreate
 *
 * With `isOpening` (admins), the loan is already running, and the principal and term are what remains.
 *
 * An admin's loan for another member is `offered`, or `approved` with `isAcceptedInPerson`.
 */
export type LoanCreate = {
    method: LoanMethod;
    /**
     * Principalpaise
     */
    principalPaise: number;
    /**
     * Annualratebasispoints
     */
    annualRateBasisPoints: number;
    /**
     * Termmonths
     */
    termMonths: number;
    /**
     * Feepaise
     */
    feePaise?: number;
    /**
     * Firstduedate
     */
    firstDueDate?: string | null;
    /**
     * Isopening
     */
    isOpening?: boolean;
    /**
     * Originalprincipalpaise
     */
    originalPrincipalPaise?: number | null;
    /**
     * Id
     */
    id: string;
    /**
     * Borroweruserid
     */
    borrowerUserId?: string | null;
    /**
     * Purpose
     */
    purpose?: string | null;
    /**
     * Isacceptedinperson
     */
    isAcceptedInPerson?: boolean;
};

/**
 * LoanDecision
 */
export type LoanDecision = {
    /**
     * Version
     */
    version: number;
};

/**
 * LoanDetail
 *
 * `actions` are what the caller may do now.
 */
export type LoanDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number | null;
    /**
     * Borroweruserid
     */
    borrowerUserId: string;
    /**
     * Borrowername
     */
    borrowerName: string;
    state: LoanState;
    /**
     * Isopening
     */
    isOpening: boolean;
    method: LoanMethod;
    /**
     * Principalpaise
     */
    principalPaise: number;
    /**
     * Annualratebasispoints
     */
    annualRateBasisPoints: number;
    /**
     * Termmonths
     */
    termMonths: number;
    /**
     * Feepaise
     */
    feePaise: number;
    /**
     * Purpose
     */
    purpose: string | null;
    /**
     * Outstandingpaise
     */
    outstandingPaise: number;
    /**
     * Repaidpaise
     */
    repaidPaise: number;
    /**
     * Writtenoffpaise
     */
    writtenOffPaise: number;
    /**
     * Interestpaidpaise
     */
    interestPaidPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
    /**
     * Oldestopendate
     */
    oldestOpenDate: string | null;
    /**
     * Nextduedate
     */
    nextDueDate: string | null;
    /**
     * Startdate
     */
    startDate: string | null;
    /**
     * Version
     */
    version: number;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Originalprincipalpaise
     */
    originalPrincipalPaise: number | null;
    /**
     * Firstduedate
     */
    firstDueDate: string | null;
    /**
     * Reason
     */
    reason: string | null;
    /**
     * Decidedbyname
     */
    decidedByName: string | null;
    /**
     * Decidedat
     */
    decidedAt: string | null;
    /**
     * Isselfapproved
     */
    isSelfApproved: boolean;
    /**
     * Isacceptedinperson
     */
    isAcceptedInPerson: boolean;
    /**
     * Needsotheradmin
     */
    needsOtherAdmin: boolean;
    disbursement: Disbursement | null;
    /**
     * Unbilledpaise
     */
    unbilledPaise: number;
    /**
     * Totalinterestpaise
     */
    totalInterestPaise: number;
    /**
     * Aprbasispoints
     */
    aprBasisPoints: number;
    /**
     * Schedule
     */
    schedule: Array<ScheduleRow>;
    /**
     * Actions
     */
    actions: Array<'approve' | 'reject' | 'accept' | 'cancel' | 'disburse' | 'repay' | 'prepay' | 'write_off'>;
};

/**
 * LoanDraft
 *
 * `originalPrincipalPaise` is the interest base of a `flat` loan that is already running.
 */
export type LoanDraft = {
    method: LoanMethod;
    /**
     * Principalpaise
     */
    principalPaise: number;
    /**
     * Annualratebasispoints
     */
    annualRateBasisPoints: number;
    /**
     * Termmonths
     */
    termMonths: number;
    /**
     * Feepaise
     */
    feePaise?: number;
    /**
     * Firstduedate
     */
    firstDueDate?: string | null;
    /**
     * Isopening
     */
    isOpening?: boolean;
    /**
     * Originalprincipalpaise
     */
    originalPrincipalPaise?: number | null;
};

/**
 * LoanMethod
 */
export type LoanMethod = 'reducing_balance' | 'emi' | 'flat';

/**
 * LoanPreview
 */
export type LoanPreview = {
    /**
     * Installments
     */
    installments: Array<PlannedInstallment>;
    /**
     * Disbursementpaise
     */
    disbursementPaise: number;
    /**
     * Totalinterestpaise
     */
    totalInterestPaise: number;
    /**
     * Totalpayablepaise
     */
    totalPayablePaise: number;
    /**
     * Aprbasispoints
     */
    aprBasisPoints: number;
};

/**
 * LoanRejection
 */
export type LoanRejection = {
    /**
     * Version
     */
    version: number;
    /**
     * Reason
     */
    reason: string;
};

/**
 * LoanState
 *
 * `requested` awaits an admin, `offered` the borrower, and `approved` the disbursement.
 */
export type LoanState = 'requested' | 'offered' | 'approved' | 'active' | 'closed' | 'written_off' | 'rejected' | 'cancelled';

/**
 * LoanSummary
 *
 * `outstandingPaise`, `repaidPaise` and `writtenOffPaise` are principal. `openPaise` is billed and unpaid.
 *
 * `number` is the loan's ordinal among the borrower's approved loans, and null unless it is approved.
 */
export type LoanSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Number
     */
    number: number | null;
    /**
     * Borroweruserid
     */
    borrowerUserId: string;
    /**
     * Borrowername
     */
    borrowerName: string;
    state: LoanState;
    /**
     * Isopening
     */
    isOpening: boolean;
    method: LoanMethod;
    /**
     * Principalpaise
     */
    principalPaise: number;
    /**
     * Annualratebasispoints
     */
    annualRateBasisPoints: number;
    /**
     * Termmonths
     */
    termMonths: number;
    /**
     * Feepaise
     */
    feePaise: number;
    /**
     * Purpose
     */
    purpose: string | null;
    /**
     * Outstandingpaise
     */
    outstandingPaise: number;
    /**
     * Repaidpaise
     */
    repaidPaise: number;
    /**
     * Writtenoffpaise
     */
    writtenOffPaise: number;
    /**
     * Interestpaidpaise
     */
    interestPaidPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
    /**
     * Oldestopendate
     */
    oldestOpenDate: string | null;
    /**
     * Nextduedate
     */
    nextDueDate: string | null;
    /**
     * Startdate
     */
    startDate: string | null;
    /**
     * Version
     */
    version: number;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * LoanTerms
 *
 * Without `firstDueDate`, the first installment is due a month after the disbursement.
 */
export type LoanTerms = {
    method: LoanMethod;
    /**
     * Principalpaise
     */
    principalPaise: number;
    /**
     * Annualratebasispoints
     */
    annualRateBasisPoints: number;
    /**
     * Termmonths
     */
    termMonths: number;
    /**
     * Feepaise
     */
    feePaise?: number;
    /**
     * Firstduedate
     */
    firstDueDate?: string | null;
};

/**
 * LoanTotals
 */
export type LoanTotals = {
    /**
     * Pendingcount
     */
    pendingCount: number;
    /**
     * Requestedcount
     */
    requestedCount: number;
    /**
     * Activecount
     */
    activeCount: number;
    /**
     * Overduecount
     */
    overdueCount: number;
    /**
     * Endedcount
     */
    endedCount: number;
    /**
     * Outstandingpaise
     */
    outstandingPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
    /**
     * Interestpaidpaise
     */
    interestPaidPaise: number;
};

/**
 * LoanWriteOff
 *
 * `outstandingPaise` is the principal that the admin saw.
 */
export type LoanWriteOff = {
    /**
     * Reason
     */
    reason: string;
    /**
     * Outstandingpaise
     */
    outstandingPaise: number;
};

/**
 * LoansReport
 *
 * `items` are the loans with principal outstanding, longest overdue first.
 *
 * `latePaise` is the principal of the loans that are 1 to 30 days overdue, and `atRiskPaise` of those over 30.
 * `hasLoans` is whether the organization has any loan, of any date or state.
 */
export type LoansReport = {
    /**
     * Items
     */
    items: Array<OutstandingLoan>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
    /**
     * Hasloans
     */
    hasLoans: boolean;
    /**
     * Loancount
     */
    loanCount: number;
    /**
     * Outstandingpaise
     */
    outstandingPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
    /**
     * Latepaise
     */
    latePaise: number;
    /**
     * Atriskpaise
     */
    atRiskPaise: number;
};

/**
 * Match
 *
 * `obstacle` is the outcome with which a verification by the caller would skip the proof.
 */
export type Match = {
    proof: Proof;
    /**
     * Creditindex
     */
    creditIndex: number;
    /**
     * Obstacle
     */
    obstacle: 'other_admin_required' | 'duplicate_unconfirmed' | 'review_required' | null;
};

/**
 * MatchOutcome
 *
 * Every outcome but `verified` is also an error code.
 */
export type MatchOutcome = {
    /**
     * Id
     */
    id: string;
    /**
     * Outcome
     */
    outcome: 'verified' | 'not_found' | 'payment_changed' | 'other_admin_required' | 'payout_exceeds_due' | 'duplicate_unconfirmed' | 'review_required' | 'credit_unavailable';
};

/**
 * MatchReport
 *
 * `accounted` tallies the credits that are in the books; `outside`, the submitted proofs beyond the dates.
 */
export type MatchReport = {
    /**
     * Firstdate
     */
    firstDate: string;
    /**
     * Lastdate
     */
    lastDate: string;
    /**
     * Matches
     */
    matches: Array<Match>;
    /**
     * Amountmismatches
     */
    amountMismatches: Array<ProofWithCredit>;
    /**
     * Proofswithoutcredit
     */
    proofsWithoutCredit: Array<ProofWithoutCredit>;
    /**
     * Creditswithoutproof
     */
    creditsWithoutProof: Array<CreditWithoutProof>;
    accounted: Tally;
    outside: Tally;
};

/**
 * MatchVerification
 */
export type MatchVerification = {
    /**
     * Credits
     */
    credits: Array<StatementCredit>;
    /**
     * Payments
     */
    payments: Array<PaymentVersion>;
};

/**
 * MatchVerificationResult
 */
export type MatchVerificationResult = {
    /**
     * Items
     */
    items: Array<MatchOutcome>;
};

/**
 * MatchedColumn
 */
export type MatchedColumn = {
    /**
     * Field
     */
    field: 'member_number' | 'name' | 'phone' | 'joined_on' | 'savings' | 'arrears';
    /**
     * Header
     */
    header: string;
};

/**
 * MeetingAttendance
 */
export type MeetingAttendance = {
    /**
     * Eventid
     */
    eventId: string;
    /**
     * Title
     */
    title: string;
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Attendedcount
     */
    attendedCount: number;
    /**
     * Markedcount
     */
    markedCount: number;
};

/**
 * MemberApproval
 *
 * `linkToUserId` names a member without a login, whose history then belongs to the applicant.
 */
export type MemberApproval = {
    /**
     * Linktouserid
     */
    linkToUserId?: string | null;
};

/**
 * MemberArrears
 *
 * `bucket_paise` has the order of the report's `buckets`.
 */
export type MemberArrears = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Membernumber
     */
    memberNumber: number;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Bucketpaise
     */
    bucketPaise: Array<number>;
    /**
     * Oldestduedate
     */
    oldestDueDate: string;
    /**
     * Overduedays
     */
    overdueDays: number;
};

/**
 * MemberAttendance
 */
export type MemberAttendance = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Membernumber
     */
    memberNumber: number;
    /**
     * Attendedcount
     */
    attendedCount: number;
    /**
     * Markedcount
     */
    markedCount: number;
};

/**
 * MemberCreate
 *
 * `id` becomes the member's `userId`.
 */
export type MemberCreate = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Contactphone
     */
    contactPhone?: string | null;
};

/**
 * MemberDetail
 *
 * `linkSuggestions` are the members without a login whose contact phone is this applicant's phone.
 */
export type MemberDetail = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Name
     */
    name: string;
    photo: SignedImage | null;
    /**
     * Membernumber
     */
    memberNumber: number | null;
    role: Role;
    status: MembershipStatus;
    /**
     * Haslogin
     */
    hasLogin: boolean;
    /**
     * Phone
     */
    phone: string | null;
    /**
     * Joinedat
     */
    joinedAt: string;
    /**
     * Owedpaise
     */
    owedPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
    /**
     * Accountname
     */
    accountName: string | null;
    /**
     * Loginphone
     */
    loginPhone: string | null;
    /**
     * Displayname
     */
    displayName: string | null;
    /**
     * Contactphone
     */
    contactPhone: string | null;
    /**
     * Rejectreason
     */
    rejectReason: string | null;
    /**
     * Canunlink
     */
    canUnlink: boolean;
    totals: MemberTotals;
    /**
     * Unbilledprincipalpaise
     */
    unbilledPrincipalPaise: number;
    /**
     * Linksuggestions
     */
    linkSuggestions: Array<DirectoryEntry>;
};

/**
 * MemberImportPreview
 *
 * Each list has at most 200 items. An import needs `errorCount` and `undecidedCount` to be 0.
 *
 * `absentMembers` are active, were never imported and match no row. `memberLimit` is set if the import exceeds it.
 */
export type MemberImportPreview = {
    /**
     * Columns
     */
    columns: Array<MatchedColumn>;
    /**
     * Ignoredcolumns
     */
    ignoredColumns: Array<string>;
    /**
     * Ignoredsheetcount
     */
    ignoredSheetCount: number;
    /**
     * Rowcount
     */
    rowCount: number;
    /**
     * Filesavingspaise
     */
    fileSavingsPaise: number;
    /**
     * Filearrearspaise
     */
    fileArrearsPaise: number;
    totals: ImportTotals;
    /**
     * Rows
     */
    rows: Array<PreviewRow>;
    /**
     * Undecidedrows
     */
    undecidedRows: Array<PreviewRow>;
    /**
     * Undecidedcount
     */
    undecidedCount: number;
    /**
     * Errors
     */
    errors: Array<RowError>;
    /**
     * Errorcount
     */
    errorCount: number;
    /**
     * Warnings
     */
    warnings: Array<RowWarning>;
    /**
     * Warningcount
     */
    warningCount: number;
    /**
     * Absentmembers
     */
    absentMembers: Array<ExistingMember>;
    /**
     * Absentcount
     */
    absentCount: number;
    /**
     * Memberlimit
     */
    memberLimit: number | null;
    /**
     * Availablecount
     */
    availableCount: number | null;
    /**
     * Fingerprint
     */
    fingerprint: string;
};

/**
 * MemberRejection
 */
export type MemberRejection = {
    /**
     * Reason
     */
    reason: string;
};

/**
 * MemberSavings
 */
export type MemberSavings = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Membernumber
     */
    memberNumber: number;
    status: MembershipStatus;
    /**
     * Savingspaise
     */
    savingsPaise: number;
};

/**
 * MemberSummary
 *
 * `phone` is the contact phone, or else the login's. `joinedAt` is the time of registration until approval.
 */
export type MemberSummary = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Name
     */
    name: string;
    photo: SignedImage | null;
    /**
     * Membernumber
     */
    memberNumber: number | null;
    role: Role;
    status: MembershipStatus;
    /**
     * Haslogin
     */
    hasLogin: boolean;
    /**
     * Phone
     */
    phone: string | null;
    /**
     * Joinedat
     */
    joinedAt: string;
    /**
     * Owedpaise
     */
    owedPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
};

/**
 * MemberTotals
 */
export type MemberTotals = {
    /**
     * Owedbymepaise
     */
    owedByMePaise: number;
    /**
     * Owedtomepaise
     */
    owedToMePaise: number;
    /**
     * Totalsentpaise
     */
    totalSentPaise: number;
    /**
     * Totalreceivedpaise
     */
    totalReceivedPaise: number;
    /**
     * Advancepaise
     */
    advancePaise: number;
    /**
     * Savingspaise
     */
    savingsPaise: number;
    /**
     * Pendingpaymentcount
     */
    pendingPaymentCount: number;
};

/**
 * MemberUpdate
 *
 * An omitted field is unchanged. Null restores the account's own name or phone.
 */
export type MemberUpdate = {
    /**
     * Displayname
     */
    displayName?: string | null;
    /**
     * Contactphone
     */
    contactPhone?: string | null;
};

/**
 * MembershipCreate
 */
export type MembershipCreate = {
    /**
     * Joincode
     */
    joinCode: string;
};

/**
 * MembershipStatus
 */
export type MembershipStatus = 'pending' | 'active' | 'rejected' | 'deactivated';

/**
 * MonthlyCollection
 */
export type MonthlyCollection = {
    /**
     * Month
     */
    month: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
};

/**
 * Movement
 *
 * `id` is a payment's for the kinds `payment` and `payout`, otherwise a cash entry's; a reversal repeats it.
 *
 * `cashPaise` and `bankPaise` are signed changes.
 */
export type Movement = {
    /**
     * Id
     */
    id: string;
    /**
     * Kind
     */
    kind: CashEntryKind | 'payment' | 'payout';
    /**
     * Isreversal
     */
    isReversal: boolean;
    /**
     * Occurredat
     */
    occurredAt: string;
    /**
     * Reversedat
     */
    reversedAt: string | null;
    /**
     * Membername
     */
    memberName: string | null;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Cashpaise
     */
    cashPaise: number;
    /**
     * Bankpaise
     */
    bankPaise: number;
    head: CashHead | null;
    /**
     * Note
     */
    note: string | null;
};

/**
 * OrganizationCreate
 *
 * `parentOrgId` makes it a branch of an organization that the caller administers.
 *
 * With `id`, repeating the request returns the stored organization and creates nothing.
 */
export type OrganizationCreate = {
    /**
     * Id
     */
    id?: string | null;
    /**
     * Name
     */
    name: string;
    /**
     * Branch
     */
    branch?: string | null;
    /**
     * Parentorgid
     */
    parentOrgId?: string | null;
};

/**
 * OrganizationDetail
 *
 * `joinCode` is null unless the caller is an admin. `upiIdChangedAt` is null 7 days after the change.
 */
export type OrganizationDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Branch
     */
    branch: string | null;
    /**
     * Parentorgid
     */
    parentOrgId: string | null;
    /**
     * Currency
     */
    currency: string;
    /**
     * Timezone
     */
    timeZone: string;
    /**
     * Joincode
     */
    joinCode: string | null;
    /**
     * Upiid
     */
    upiId: string | null;
    /**
     * Upiidchangedat
     */
    upiIdChangedAt: string | null;
    plan: Plan;
    /**
     * Planexpiresat
     */
    planExpiresAt: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * OrganizationSettings
 */
export type OrganizationSettings = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Branch
     */
    branch: string | null;
    /**
     * Parentorgid
     */
    parentOrgId: string | null;
    /**
     * Currency
     */
    currency: string;
    /**
     * Timezone
     */
    timeZone: string;
    /**
     * Joincode
     */
    joinCode: string | null;
    /**
     * Upiid
     */
    upiId: string | null;
    /**
     * Upiidchangedat
     */
    upiIdChangedAt: string | null;
    plan: Plan;
    /**
     * Planexpiresat
     */
    planExpiresAt: string | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Iscurrencylocked
     */
    isCurrencyLocked: boolean;
};

/**
 * OrganizationSummary
 *
 * What a user sees of an organization, whatever the status of their membership.
 */
export type OrganizationSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Branch
     */
    branch: string | null;
    /**
     * Parentorgid
     */
    parentOrgId: string | null;
    /**
     * Currency
     */
    currency: string;
    /**
     * Timezone
     */
    timeZone: string;
};

/**
 * OutstandingLoan
 *
 * `outstandingPaise` is principal. `overduePaise` includes interest; `overdueDays` is the age of its oldest due.
 */
export type OutstandingLoan = {
    /**
     * Loanid
     */
    loanId: string;
    /**
     * Userid
     */
    userId: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Membernumber
     */
    memberNumber: number;
    /**
     * Outstandingpaise
     */
    outstandingPaise: number;
    /**
     * Overduepaise
     */
    overduePaise: number;
    /**
     * Overduedays
     */
    overdueDays: number;
    /**
     * Isatrisk
     */
    isAtRisk: boolean;
};

/**
 * OwnMembership
 */
export type OwnMembership = {
    /**
     * Id
     */
    id: string;
    /**
     * Orgid
     */
    orgId: string;
    role: Role;
    status: MembershipStatus;
    /**
     * Rejectreason
     */
    rejectReason: string | null;
    /**
     * Membernumber
     */
    memberNumber: number | null;
    /**
     * Joinedat
     */
    joinedAt: string;
    organization: OrganizationSummary;
};

/**
 * OwnMemberships
 */
export type OwnMemberships = {
    /**
     * Items
     */
    items: Array<OwnMembership>;
};

/**
 * Page[ActivityEntry]
 */
export type PageActivityEntry = {
    /**
     * Items
     */
    items: Array<ActivityEntry>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[Advance]
 */
export type PageAdvance = {
    /**
     * Items
     */
    items: Array<Advance>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[BilledPeriod]
 */
export type PageBilledPeriod = {
    /**
     * Items
     */
    items: Array<BilledPeriod>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[CashEntryDetail]
 */
export type PageCashEntryDetail = {
    /**
     * Items
     */
    items: Array<CashEntryDetail>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ChitSummary]
 */
export type PageChitSummary = {
    /**
     * Items
     */
    items: Array<ChitSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[Debtor]
 */
export type PageDebtor = {
    /**
     * Items
     */
    items: Array<Debtor>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[DueSummary]
 */
export type PageDueSummary = {
    /**
     * Items
     */
    items: Array<DueSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[EventSummary]
 */
export type PageEventSummary = {
    /**
     * Items
     */
    items: Array<EventSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[LoanSummary]
 */
export type PageLoanSummary = {
    /**
     * Items
     */
    items: Array<LoanSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[MemberAttendance]
 */
export type PageMemberAttendance = {
    /**
     * Items
     */
    items: Array<MemberAttendance>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[MemberSavings]
 */
export type PageMemberSavings = {
    /**
     * Items
     */
    items: Array<MemberSavings>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[MemberSummary]
 */
export type PageMemberSummary = {
    /**
     * Items
     */
    items: Array<MemberSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[Movement]
 */
export type PageMovement = {
    /**
     * Items
     */
    items: Array<Movement>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[PaymentListItem]
 */
export type PagePaymentListItem = {
    /**
     * Items
     */
    items: Array<PaymentListItem>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ScheduleSummary]
 */
export type PageScheduleSummary = {
    /**
     * Items
     */
    items: Array<ScheduleSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[TicketSummary]
 */
export type PageTicketSummary = {
    /**
     * Items
     */
    items: Array<TicketSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[Transaction]
 */
export type PageTransaction = {
    /**
     * Items
     */
    items: Array<Transaction>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ParsedCredit
 */
export type ParsedCredit = {
    /**
     * Date
     */
    date: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Referenceid
     */
    referenceId: string | null;
    /**
     * Narration
     */
    narration: string;
};

/**
 * ParsedStatement
 */
export type ParsedStatement = {
    /**
     * Credits
     */
    credits: Array<ParsedCredit>;
};

/**
 * Participation
 *
 * The member was present at `attendedCount` of the `markedCount` events at which they were marked.
 */
export type Participation = {
    /**
     * Items
     */
    items: Array<ParticipationEntry>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
    /**
     * Attendedcount
     */
    attendedCount: number;
    /**
     * Markedcount
     */
    markedCount: number;
};

/**
 * ParticipationEntry
 */
export type ParticipationEntry = {
    /**
     * Eventid
     */
    eventId: string;
    /**
     * Title
     */
    title: string;
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Joined
     */
    joined: boolean;
    /**
     * Attended
     */
    attended: boolean | null;
};

/**
 * Passbook
 *
 * `items` are the period's lines, latest first.
 */
export type Passbook = {
    /**
     * Items
     */
    items: Array<PassbookLine>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
    summary: PassbookSummary;
};

/**
 * PassbookLine
 *
 * A reversal has the opposite amounts of the original.
 *
 * `savingsPaise`, `advancePaise` and `loanPaise` (principal outstanding) are running balances.
 */
export type PassbookLine = {
    /**
     * Occurredat
     */
    occurredAt: string;
    /**
     * Recordid
     */
    recordId: string;
    kind: PassbookLineKind;
    /**
     * Isreversal
     */
    isReversal: boolean;
    /**
     * Receiptnumber
     */
    receiptNumber: number | null;
    /**
     * Purposes
     */
    purposes: Array<PassbookPurpose>;
    /**
     * Paidinpaise
     */
    paidInPaise: number;
    /**
     * Paidoutpaise
     */
    paidOutPaise: number;
    /**
     * Loanchangepaise
     */
    loanChangePaise: number;
    /**
     * Savingspaise
     */
    savingsPaise: number;
    /**
     * Advancepaise
     */
    advancePaise: number;
    /**
     * Loanpaise
     */
    loanPaise: number;
};

/**
 * PassbookLineKind
 */
export type PassbookLineKind = 'payment' | 'payout' | 'advance_use' | 'opening_savings' | 'opening_loan' | 'write_off';

/**
 * PassbookPurpose
 */
export type PassbookPurpose = {
    /**
     * Head
     */
    head: DueCategory | 'advance' | 'opening_balance' | 'opening_loan' | 'loan_fee' | 'write_off';
    /**
     * Amountpaise
     */
    amountPaise: number;
};

/**
 * PassbookSummary
 *
 * `openDuesPaise` is what the member owed the group at the end of `toDate`, which is `to` or today if earlier.
 */
export type PassbookSummary = {
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Membernumber
     */
    memberNumber: number;
    /**
     * Fromdate
     */
    fromDate: string | null;
    /**
     * Todate
     */
    toDate: string;
    /**
     * Linecount
     */
    lineCount: number;
    /**
     * Openingsavingspaise
     */
    openingSavingsPaise: number;
    /**
     * Openingadvancepaise
     */
    openingAdvancePaise: number;
    /**
     * Openingloanpaise
     */
    openingLoanPaise: number;
    /**
     * Paidinpaise
     */
    paidInPaise: number;
    /**
     * Paidoutpaise
     */
    paidOutPaise: number;
    /**
     * Closingsavingspaise
     */
    closingSavingsPaise: number;
    /**
     * Closingadvancepaise
     */
    closingAdvancePaise: number;
    /**
     * Closingloanpaise
     */
    closingLoanPaise: number;
    /**
     * Openduespaise
     */
    openDuesPaise: number;
};

/**
 * PasswordUpdate
 *
 * With `currentPassword`, the bearer token is a session's. Without it, the bearer token is a reset token.
 */
export type PasswordUpdate = {
    /**
     * Newpassword
     */
    newPassword: string;
    /**
     * Currentpassword
     */
    currentPassword?: string | null;
};

/**
 * PaymentCreate
 */
export type PaymentCreate = {
    direction: Direction;
    /**
     * Memberuserid
     */
    memberUserId?: string | null;
    /**
     * Counterpartyuserid
     */
    counterpartyUserId?: string | null;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Referenceid
     */
    referenceId?: string | null;
    /**
     * Paidat
     */
    paidAt: string;
    /**
     * Imagekey
     */
    imageKey?: string | null;
    method?: PaymentMethod;
    /**
     * Dueid
     */
    dueId?: string | null;
    ocrRaw?: RecognizedTextInput | null;
    /**
     * Payername
     */
    payerName?: string | null;
    /**
     * Payeename
     */
    payeeName?: string | null;
    /**
     * Note
     */
    note?: string | null;
    /**
     * Allocationtargets
     */
    allocationTargets?: Array<DueCategory | string>;
    /**
     * Id
     */
    id: string;
};

/**
 * PaymentDetail
 *
 * `allocations` is a preview while the payment is submitted. Only admins get `duplicates`.
 */
export type PaymentDetail = {
    /**
     * Id
     */
    id: string;
    status: PaymentStatus;
    direction: Direction;
    /**
     * Amountpaise
     */
    amountPaise: number;
    method: PaymentMethod;
    /**
     * Referenceid
     */
    referenceId: string | null;
    /**
     * Paidat
     */
    paidAt: string;
    /**
     * Submittedby
     */
    submittedBy: string;
    /**
     * Memberuserid
     */
    memberUserId: string;
    /**
     * Counterpartyuserid
     */
    counterpartyUserId: string | null;
    /**
     * Payeruserid
     */
    payerUserId: string | null;
    /**
     * Payeeuserid
     */
    payeeUserId: string | null;
    /**
     * Payerdisplayname
     */
    payerDisplayName: string | null;
    /**
     * Payeedisplayname
     */
    payeeDisplayName: string | null;
    /**
     * Payername
     */
    payerName: string | null;
    /**
     * Payeename
     */
    payeeName: string | null;
    /**
     * Note
     */
    note: string | null;
    /**
     * Imagekey
     */
    imageKey: string | null;
    /**
     * Reason
     */
    reason: string | null;
    /**
     * Isselfverified
     */
    isSelfVerified: boolean;
    /**
     * Receiptnumber
     */
    receiptNumber: number | null;
    /**
     * Reversedat
     */
    reversedAt: string | null;
    /**
     * Version
     */
    version: number;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Updatedat
     */
    updatedAt: string;
    /**
     * Hasduplicate
     */
    hasDuplicate: boolean;
    image: SignedImage | null;
    ocrRaw: RecognizedTextOutput | null;
    /**
     * Allocationtargets
     */
    allocationTargets: Array<DueCategory | string>;
    /**
     * Targetcontracts
     */
    targetContracts: Array<ContractLabel>;
    /**
     * Allocations
     */
    allocations: Array<DueShare>;
    /**
     * Duplicates
     */
    duplicates: Array<DuplicatePayment>;
    /**
     * Timeline
     */
    timeline: Array<TimelineEntry>;
    /**
     * Reviewflags
     */
    reviewFlags: Array<'duplicate' | 'amount_mismatch' | 'receipt_failed' | 'receipt_pending'>;
    /**
     * Dueid
     */
    dueId: string | null;
    /**
     * Advancepaise
     */
    advancePaise: number;
    /**
     * Refundedpaise
     */
    refundedPaise: number;
    /**
     * Verifiedat
     */
    verifiedAt: string | null;
    /**
     * Canverify
     */
    canVerify: boolean;
    /**
     * Canedit
     */
    canEdit: boolean;
    /**
     * Canreverse
     */
    canReverse: boolean;
};

/**
 * PaymentListItem
 *
 * Only admins get `reviewFlags`, and only for submitted payments.
 */
export type PaymentListItem = {
    /**
     * Id
     */
    id: string;
    status: PaymentStatus;
    direction: Direction;
    /**
     * Amountpaise
     */
    amountPaise: number;
    method: PaymentMethod;
    /**
     * Referenceid
     */
    referenceId: string | null;
    /**
     * Paidat
     */
    paidAt: string;
    /**
     * Submittedby
     */
    submittedBy: string;
    /**
     * Memberuserid
     */
    memberUserId: string;
    /**
     * Counterpartyuserid
     */
    counterpartyUserId: string | null;
    /**
     * Payeruserid
     */
    payerUserId: string | null;
    /**
     * Payeeuserid
     */
    payeeUserId: string | null;
    /**
     * Payerdisplayname
     */
    payerDisplayName: string | null;
    /**
     * Payeedisplayname
     */
    payeeDisplayName: string | null;
    /**
     * Payername
     */
    payerName: string | null;
    /**
     * Payeename
     */
    payeeName: string | null;
    /**
     * Note
     */
    note: string | null;
    /**
     * Imagekey
     */
    imageKey: string | null;
    /**
     * Reason
     */
    reason: string | null;
    /**
     * Isselfverified
     */
    isSelfVerified: boolean;
    /**
     * Receiptnumber
     */
    receiptNumber: number | null;
    /**
     * Reversedat
     */
    reversedAt: string | null;
    /**
     * Version
     */
    version: number;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Updatedat
     */
    updatedAt: string;
    image: SignedImage | null;
    /**
     * Reviewflags
     */
    reviewFlags: Array<'duplicate' | 'amount_mismatch' | 'receipt_failed' | 'receipt_pending'>;
};

/**
 * PaymentMethod
 */
export type PaymentMethod = 'upi' | 'bank_transfer' | 'cheque' | 'cash';

/**
 * PaymentRejection
 */
export type PaymentRejection = {
    /**
     * Version
     */
    version: number;
    /**
     * Reason
     */
    reason: string;
};

/**
 * PaymentReversal
 */
export type PaymentReversal = {
    /**
     * Version
     */
    version: number;
    /**
     * Reason
     */
    reason: string;
};

/**
 * PaymentStatus
 */
export type PaymentStatus = 'submitted' | 'verified' | 'rejected';

/**
 * PaymentSummary
 *
 * `payerName` and `payeeName` are as on the receipt; the display names are the members'.
 */
export type PaymentSummary = {
    /**
     * Id
     */
    id: string;
    status: PaymentStatus;
    direction: Direction;
    /**
     * Amountpaise
     */
    amountPaise: number;
    method: PaymentMethod;
    /**
     * Referenceid
     */
    referenceId: string | null;
    /**
     * Paidat
     */
    paidAt: string;
    /**
     * Submittedby
     */
    submittedBy: string;
    /**
     * Memberuserid
     */
    memberUserId: string;
    /**
     * Counterpartyuserid
     */
    counterpartyUserId: string | null;
    /**
     * Payeruserid
     */
    payerUserId: string | null;
    /**
     * Payeeuserid
     */
    payeeUserId: string | null;
    /**
     * Payerdisplayname
     */
    payerDisplayName: string | null;
    /**
     * Payeedisplayname
     */
    payeeDisplayName: string | null;
    /**
     * Payername
     */
    payerName: string | null;
    /**
     * Payeename
     */
    payeeName: string | null;
    /**
     * Note
     */
    note: string | null;
    /**
     * Imagekey
     */
    imageKey: string | null;
    /**
     * Reason
     */
    reason: string | null;
    /**
     * Isselfverified
     */
    isSelfVerified: boolean;
    /**
     * Receiptnumber
     */
    receiptNumber: number | null;
    /**
     * Reversedat
     */
    reversedAt: string | null;
    /**
     * Version
     */
    version: number;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Updatedat
     */
    updatedAt: string;
};

/**
 * PaymentUpdate
 *
 * Replaces every field, except that an omitted `memberUserId` is kept. A rejected payment is submitted again.
 *
 * `status` and `version` are those that the editor saw. `version` tells that rejection from a later one.
 */
export type PaymentUpdate = {
    direction: Direction;
    /**
     * Memberuserid
     */
    memberUserId?: string | null;
    /**
     * Counterpartyuserid
     */
    counterpartyUserId?: string | null;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Referenceid
     */
    referenceId?: string | null;
    /**
     * Paidat
     */
    paidAt: string;
    /**
     * Imagekey
     */
    imageKey?: string | null;
    method?: PaymentMethod;
    /**
     * Dueid
     */
    dueId?: string | null;
    ocrRaw?: RecognizedTextInput | null;
    /**
     * Payername
     */
    payerName?: string | null;
    /**
     * Payeename
     */
    payeeName?: string | null;
    /**
     * Note
     */
    note?: string | null;
    /**
     * Allocationtargets
     */
    allocationTargets?: Array<DueCategory | string>;
    /**
     * Updatedat
     */
    updatedAt: string;
    status: PaymentStatus;
    /**
     * Version
     */
    version?: number | null;
};

/**
 * PaymentVerification
 */
export type PaymentVerification = {
    /**
     * Version
     */
    version: number;
    /**
     * Confirmduplicate
     */
    confirmDuplicate?: boolean;
};

/**
 * PaymentVersion
 */
export type PaymentVersion = {
    /**
     * Id
     */
    id: string;
    /**
     * Version
     */
    version: number;
};

/**
 * Plan
 */
export type Plan = 'free' | 'pro';

/**
 * PlanLimits
 */
export type PlanLimits = {
    /**
     * Membercount
     */
    memberCount: number;
    /**
     * Monthlyeventcount
     */
    monthlyEventCount: number;
};

/**
 * PlanReceipt
 */
export type PlanReceipt = {
    /**
     * Receipt
     */
    receipt: string;
};

/**
 * PlanStatus
 *
 * `plan` is the plan in effect, so it is `free` once `planExpiresAt` has passed. `limits` is null on `pro`.
 */
export type PlanStatus = {
    plan: Plan;
    /**
     * Planexpiresat
     */
    planExpiresAt: string | null;
    /**
     * Hasexpired
     */
    hasExpired: boolean;
    limits: PlanLimits | null;
    freeLimits: PlanLimits;
    usage: PlanLimits;
    /**
     * Canpurchase
     */
    canPurchase: boolean;
};

/**
 * PlannedInstallment
 *
 * `balancePaise` is the principal that remains after this installment.
 */
export type PlannedInstallment = {
    /**
     * Number
     */
    number: number;
    /**
     * Duedate
     */
    dueDate: string;
    /**
     * Principalpaise
     */
    principalPaise: number;
    /**
     * Interestpaise
     */
    interestPaise: number;
    /**
     * Balancepaise
     */
    balancePaise: number;
};

/**
 * PrepaymentCancellation
 */
export type PrepaymentCancellation = {
    /**
     * Prepaymentid
     */
    prepaymentId: string;
};

/**
 * PrepaymentCreate
 */
export type PrepaymentCreate = {
    /**
     * Id
     */
    id: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
};

/**
 * PrepaymentDraft
 *
 * Without `amountPaise`, all unbilled principal is prepaid, which closes the loan early.
 */
export type PrepaymentDraft = {
    /**
     * Amountpaise
     */
    amountPaise?: number | null;
};

/**
 * PrepaymentPreview
 *
 * `payablePaise` is `amountPaise` plus the loan's open dues, `openPaise`. `installments` remain afterwards.
 */
export type PrepaymentPreview = {
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Payablepaise
     */
    payablePaise: number;
    /**
     * Interestsavedpaise
     */
    interestSavedPaise: number;
    /**
     * Removedinstallmentcount
     */
    removedInstallmentCount: number;
    /**
     * Installments
     */
    installments: Array<PlannedInstallment>;
};

/**
 * PreviewRow
 *
 * `member` is the existing member whom the row is matched with. The amounts are those that the import adds.
 */
export type PreviewRow = {
    /**
     * Rownumber
     */
    rowNumber: number;
    /**
     * Status
     */
    status: 'new' | 'updated' | 'unchanged' | 'undecided';
    /**
     * Name
     */
    name: string;
    /**
     * Membernumber
     */
    memberNumber: number | null;
    /**
     * Phone
     */
    phone: string | null;
    /**
     * Savingspaise
     */
    savingsPaise: number;
    /**
     * Arrearspaise
     */
    arrearsPaise: number;
    member: ExistingMember | null;
    /**
     * Candidates
     */
    candidates: Array<ExistingMember>;
    /**
     * Canrematch
     */
    canRematch: boolean;
};

/**
 * Profile
 *
 * `deletionScheduledAt` is set while a request to delete the account is pending.
 */
export type Profile = {
    /**
     * Id
     */
    id: string;
    /**
     * Phone
     */
    phone: string | null;
    /**
     * Name
     */
    name: string;
    photo: SignedImage | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Updatedat
     */
    updatedAt: string;
    /**
     * Deletionscheduledat
     */
    deletionScheduledAt: string | null;
};

/**
 * ProfileEdit
 *
 * An omitted field is kept. `photoKey` names an image uploaded without `orgId`; null removes the photo.
 */
export type ProfileEdit = {
    /**
     * Name
     */
    name?: string | null;
    /**
     * Photokey
     */
    photoKey?: string | null;
    /**
     * Updatedat
     */
    updatedAt: string;
};

/**
 * Proof
 *
 * A submitted or counted payment to the organization that is not cash.
 */
export type Proof = {
    /**
     * Id
     */
    id: string;
    /**
     * Version
     */
    version: number;
    status: PaymentStatus;
    /**
     * Memberuserid
     */
    memberUserId: string;
    /**
     * Membername
     */
    memberName: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
    method: PaymentMethod;
    /**
     * Referenceid
     */
    referenceId: string | null;
    /**
     * Paidon
     */
    paidOn: string;
};

/**
 * ProofWithCredit
 */
export type ProofWithCredit = {
    proof: Proof;
    /**
     * Creditindex
     */
    creditIndex: number;
};

/**
 * ProofWithoutCredit
 */
export type ProofWithoutCredit = {
    proof: Proof;
    /**
     * Reason
     */
    reason: 'not_in_statement' | 'credit_used' | 'no_reference';
};

/**
 * ReceiptsAndPaymentsReport
 *
 * Opening + receipts - payments = closing. A head is net of the period's reversals, and is left out when zero.
 *
 * The head `advance` is what members paid ahead, less the earlier advances that settled dues, so it can be negative.
 */
export type ReceiptsAndPaymentsReport = {
    opening: Funds;
    /**
     * Receipts
     */
    receipts: Array<HeadAmount>;
    /**
     * Receiptspaise
     */
    receiptsPaise: number;
    /**
     * Payments
     */
    payments: Array<HeadAmount>;
    /**
     * Paymentspaise
     */
    paymentsPaise: number;
    closing: Funds;
};

/**
 * RecognizedText
 *
 * What the submitter's phone read from the image. It proves nothing.
 */
export type RecognizedTextInput = {
    /**
     * Text
     */
    text?: string;
    /**
     * Amountpaise
     */
    amountPaise?: number | null;
    /**
     * Outcome
     */
    outcome?: 'success' | 'failed' | 'pending' | null;
};

/**
 * RecognizedText
 *
 * What the submitter's phone read from the image. It proves nothing.
 */
export type RecognizedTextOutput = {
    /**
     * Text
     */
    text: string;
    /**
     * Amountpaise
     */
    amountPaise: number | null;
    /**
     * Outcome
     */
    outcome: 'success' | 'failed' | 'pending' | null;
};

/**
 * Role
 */
export type Role = 'admin' | 'member';

/**
 * RowError
 */
export type RowError = {
    /**
     * Rownumber
     */
    rowNumber: number;
    /**
     * Column
     */
    column: string | null;
    /**
     * Value
     */
    value: string | null;
    /**
     * Membername
     */
    memberName: string | null;
    /**
     * Membernumber
     */
    memberNumber: number | null;
    /**
     * Otherrownumber
     */
    otherRowNumber: number | null;
    /**
     * Amountpaise
     */
    amountPaise: number | null;
    /**
     * Code
     */
    code: 'name_missing' | 'name_invalid' | 'number_invalid' | 'number_repeated' | 'phone_invalid' | 'cell_number_rounded' | 'cell_date_invalid' | 'cell_amount_invalid' | 'date_out_of_range' | 'amount_out_of_range' | 'extra_cells' | 'member_repeated' | 'savings_changed' | 'arrears_changed';
};

/**
 * RowWarning
 */
export type RowWarning = {
    /**
     * Rownumber
     */
    rowNumber: number;
    /**
     * Column
     */
    column: string | null;
    /**
     * Value
     */
    value: string | null;
    /**
     * Membername
     */
    memberName: string | null;
    /**
     * Membernumber
     */
    memberNumber: number | null;
    /**
     * Otherrownumber
     */
    otherRowNumber: number | null;
    /**
     * Amountpaise
     */
    amountPaise: number | null;
    /**
     * Code
     */
    code: 'row_skipped' | 'total_differs' | 'number_taken' | 'number_changed' | 'number_reassigned' | 'number_kept' | 'phone_kept' | 'joined_on_kept' | 'savings_corrected' | 'adds_to_savings' | 'adds_to_dues';
};

/**
 * ScheduleCreate
 */
export type ScheduleCreate = {
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Day
     */
    day: number;
    /**
     * Note
     */
    note?: string | null;
    frequency: Frequency;
    /**
     * Category
     */
    category?: 'savings' | 'fee' | 'other';
    /**
     * Startdate
     */
    startDate?: string | null;
    /**
     * Id
     */
    id: string;
};

/**
 * ScheduleDetail
 */
export type ScheduleDetail = {
    /**
     * Id
     */
    id: string;
    frequency: Frequency;
    /**
     * Day
     */
    day: number;
    category: DueCategory;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Note
     */
    note: string | null;
    status: ScheduleStatus;
    /**
     * Nextduedate
     */
    nextDueDate: string | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Upcomingperiods
     */
    upcomingPeriods: Array<UpcomingPeriod>;
};

/**
 * ScheduleDraft
 *
 * The first due date is the first `day` on or after `startDate`, which defaults to today.
 */
export type ScheduleDraft = {
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Day
     */
    day: number;
    /**
     * Note
     */
    note?: string | null;
    frequency: Frequency;
    /**
     * Category
     */
    category?: 'savings' | 'fee' | 'other';
    /**
     * Startdate
     */
    startDate?: string | null;
};

/**
 * SchedulePreview
 *
 * Saving bills `memberCount` members for each of `billedDueDates`. Advances settle `advancePaise` of the total.
 */
export type SchedulePreview = {
    /**
     * Billedduedates
     */
    billedDueDates: Array<string>;
    /**
     * Membercount
     */
    memberCount: number;
    /**
     * Totalpaise
     */
    totalPaise: number;
    /**
     * Advancepaise
     */
    advancePaise: number;
    /**
     * Advancemembercount
     */
    advanceMemberCount: number;
    /**
     * Upcomingperiods
     */
    upcomingPeriods: Array<UpcomingPeriod>;
};

/**
 * ScheduleRow
 *
 * An `upcoming` row is a projection and has no due. `balancePaise` is the principal left to bill after it.
 */
export type ScheduleRow = {
    kind: InstallmentKind;
    /**
     * Number
     */
    number: number | null;
    /**
     * Duedate
     */
    dueDate: string;
    /**
     * State
     */
    state: 'upcoming' | 'due' | 'late' | 'paid' | 'waived';
    /**
     * Principalpaise
     */
    principalPaise: number;
    /**
     * Interestpaise
     */
    interestPaise: number;
    /**
     * Balancepaise
     */
    balancePaise: number;
    /**
     * Paidpaise
     */
    paidPaise: number;
    /**
     * Waivedpaise
     */
    waivedPaise: number;
    /**
     * Openpaise
     */
    openPaise: number;
    /**
     * Paidat
     */
    paidAt: string | null;
    /**
     * Principaldueid
     */
    principalDueId: string | null;
    /**
     * Interestdueid
     */
    interestDueId: string | null;
    /**
     * Cancellableprepaymentid
     */
    cancellablePrepaymentId: string | null;
};

/**
 * ScheduleStatus
 */
export type ScheduleStatus = 'active' | 'paused' | 'ended';

/**
 * ScheduleSummary
 *
 * `nextDueDate` belongs to the first period that is not billed. It is null unless the schedule is active.
 */
export type ScheduleSummary = {
    /**
     * Id
     */
    id: string;
    frequency: Frequency;
    /**
     * Day
     */
    day: number;
    category: DueCategory;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Note
     */
    note: string | null;
    status: ScheduleStatus;
    /**
     * Nextduedate
     */
    nextDueDate: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ScheduleUpdate
 *
 * `day` is a day of the month, or a weekday from 1 (Monday) to 7.
 */
export type ScheduleUpdate = {
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Day
     */
    day: number;
    /**
     * Note
     */
    note?: string | null;
};

/**
 * SettingsUpdate
 *
 * An omitted field is unchanged. Null clears `branch` or `upiId`, and leaves the other fields unchanged.
 */
export type SettingsUpdate = {
    /**
     * Name
     */
    name?: string | null;
    /**
     * Branch
     */
    branch?: string | null;
    /**
     * Currency
     */
    currency?: 'INR' | 'AED' | 'AUD' | 'BDT' | 'BTN' | 'CAD' | 'EUR' | 'GBP' | 'KES' | 'LKR' | 'MUR' | 'MVR' | 'MYR' | 'NPR' | 'NZD' | 'PKR' | 'QAR' | 'SAR' | 'SGD' | 'USD' | 'ZAR' | null;
    /**
     * Timezone
     */
    timeZone?: string | null;
    /**
     * Upiid
     */
    upiId?: string | null;
};

/**
 * SignedImage
 *
 * The URLs are relative to the API's address and expire; `key` identifies the image in a cache.
 */
export type SignedImage = {
    /**
     * Key
     */
    key: string;
    /**
     * Url
     */
    url: string;
    /**
     * Thumbnailurl
     */
    thumbnailUrl: string;
};

/**
 * SignedInUser
 *
 * For the purpose `password_reset`, `token` is a reset token, which only `POST /auth/password` accepts.
 */
export type SignedInUser = {
    /**
     * Token
     */
    token: string;
    user: Profile;
};

/**
 * Statement
 *
 * The server keeps no statement, so every request carries all of its credits, in file order.
 */
export type Statement = {
    /**
     * Credits
     */
    credits: Array<StatementCredit>;
};

/**
 * StatementCredit
 */
export type StatementCredit = {
    /**
     * Date
     */
    date: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Referenceid
     */
    referenceId?: string | null;
};

/**
 * SubmittedPayment
 */
export type SubmittedPayment = {
    /**
     * Id
     */
    id: string;
    status: PaymentStatus;
    direction: Direction;
    /**
     * Amountpaise
     */
    amountPaise: number;
    method: PaymentMethod;
    /**
     * Referenceid
     */
    referenceId: string | null;
    /**
     * Paidat
     */
    paidAt: string;
    /**
     * Submittedby
     */
    submittedBy: string;
    /**
     * Memberuserid
     */
    memberUserId: string;
    /**
     * Counterpartyuserid
     */
    counterpartyUserId: string | null;
    /**
     * Payeruserid
     */
    payerUserId: string | null;
    /**
     * Payeeuserid
     */
    payeeUserId: string | null;
    /**
     * Payerdisplayname
     */
    payerDisplayName: string | null;
    /**
     * Payeedisplayname
     */
    payeeDisplayName: string | null;
    /**
     * Payername
     */
    payerName: string | null;
    /**
     * Payeename
     */
    payeeName: string | null;
    /**
     * Note
     */
    note: string | null;
    /**
     * Imagekey
     */
    imageKey: string | null;
    /**
     * Reason
     */
    reason: string | null;
    /**
     * Isselfverified
     */
    isSelfVerified: boolean;
    /**
     * Receiptnumber
     */
    receiptNumber: number | null;
    /**
     * Reversedat
     */
    reversedAt: string | null;
    /**
     * Version
     */
    version: number;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Updatedat
     */
    updatedAt: string;
    /**
     * Hasduplicate
     */
    hasDuplicate: boolean;
};

/**
 * Tally
 */
export type Tally = {
    /**
     * Count
     */
    count: number;
    /**
     * Amountpaise
     */
    amountPaise: number;
};

/**
 * TicketCreate
 *
 * `imageKey` names an image that was uploaded without `orgId`.
 */
export type TicketCreate = {
    /**
     * Id
     */
    id: string;
    recipient: TicketRecipient;
    /**
     * Orgid
     */
    orgId?: string | null;
    /**
     * Subject
     */
    subject: string;
    /**
     * Message
     */
    message: string;
    /**
     * Imagekey
     */
    imageKey?: string | null;
};

/**
 * TicketDetail
 */
export type TicketDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Orgid
     */
    orgId: string | null;
    /**
     * Organizationname
     */
    organizationName: string | null;
    /**
     * Userid
     */
    userId: string;
    /**
     * Requestername
     */
    requesterName: string;
    recipient: TicketRecipient;
    /**
     * Subject
     */
    subject: string;
    /**
     * Message
     */
    message: string;
    status: TicketStatus;
    lastAuthor: TicketParty;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Updatedat
     */
    updatedAt: string;
    image: SignedImage | null;
    /**
     * Replies
     */
    replies: Array<TicketReply>;
};

/**
 * TicketParty
 */
export type TicketParty = 'requester' | 'admin' | 'operator';

/**
 * TicketRecipient
 */
export type TicketRecipient = 'admins' | 'operator';

/**
 * TicketReply
 *
 * `authorName` is the author's name in the ticket's organization; the operator has none.
 */
export type TicketReply = {
    /**
     * Id
     */
    id: string;
    author: TicketParty;
    /**
     * Authoruserid
     */
    authorUserId: string | null;
    /**
     * Authorname
     */
    authorName: string | null;
    /**
     * Message
     */
    message: string;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * TicketReplyCreate
 */
export type TicketReplyCreate = {
    /**
     * Id
     */
    id: string;
    /**
     * Message
     */
    message: string;
};

/**
 * TicketStatus
 */
export type TicketStatus = 'open' | 'closed';

/**
 * TicketSummary
 *
 * An open ticket awaits an answer while `lastAuthor` is `requester`.
 */
export type TicketSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Orgid
     */
    orgId: string | null;
    /**
     * Organizationname
     */
    organizationName: string | null;
    /**
     * Userid
     */
    userId: string;
    /**
     * Requestername
     */
    requesterName: string;
    recipient: TicketRecipient;
    /**
     * Subject
     */
    subject: string;
    /**
     * Message
     */
    message: string;
    status: TicketStatus;
    lastAuthor: TicketParty;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Updatedat
     */
    updatedAt: string;
};

/**
 * TimelineEntry
 *
 * `isSelfDecided` marks an admin's verification, reversal or waiver of their own money.
 */
export type TimelineEntry = {
    /**
     * Action
     */
    action: string;
    /**
     * Actorname
     */
    actorName: string | null;
    /**
     * Reason
     */
    reason: string | null;
    /**
     * Isselfdecided
     */
    isSelfDecided: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * Transaction
 *
 * A verified payment on the day it was paid, or its reversal on the day it was reversed.
 *
 * A reversal has the `paymentId`, `type` and positive `amountPaise` of the payment that it undoes.
 */
export type Transaction = {
    /**
     * Paymentid
     */
    paymentId: string;
    /**
     * Isreversal
     */
    isReversal: boolean;
    /**
     * Type
     */
    type: 'received' | 'sent' | 'between_members';
    /**
     * Occurredat
     */
    occurredAt: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
    direction: Direction;
    method: PaymentMethod;
    /**
     * Payeruserid
     */
    payerUserId: string | null;
    /**
     * Payeeuserid
     */
    payeeUserId: string | null;
    /**
     * Payerdisplayname
     */
    payerDisplayName: string | null;
    /**
     * Payeedisplayname
     */
    payeeDisplayName: string | null;
    /**
     * Referenceid
     */
    referenceId: string | null;
    /**
     * Receiptnumber
     */
    receiptNumber: number;
    /**
     * Note
     */
    note: string | null;
    /**
     * Reversedat
     */
    reversedAt: string | null;
    /**
     * Reason
     */
    reason: string | null;
};

/**
 * TransactionTotals
 *
 * Each amount is net of the period's reversals.
 */
export type TransactionTotals = {
    /**
     * Receivedpaise
     */
    receivedPaise: number;
    /**
     * Sentpaise
     */
    sentPaise: number;
    /**
     * Betweenmemberspaise
     */
    betweenMembersPaise: number;
    /**
     * Transactioncount
     */
    transactionCount: number;
};

/**
 * UpcomingPeriod
 */
export type UpcomingPeriod = {
    /**
     * Duedate
     */
    dueDate: string;
    /**
     * Billingdate
     */
    billingDate: string;
};

/**
 * UploadedImage
 */
export type UploadedImage = {
    /**
     * Imagekey
     */
    imageKey: string;
};

/**
 * WithdrawalCreate
 */
export type WithdrawalCreate = {
    /**
     * Id
     */
    id: string;
    /**
     * Memberuserid
     */
    memberUserId: string;
    /**
     * Amountpaise
     */
    amountPaise: number;
    /**
     * Note
     */
    note?: string | null;
};

export type RequestCodeData = {
    body: CodeRequest;
    path?: never;
    query?: never;
    url: '/auth/code';
};

export type RequestCodeErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type RequestCodeError = RequestCodeErrors[keyof RequestCodeErrors];

export type RequestCodeResponses = {
    /**
     * Successful Response
     */
    200: CodeSent;
};

export type RequestCodeResponse = RequestCodeResponses[keyof RequestCodeResponses];

export type VerifyCodeData = {
    body: CodeVerification;
    path?: never;
    query?: never;
    url: '/auth/verify';
};

export type VerifyCodeErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type VerifyCodeError = VerifyCodeErrors[keyof VerifyCodeErrors];

export type VerifyCodeResponses = {
    /**
     * Successful Response
     */
    200: SignedInUser;
};

export type VerifyCodeResponse = VerifyCodeResponses[keyof VerifyCodeResponses];

export type UpdatePasswordData = {
    body: PasswordUpdate;
    path?: never;
    query?: never;
    url: '/auth/password';
};

export type UpdatePasswordErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type UpdatePasswordError = UpdatePasswordErrors[keyof UpdatePasswordErrors];

export type UpdatePasswordResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type UpdatePasswordResponse = UpdatePasswordResponses[keyof UpdatePasswordResponses];

export type LogOutData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/logout';
};

export type LogOutErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type LogOutError = LogOutErrors[keyof LogOutErrors];

export type LogOutResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type LogOutResponse = LogOutResponses[keyof LogOutResponses];

export type GetProfileData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type GetProfileErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetProfileError = GetProfileErrors[keyof GetProfileErrors];

export type GetProfileResponses = {
    /**
     * Successful Response
     */
    200: Profile;
};

export type GetProfileResponse = GetProfileResponses[keyof GetProfileResponses];

export type EditProfileData = {
    body: ProfileEdit;
    path?: never;
    query?: never;
    url: '/me';
};

export type EditProfileErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type EditProfileError = EditProfileErrors[keyof EditProfileErrors];

export type EditProfileResponses = {
    /**
     * Successful Response
     */
    200: Profile;
};

export type EditProfileResponse = EditProfileResponses[keyof EditProfileResponses];

export type ListOwnMembershipsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/memberships';
};

export type ListOwnMembershipsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListOwnMembershipsError = ListOwnMembershipsErrors[keyof ListOwnMembershipsErrors];

export type ListOwnMembershipsResponses = {
    /**
     * Successful Response
     */
    200: OwnMemberships;
};

export type ListOwnMembershipsResponse = ListOwnMembershipsResponses[keyof ListOwnMembershipsResponses];

export type JoinOrganizationData = {
    body: MembershipCreate;
    path?: never;
    query?: never;
    url: '/memberships';
};

export type JoinOrganizationErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type JoinOrganizationError = JoinOrganizationErrors[keyof JoinOrganizationErrors];

export type JoinOrganizationResponses = {
    /**
     * Successful Response
     */
    201: OwnMembership;
};

export type JoinOrganizationResponse = JoinOrganizationResponses[keyof JoinOrganizationResponses];

export type CreateOrganizationData = {
    body: OrganizationCreate;
    path?: never;
    query?: never;
    url: '/orgs';
};

export type CreateOrganizationErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CreateOrganizationError = CreateOrganizationErrors[keyof CreateOrganizationErrors];

export type CreateOrganizationResponses = {
    /**
     * Successful Response
     */
    201: OrganizationDetail;
};

export type CreateOrganizationResponse = CreateOrganizationResponses[keyof CreateOrganizationResponses];

export type GetOrganizationData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}';
};

export type GetOrganizationErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetOrganizationError = GetOrganizationErrors[keyof GetOrganizationErrors];

export type GetOrganizationResponses = {
    /**
     * Successful Response
     */
    200: OrganizationDetail;
};

export type GetOrganizationResponse = GetOrganizationResponses[keyof GetOrganizationResponses];

export type GetDirectoryData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/directory';
};

export type GetDirectoryErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetDirectoryError = GetDirectoryErrors[keyof GetDirectoryErrors];

export type GetDirectoryResponses = {
    /**
     * Successful Response
     */
    200: Directory;
};

export type GetDirectoryResponse = GetDirectoryResponses[keyof GetDirectoryResponses];

export type GetDashboardData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/dashboard';
};

export type GetDashboardErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetDashboardError = GetDashboardErrors[keyof GetDashboardErrors];

export type GetDashboardResponses = {
    /**
     * Successful Response
     */
    200: Dashboard;
};

export type GetDashboardResponse = GetDashboardResponses[keyof GetDashboardResponses];

export type ListPaymentsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Status
         */
        status?: PaymentStatus | null;
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
        /**
         * Counterparty
         */
        counterparty?: string | 'organization' | null;
        /**
         * Search
         */
        search?: string | null;
        /**
         * Order
         */
        order?: 'newest' | 'oldest';
    };
    url: '/orgs/{orgId}/payments';
};

export type ListPaymentsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListPaymentsError = ListPaymentsErrors[keyof ListPaymentsErrors];

export type ListPaymentsResponses = {
    /**
     * Successful Response
     */
    200: PagePaymentListItem;
};

export type ListPaymentsResponse = ListPaymentsResponses[keyof ListPaymentsResponses];

export type CreatePaymentData = {
    body: PaymentCreate;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/payments';
};

export type CreatePaymentErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CreatePaymentError = CreatePaymentErrors[keyof CreatePaymentErrors];

export type CreatePaymentResponses = {
    /**
     * Successful Response
     */
    201: SubmittedPayment;
};

export type CreatePaymentResponse = CreatePaymentResponses[keyof CreatePaymentResponses];

export type CheckDuplicatePaymentData = {
    body: DuplicateCheck;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/payments/duplicate-check';
};

export type CheckDuplicatePaymentErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CheckDuplicatePaymentError = CheckDuplicatePaymentErrors[keyof CheckDuplicatePaymentErrors];

export type CheckDuplicatePaymentResponses = {
    /**
     * Successful Response
     */
    200: DuplicateCheckResult;
};

export type CheckDuplicatePaymentResponse = CheckDuplicatePaymentResponses[keyof CheckDuplicatePaymentResponses];

export type VerifyPaymentsData = {
    body: BatchVerification;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/payments/verify';
};

export type VerifyPaymentsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type VerifyPaymentsError = VerifyPaymentsErrors[keyof VerifyPaymentsErrors];

export type VerifyPaymentsResponses = {
    /**
     * Successful Response
     */
    200: BatchVerificationResult;
};

export type VerifyPaymentsResponse = VerifyPaymentsResponses[keyof VerifyPaymentsResponses];

export type GetPaymentData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/payments/{id}';
};

export type GetPaymentErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetPaymentError = GetPaymentErrors[keyof GetPaymentErrors];

export type GetPaymentResponses = {
    /**
     * Successful Response
     */
    200: PaymentDetail;
};

export type GetPaymentResponse = GetPaymentResponses[keyof GetPaymentResponses];

export type UpdatePaymentData = {
    body: PaymentUpdate;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/payments/{id}';
};

export type UpdatePaymentErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type UpdatePaymentError = UpdatePaymentErrors[keyof UpdatePaymentErrors];

export type UpdatePaymentResponses = {
    /**
     * Successful Response
     */
    200: SubmittedPayment;
};

export type UpdatePaymentResponse = UpdatePaymentResponses[keyof UpdatePaymentResponses];

export type VerifyPaymentData = {
    body: PaymentVerification;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/payments/{id}/verify';
};

export type VerifyPaymentErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type VerifyPaymentError = VerifyPaymentErrors[keyof VerifyPaymentErrors];

export type VerifyPaymentResponses = {
    /**
     * Successful Response
     */
    200: PaymentSummary;
};

export type VerifyPaymentResponse = VerifyPaymentResponses[keyof VerifyPaymentResponses];

export type RejectPaymentData = {
    body: PaymentRejection;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/payments/{id}/reject';
};

export type RejectPaymentErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type RejectPaymentError = RejectPaymentErrors[keyof RejectPaymentErrors];

export type RejectPaymentResponses = {
    /**
     * Successful Response
     */
    200: PaymentSummary;
};

export type RejectPaymentResponse = RejectPaymentResponses[keyof RejectPaymentResponses];

export type ReversePaymentData = {
    body: PaymentReversal;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/payments/{id}/reverse';
};

export type ReversePaymentErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ReversePaymentError = ReversePaymentErrors[keyof ReversePaymentErrors];

export type ReversePaymentResponses = {
    /**
     * Successful Response
     */
    200: PaymentSummary;
};

export type ReversePaymentResponse = ReversePaymentResponses[keyof ReversePaymentResponses];

export type ListAdvancesData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
    };
    url: '/orgs/{orgId}/advances';
};

export type ListAdvancesErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListAdvancesError = ListAdvancesErrors[keyof ListAdvancesErrors];

export type ListAdvancesResponses = {
    /**
     * Successful Response
     */
    200: PageAdvance;
};

export type ListAdvancesResponse = ListAdvancesResponses[keyof ListAdvancesResponses];

export type UpdateAdvanceTargetsData = {
    body: AdvanceTargetsUpdate;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/advances/{id}/targets';
};

export type UpdateAdvanceTargetsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type UpdateAdvanceTargetsError = UpdateAdvanceTargetsErrors[keyof UpdateAdvanceTargetsErrors];

export type UpdateAdvanceTargetsResponses = {
    /**
     * Successful Response
     */
    200: Advance;
};

export type UpdateAdvanceTargetsResponse = UpdateAdvanceTargetsResponses[keyof UpdateAdvanceTargetsResponses];

export type RefundAdvanceData = {
    body: AdvanceRefund;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/advances/{id}/refund';
};

export type RefundAdvanceErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type RefundAdvanceError = RefundAdvanceErrors[keyof RefundAdvanceErrors];

export type RefundAdvanceResponses = {
    /**
     * Successful Response
     */
    201: DueSummary;
};

export type RefundAdvanceResponse = RefundAdvanceResponses[keyof RefundAdvanceResponses];

export type ListDuesData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * State
         */
        state?: 'open' | 'overdue' | 'closed' | null;
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
        /**
         * Counterparty
         */
        counterparty?: string | 'organization' | null;
        /**
         * Debtoruserid
         */
        debtorUserId?: string | null;
        /**
         * Creditoruserid
         */
        creditorUserId?: string | null;
        /**
         * Category
         */
        category?: DueCategory | null;
        /**
         * Batchid
         */
        batchId?: string | null;
        /**
         * Order
         */
        order?: 'newest' | 'oldest';
    };
    url: '/orgs/{orgId}/dues';
};

export type ListDuesErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListDuesError = ListDuesErrors[keyof ListDuesErrors];

export type ListDuesResponses = {
    /**
     * Successful Response
     */
    200: PageDueSummary;
};

export type ListDuesResponse = ListDuesResponses[keyof ListDuesResponses];

export type CreateDueData = {
    body: DueCreate;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/dues';
};

export type CreateDueErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CreateDueError = CreateDueErrors[keyof CreateDueErrors];

export type CreateDueResponses = {
    /**
     * Successful Response
     */
    201: DueSummary;
};

export type CreateDueResponse = CreateDueResponses[keyof CreateDueResponses];

export type CreateDueBatchData = {
    body: DueBatchCreate;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/dues/batch';
};

export type CreateDueBatchErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CreateDueBatchError = CreateDueBatchErrors[keyof CreateDueBatchErrors];

export type CreateDueBatchResponses = {
    /**
     * Successful Response
     */
    201: DueBatch;
};

export type CreateDueBatchResponse = CreateDueBatchResponses[keyof CreateDueBatchResponses];

export type GetDueData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/dues/{id}';
};

export type GetDueErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetDueError = GetDueErrors[keyof GetDueErrors];

export type GetDueResponses = {
    /**
     * Successful Response
     */
    200: DueDetail;
};

export type GetDueResponse = GetDueResponses[keyof GetDueResponses];

export type WaiveDueData = {
    body: DueWaiver;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/dues/{id}/waive';
};

export type WaiveDueErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type WaiveDueError = WaiveDueErrors[keyof WaiveDueErrors];

export type WaiveDueResponses = {
    /**
     * Successful Response
     */
    200: DueSummary;
};

export type WaiveDueResponse = WaiveDueResponses[keyof WaiveDueResponses];

export type CreateWithdrawalData = {
    body: WithdrawalCreate;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/withdrawals';
};

export type CreateWithdrawalErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CreateWithdrawalError = CreateWithdrawalErrors[keyof CreateWithdrawalErrors];

export type CreateWithdrawalResponses = {
    /**
     * Successful Response
     */
    201: DueSummary;
};

export type CreateWithdrawalResponse = CreateWithdrawalResponses[keyof CreateWithdrawalResponses];

export type GetBalancesData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
    };
    url: '/orgs/{orgId}/balances';
};

export type GetBalancesErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetBalancesError = GetBalancesErrors[keyof GetBalancesErrors];

export type GetBalancesResponses = {
    /**
     * Successful Response
     */
    200: Balances;
};

export type GetBalancesResponse = GetBalancesResponses[keyof GetBalancesResponses];

export type ListDebtorsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Sort
         */
        sort?: 'amount' | 'overdue' | 'name';
    };
    url: '/orgs/{orgId}/debtors';
};

export type ListDebtorsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListDebtorsError = ListDebtorsErrors[keyof ListDebtorsErrors];

export type ListDebtorsResponses = {
    /**
     * Successful Response
     */
    200: PageDebtor;
};

export type ListDebtorsResponse = ListDebtorsResponses[keyof ListDebtorsResponses];

export type GetCollectionSheetData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/collection-sheet';
};

export type GetCollectionSheetErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetCollectionSheetError = GetCollectionSheetErrors[keyof GetCollectionSheetErrors];

export type GetCollectionSheetResponses = {
    /**
     * Successful Response
     */
    200: CollectionSheet;
};

export type GetCollectionSheetResponse = GetCollectionSheetResponses[keyof GetCollectionSheetResponses];

export type ListTransactionsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * From
         */
        from?: string | null;
        /**
         * To
         */
        to?: string | null;
        /**
         * Type
         */
        type?: 'received' | 'sent' | 'between_members' | 'reversal' | null;
        /**
         * Method
         */
        method?: PaymentMethod | null;
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
        /**
         * Search
         */
        search?: string | null;
    };
    url: '/orgs/{orgId}/transactions';
};

export type ListTransactionsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListTransactionsError = ListTransactionsErrors[keyof ListTransactionsErrors];

export type ListTransactionsResponses = {
    /**
     * Successful Response
     */
    200: PageTransaction;
};

export type ListTransactionsResponse = ListTransactionsResponses[keyof ListTransactionsResponses];

export type GetTransactionTotalsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * From
         */
        from?: string | null;
        /**
         * To
         */
        to?: string | null;
        /**
         * Type
         */
        type?: 'received' | 'sent' | 'between_members' | 'reversal' | null;
        /**
         * Method
         */
        method?: PaymentMethod | null;
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
        /**
         * Search
         */
        search?: string | null;
    };
    url: '/orgs/{orgId}/transactions/totals';
};

export type GetTransactionTotalsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetTransactionTotalsError = GetTransactionTotalsErrors[keyof GetTransactionTotalsErrors];

export type GetTransactionTotalsResponses = {
    /**
     * Successful Response
     */
    200: TransactionTotals;
};

export type GetTransactionTotalsResponse = GetTransactionTotalsResponses[keyof GetTransactionTotalsResponses];

export type ExportTransactionsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * From
         */
        from?: string | null;
        /**
         * To
         */
        to?: string | null;
        /**
         * Type
         */
        type?: 'received' | 'sent' | 'between_members' | 'reversal' | null;
        /**
         * Method
         */
        method?: PaymentMethod | null;
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
        /**
         * Search
         */
        search?: string | null;
    };
    url: '/orgs/{orgId}/transactions.csv';
};

export type ExportTransactionsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ExportTransactionsError = ExportTransactionsErrors[keyof ExportTransactionsErrors];

export type ExportTransactionsResponses = {
    /**
     * Successful Response
     */
    200: string;
};

export type ExportTransactionsResponse = ExportTransactionsResponses[keyof ExportTransactionsResponses];

export type ListActivityData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Resource
         */
        resource?: string | null;
        /**
         * Actoruserid
         */
        actorUserId?: string | null;
    };
    url: '/orgs/{orgId}/activity';
};

export type ListActivityErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListActivityError = ListActivityErrors[keyof ListActivityErrors];

export type ListActivityResponses = {
    /**
     * Successful Response
     */
    200: PageActivityEntry;
};

export type ListActivityResponse = ListActivityResponses[keyof ListActivityResponses];

export type ListMembersData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Search
         */
        search?: string | null;
        /**
         * Status
         */
        status?: MembershipStatus | null;
    };
    url: '/orgs/{orgId}/members';
};

export type ListMembersErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListMembersError = ListMembersErrors[keyof ListMembersErrors];

export type ListMembersResponses = {
    /**
     * Successful Response
     */
    200: PageMemberSummary;
};

export type ListMembersResponse = ListMembersResponses[keyof ListMembersResponses];

export type AddMemberData = {
    body: MemberCreate;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/members';
};

export type AddMemberErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type AddMemberError = AddMemberErrors[keyof AddMemberErrors];

export type AddMemberResponses = {
    /**
     * Successful Response
     */
    201: MemberDetail;
};

export type AddMemberResponse = AddMemberResponses[keyof AddMemberResponses];

export type ApproveMembersData = {
    body: BulkApproval;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/members/approve';
};

export type ApproveMembersErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ApproveMembersError = ApproveMembersErrors[keyof ApproveMembersErrors];

export type ApproveMembersResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ApproveMembersResponse = ApproveMembersResponses[keyof ApproveMembersResponses];

export type GetMemberData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/members/{userId}';
};

export type GetMemberErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetMemberError = GetMemberErrors[keyof GetMemberErrors];

export type GetMemberResponses = {
    /**
     * Successful Response
     */
    200: MemberDetail;
};

export type GetMemberResponse = GetMemberResponses[keyof GetMemberResponses];

export type UpdateMemberData = {
    body: MemberUpdate;
    path: {
        /**
         * Userid
         */
        userId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/members/{userId}';
};

export type UpdateMemberErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type UpdateMemberError = UpdateMemberErrors[keyof UpdateMemberErrors];

export type UpdateMemberResponses = {
    /**
     * Successful Response
     */
    200: MemberDetail;
};

export type UpdateMemberResponse = UpdateMemberResponses[keyof UpdateMemberResponses];

export type ApproveMemberData = {
    /**
     * Body
     */
    body?: MemberApproval | null;
    path: {
        /**
         * Userid
         */
        userId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/members/{userId}/approve';
};

export type ApproveMemberErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ApproveMemberError = ApproveMemberErrors[keyof ApproveMemberErrors];

export type ApproveMemberResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ApproveMemberResponse = ApproveMemberResponses[keyof ApproveMemberResponses];

export type UnlinkMemberData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/members/{userId}/unlink';
};

export type UnlinkMemberErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type UnlinkMemberError = UnlinkMemberErrors[keyof UnlinkMemberErrors];

export type UnlinkMemberResponses = {
    /**
     * Successful Response
     */
    200: MemberDetail;
};

export type UnlinkMemberResponse = UnlinkMemberResponses[keyof UnlinkMemberResponses];

export type RejectMemberData = {
    body: MemberRejection;
    path: {
        /**
         * Userid
         */
        userId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/members/{userId}/reject';
};

export type RejectMemberErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type RejectMemberError = RejectMemberErrors[keyof RejectMemberErrors];

export type RejectMemberResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type RejectMemberResponse = RejectMemberResponses[keyof RejectMemberResponses];

export type DeactivateMemberData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/members/{userId}/deactivate';
};

export type DeactivateMemberErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type DeactivateMemberError = DeactivateMemberErrors[keyof DeactivateMemberErrors];

export type DeactivateMemberResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeactivateMemberResponse = DeactivateMemberResponses[keyof DeactivateMemberResponses];

export type ReactivateMemberData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/members/{userId}/reactivate';
};

export type ReactivateMemberErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ReactivateMemberError = ReactivateMemberErrors[keyof ReactivateMemberErrors];

export type ReactivateMemberResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type ReactivateMemberResponse = ReactivateMemberResponses[keyof ReactivateMemberResponses];

export type PromoteMemberData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/members/{userId}/promote';
};

export type PromoteMemberErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type PromoteMemberError = PromoteMemberErrors[keyof PromoteMemberErrors];

export type PromoteMemberResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type PromoteMemberResponse = PromoteMemberResponses[keyof PromoteMemberResponses];

export type DemoteMemberData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/members/{userId}/demote';
};

export type DemoteMemberErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type DemoteMemberError = DemoteMemberErrors[keyof DemoteMemberErrors];

export type DemoteMemberResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DemoteMemberResponse = DemoteMemberResponses[keyof DemoteMemberResponses];

export type ListEventsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * View
         */
        view?: 'today' | 'upcoming' | 'history' | 'requests' | null;
    };
    url: '/orgs/{orgId}/events';
};

export type ListEventsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListEventsError = ListEventsErrors[keyof ListEventsErrors];

export type ListEventsResponses = {
    /**
     * Successful Response
     */
    200: PageEventSummary;
};

export type ListEventsResponse = ListEventsResponses[keyof ListEventsResponses];

export type CreateEventData = {
    body: EventCreate;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/events';
};

export type CreateEventErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CreateEventError = CreateEventErrors[keyof CreateEventErrors];

export type CreateEventResponses = {
    /**
     * Successful Response
     */
    201: EventDetail;
};

export type CreateEventResponse = CreateEventResponses[keyof CreateEventResponses];

export type GetEventData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/events/{id}';
};

export type GetEventErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetEventError = GetEventErrors[keyof GetEventErrors];

export type GetEventResponses = {
    /**
     * Successful Response
     */
    200: EventDetail;
};

export type GetEventResponse = GetEventResponses[keyof GetEventResponses];

export type EditEventData = {
    body: EventEdit;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/events/{id}';
};

export type EditEventErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type EditEventError = EditEventErrors[keyof EditEventErrors];

export type EditEventResponses = {
    /**
     * Successful Response
     */
    200: EventDetail;
};

export type EditEventResponse = EditEventResponses[keyof EditEventResponses];

export type ApproveEventData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/events/{id}/approve';
};

export type ApproveEventErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ApproveEventError = ApproveEventErrors[keyof ApproveEventErrors];

export type ApproveEventResponses = {
    /**
     * Successful Response
     */
    200: EventDetail;
};

export type ApproveEventResponse = ApproveEventResponses[keyof ApproveEventResponses];

export type RejectEventData = {
    body: EventRejection;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/events/{id}/reject';
};

export type RejectEventErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type RejectEventError = RejectEventErrors[keyof RejectEventErrors];

export type RejectEventResponses = {
    /**
     * Successful Response
     */
    200: EventDetail;
};

export type RejectEventResponse = RejectEventResponses[keyof RejectEventResponses];

export type CancelEventData = {
    body?: EventCancellation;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/events/{id}/cancel';
};

export type CancelEventErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CancelEventError = CancelEventErrors[keyof CancelEventErrors];

export type CancelEventResponses = {
    /**
     * Successful Response
     */
    200: EventDetail;
};

export type CancelEventResponse = CancelEventResponses[keyof CancelEventResponses];

export type JoinEventData = {
    body?: EventReply;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/events/{id}/join';
};

export type JoinEventErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type JoinEventError = JoinEventErrors[keyof JoinEventErrors];

export type JoinEventResponses = {
    /**
     * Successful Response
     */
    200: EventDetail;
};

export type JoinEventResponse = JoinEventResponses[keyof JoinEventResponses];

export type LeaveEventData = {
    body?: EventReply;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/events/{id}/leave';
};

export type LeaveEventErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type LeaveEventError = LeaveEventErrors[keyof LeaveEventErrors];

export type LeaveEventResponses = {
    /**
     * Successful Response
     */
    200: EventDetail;
};

export type LeaveEventResponse = LeaveEventResponses[keyof LeaveEventResponses];

export type MarkAttendanceData = {
    body: AttendanceUpdate;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/events/{id}/attendance';
};

export type MarkAttendanceErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type MarkAttendanceError = MarkAttendanceErrors[keyof MarkAttendanceErrors];

export type MarkAttendanceResponses = {
    /**
     * Successful Response
     */
    200: AttendanceResult;
};

export type MarkAttendanceResponse = MarkAttendanceResponses[keyof MarkAttendanceResponses];

export type GetParticipationData = {
    body?: never;
    path: {
        /**
         * Userid
         */
        userId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/orgs/{orgId}/members/{userId}/participation';
};

export type GetParticipationErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetParticipationError = GetParticipationErrors[keyof GetParticipationErrors];

export type GetParticipationResponses = {
    /**
     * Successful Response
     */
    200: Participation;
};

export type GetParticipationResponse = GetParticipationResponses[keyof GetParticipationResponses];

export type ListSchedulesData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/orgs/{orgId}/schedules';
};

export type ListSchedulesErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListSchedulesError = ListSchedulesErrors[keyof ListSchedulesErrors];

export type ListSchedulesResponses = {
    /**
     * Successful Response
     */
    200: PageScheduleSummary;
};

export type ListSchedulesResponse = ListSchedulesResponses[keyof ListSchedulesResponses];

export type CreateScheduleData = {
    body: ScheduleCreate;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/schedules';
};

export type CreateScheduleErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CreateScheduleError = CreateScheduleErrors[keyof CreateScheduleErrors];

export type CreateScheduleResponses = {
    /**
     * Successful Response
     */
    201: ScheduleDetail;
};

export type CreateScheduleResponse = CreateScheduleResponses[keyof CreateScheduleResponses];

export type PreviewScheduleData = {
    body: ScheduleDraft;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/schedules/preview';
};

export type PreviewScheduleErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type PreviewScheduleError = PreviewScheduleErrors[keyof PreviewScheduleErrors];

export type PreviewScheduleResponses = {
    /**
     * Successful Response
     */
    200: SchedulePreview;
};

export type PreviewScheduleResponse = PreviewScheduleResponses[keyof PreviewScheduleResponses];

export type GetScheduleData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/schedules/{id}';
};

export type GetScheduleErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetScheduleError = GetScheduleErrors[keyof GetScheduleErrors];

export type GetScheduleResponses = {
    /**
     * Successful Response
     */
    200: ScheduleDetail;
};

export type GetScheduleResponse = GetScheduleResponses[keyof GetScheduleResponses];

export type UpdateScheduleData = {
    body: ScheduleUpdate;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/schedules/{id}';
};

export type UpdateScheduleErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type UpdateScheduleError = UpdateScheduleErrors[keyof UpdateScheduleErrors];

export type UpdateScheduleResponses = {
    /**
     * Successful Response
     */
    200: ScheduleDetail;
};

export type UpdateScheduleResponse = UpdateScheduleResponses[keyof UpdateScheduleResponses];

export type PreviewScheduleUpdateData = {
    body: ScheduleUpdate;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/schedules/{id}/preview';
};

export type PreviewScheduleUpdateErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type PreviewScheduleUpdateError = PreviewScheduleUpdateErrors[keyof PreviewScheduleUpdateErrors];

export type PreviewScheduleUpdateResponses = {
    /**
     * Successful Response
     */
    200: SchedulePreview;
};

export type PreviewScheduleUpdateResponse = PreviewScheduleUpdateResponses[keyof PreviewScheduleUpdateResponses];

export type ListSchedulePeriodsData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/orgs/{orgId}/schedules/{id}/periods';
};

export type ListSchedulePeriodsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListSchedulePeriodsError = ListSchedulePeriodsErrors[keyof ListSchedulePeriodsErrors];

export type ListSchedulePeriodsResponses = {
    /**
     * Successful Response
     */
    200: PageBilledPeriod;
};

export type ListSchedulePeriodsResponse = ListSchedulePeriodsResponses[keyof ListSchedulePeriodsResponses];

export type PauseScheduleData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/schedules/{id}/pause';
};

export type PauseScheduleErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type PauseScheduleError = PauseScheduleErrors[keyof PauseScheduleErrors];

export type PauseScheduleResponses = {
    /**
     * Successful Response
     */
    200: ScheduleDetail;
};

export type PauseScheduleResponse = PauseScheduleResponses[keyof PauseScheduleResponses];

export type ResumeScheduleData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/schedules/{id}/resume';
};

export type ResumeScheduleErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ResumeScheduleError = ResumeScheduleErrors[keyof ResumeScheduleErrors];

export type ResumeScheduleResponses = {
    /**
     * Successful Response
     */
    200: ScheduleDetail;
};

export type ResumeScheduleResponse = ResumeScheduleResponses[keyof ResumeScheduleResponses];

export type EndScheduleData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/schedules/{id}/end';
};

export type EndScheduleErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type EndScheduleError = EndScheduleErrors[keyof EndScheduleErrors];

export type EndScheduleResponses = {
    /**
     * Successful Response
     */
    200: ScheduleDetail;
};

export type EndScheduleResponse = EndScheduleResponses[keyof EndScheduleResponses];

export type GetCashBookTotalsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/cash-book';
};

export type GetCashBookTotalsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetCashBookTotalsError = GetCashBookTotalsErrors[keyof GetCashBookTotalsErrors];

export type GetCashBookTotalsResponses = {
    /**
     * Successful Response
     */
    200: CashBookTotals;
};

export type GetCashBookTotalsResponse = GetCashBookTotalsResponses[keyof GetCashBookTotalsResponses];

export type ListMovementsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Account
         */
        account?: CashAccount | null;
    };
    url: '/orgs/{orgId}/cash-book/movements';
};

export type ListMovementsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListMovementsError = ListMovementsErrors[keyof ListMovementsErrors];

export type ListMovementsResponses = {
    /**
     * Successful Response
     */
    200: PageMovement;
};

export type ListMovementsResponse = ListMovementsResponses[keyof ListMovementsResponses];

export type CreateCashEntryData = {
    body: CashEntryCreate;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/cash-entries';
};

export type CreateCashEntryErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CreateCashEntryError = CreateCashEntryErrors[keyof CreateCashEntryErrors];

export type CreateCashEntryResponses = {
    /**
     * Successful Response
     */
    201: CashEntryDetail;
};

export type CreateCashEntryResponse = CreateCashEntryResponses[keyof CreateCashEntryResponses];

export type GetCashEntryData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/cash-entries/{id}';
};

export type GetCashEntryErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetCashEntryError = GetCashEntryErrors[keyof GetCashEntryErrors];

export type GetCashEntryResponses = {
    /**
     * Successful Response
     */
    200: CashEntryDetail;
};

export type GetCashEntryResponse = GetCashEntryResponses[keyof GetCashEntryResponses];

export type ReverseCashEntryData = {
    body: CashEntryReversal;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/cash-entries/{id}/reverse';
};

export type ReverseCashEntryErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ReverseCashEntryError = ReverseCashEntryErrors[keyof ReverseCashEntryErrors];

export type ReverseCashEntryResponses = {
    /**
     * Successful Response
     */
    200: CashEntryDetail;
};

export type ReverseCashEntryResponse = ReverseCashEntryResponses[keyof ReverseCashEntryResponses];

export type ListMemberSavingsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Search
         */
        search?: string | null;
    };
    url: '/orgs/{orgId}/savings';
};

export type ListMemberSavingsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListMemberSavingsError = ListMemberSavingsErrors[keyof ListMemberSavingsErrors];

export type ListMemberSavingsResponses = {
    /**
     * Successful Response
     */
    200: PageMemberSavings;
};

export type ListMemberSavingsResponse = ListMemberSavingsResponses[keyof ListMemberSavingsResponses];

export type ListOpeningSavingsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
    };
    url: '/orgs/{orgId}/savings/opening';
};

export type ListOpeningSavingsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListOpeningSavingsError = ListOpeningSavingsErrors[keyof ListOpeningSavingsErrors];

export type ListOpeningSavingsResponses = {
    /**
     * Successful Response
     */
    200: PageCashEntryDetail;
};

export type ListOpeningSavingsResponse = ListOpeningSavingsResponses[keyof ListOpeningSavingsResponses];

export type GetCollectionsReportData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * From
         */
        from: string;
        /**
         * To
         */
        to: string;
    };
    url: '/orgs/{orgId}/reports/collections';
};

export type GetCollectionsReportErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetCollectionsReportError = GetCollectionsReportErrors[keyof GetCollectionsReportErrors];

export type GetCollectionsReportResponses = {
    /**
     * Successful Response
     */
    200: CollectionsReport;
};

export type GetCollectionsReportResponse = GetCollectionsReportResponses[keyof GetCollectionsReportResponses];

export type GetArrearsReportData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Date
         */
        date: string;
    };
    url: '/orgs/{orgId}/reports/arrears';
};

export type GetArrearsReportErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetArrearsReportError = GetArrearsReportErrors[keyof GetArrearsReportErrors];

export type GetArrearsReportResponses = {
    /**
     * Successful Response
     */
    200: ArrearsReport;
};

export type GetArrearsReportResponse = GetArrearsReportResponses[keyof GetArrearsReportResponses];

export type GetLoansReportData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Date
         */
        date: string;
    };
    url: '/orgs/{orgId}/reports/loans';
};

export type GetLoansReportErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetLoansReportError = GetLoansReportErrors[keyof GetLoansReportErrors];

export type GetLoansReportResponses = {
    /**
     * Successful Response
     */
    200: LoansReport;
};

export type GetLoansReportResponse = GetLoansReportResponses[keyof GetLoansReportResponses];

export type GetReceiptsAndPaymentsReportData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * From
         */
        from: string;
        /**
         * To
         */
        to: string;
    };
    url: '/orgs/{orgId}/reports/receipts-and-payments';
};

export type GetReceiptsAndPaymentsReportErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetReceiptsAndPaymentsReportError = GetReceiptsAndPaymentsReportErrors[keyof GetReceiptsAndPaymentsReportErrors];

export type GetReceiptsAndPaymentsReportResponses = {
    /**
     * Successful Response
     */
    200: ReceiptsAndPaymentsReport;
};

export type GetReceiptsAndPaymentsReportResponse = GetReceiptsAndPaymentsReportResponses[keyof GetReceiptsAndPaymentsReportResponses];

export type GetBalanceSheetData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Date
         */
        date: string;
    };
    url: '/orgs/{orgId}/reports/balance-sheet';
};

export type GetBalanceSheetErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetBalanceSheetError = GetBalanceSheetErrors[keyof GetBalanceSheetErrors];

export type GetBalanceSheetResponses = {
    /**
     * Successful Response
     */
    200: BalanceSheet;
};

export type GetBalanceSheetResponse = GetBalanceSheetResponses[keyof GetBalanceSheetResponses];

export type GetAttendanceReportData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * From
         */
        from: string;
        /**
         * To
         */
        to: string;
    };
    url: '/orgs/{orgId}/reports/attendance';
};

export type GetAttendanceReportErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetAttendanceReportError = GetAttendanceReportErrors[keyof GetAttendanceReportErrors];

export type GetAttendanceReportResponses = {
    /**
     * Successful Response
     */
    200: AttendanceReport;
};

export type GetAttendanceReportResponse = GetAttendanceReportResponses[keyof GetAttendanceReportResponses];

export type ListMemberAttendanceData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * From
         */
        from: string;
        /**
         * To
         */
        to: string;
    };
    url: '/orgs/{orgId}/reports/attendance/members';
};

export type ListMemberAttendanceErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListMemberAttendanceError = ListMemberAttendanceErrors[keyof ListMemberAttendanceErrors];

export type ListMemberAttendanceResponses = {
    /**
     * Successful Response
     */
    200: PageMemberAttendance;
};

export type ListMemberAttendanceResponse = ListMemberAttendanceResponses[keyof ListMemberAttendanceResponses];

export type ExportCollectionsReportData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Language
         */
        language?: 'en' | 'hi';
        /**
         * From
         */
        from: string;
        /**
         * To
         */
        to: string;
    };
    url: '/orgs/{orgId}/reports/collections.csv';
};

export type ExportCollectionsReportErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ExportCollectionsReportError = ExportCollectionsReportErrors[keyof ExportCollectionsReportErrors];

export type ExportCollectionsReportResponses = {
    /**
     * Successful Response
     */
    200: string;
};

export type ExportCollectionsReportResponse = ExportCollectionsReportResponses[keyof ExportCollectionsReportResponses];

export type ExportArrearsReportData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Language
         */
        language?: 'en' | 'hi';
        /**
         * Date
         */
        date: string;
    };
    url: '/orgs/{orgId}/reports/arrears.csv';
};

export type ExportArrearsReportErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ExportArrearsReportError = ExportArrearsReportErrors[keyof ExportArrearsReportErrors];

export type ExportArrearsReportResponses = {
    /**
     * Successful Response
     */
    200: string;
};

export type ExportArrearsReportResponse = ExportArrearsReportResponses[keyof ExportArrearsReportResponses];

export type ExportLoansReportData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Language
         */
        language?: 'en' | 'hi';
        /**
         * Date
         */
        date: string;
    };
    url: '/orgs/{orgId}/reports/loans.csv';
};

export type ExportLoansReportErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ExportLoansReportError = ExportLoansReportErrors[keyof ExportLoansReportErrors];

export type ExportLoansReportResponses = {
    /**
     * Successful Response
     */
    200: string;
};

export type ExportLoansReportResponse = ExportLoansReportResponses[keyof ExportLoansReportResponses];

export type ExportReceiptsAndPaymentsReportData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Language
         */
        language?: 'en' | 'hi';
        /**
         * From
         */
        from: string;
        /**
         * To
         */
        to: string;
    };
    url: '/orgs/{orgId}/reports/receipts-and-payments.csv';
};

export type ExportReceiptsAndPaymentsReportErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ExportReceiptsAndPaymentsReportError = ExportReceiptsAndPaymentsReportErrors[keyof ExportReceiptsAndPaymentsReportErrors];

export type ExportReceiptsAndPaymentsReportResponses = {
    /**
     * Successful Response
     */
    200: string;
};

export type ExportReceiptsAndPaymentsReportResponse = ExportReceiptsAndPaymentsReportResponses[keyof ExportReceiptsAndPaymentsReportResponses];

export type ExportBalanceSheetData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Language
         */
        language?: 'en' | 'hi';
        /**
         * Date
         */
        date: string;
    };
    url: '/orgs/{orgId}/reports/balance-sheet.csv';
};

export type ExportBalanceSheetErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ExportBalanceSheetError = ExportBalanceSheetErrors[keyof ExportBalanceSheetErrors];

export type ExportBalanceSheetResponses = {
    /**
     * Successful Response
     */
    200: string;
};

export type ExportBalanceSheetResponse = ExportBalanceSheetResponses[keyof ExportBalanceSheetResponses];

export type ExportAttendanceReportData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Language
         */
        language?: 'en' | 'hi';
        /**
         * From
         */
        from: string;
        /**
         * To
         */
        to: string;
    };
    url: '/orgs/{orgId}/reports/attendance.csv';
};

export type ExportAttendanceReportErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ExportAttendanceReportError = ExportAttendanceReportErrors[keyof ExportAttendanceReportErrors];

export type ExportAttendanceReportResponses = {
    /**
     * Successful Response
     */
    200: string;
};

export type ExportAttendanceReportResponse = ExportAttendanceReportResponses[keyof ExportAttendanceReportResponses];

export type GetPassbookData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
        /**
         * From
         */
        from?: string | null;
        /**
         * To
         */
        to?: string | null;
    };
    url: '/orgs/{orgId}/passbook';
};

export type GetPassbookErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetPassbookError = GetPassbookErrors[keyof GetPassbookErrors];

export type GetPassbookResponses = {
    /**
     * Successful Response
     */
    200: Passbook;
};

export type GetPassbookResponse = GetPassbookResponses[keyof GetPassbookResponses];

export type ExportPassbookCsvData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Language
         */
        language?: 'en' | 'hi';
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
        /**
         * From
         */
        from?: string | null;
        /**
         * To
         */
        to?: string | null;
    };
    url: '/orgs/{orgId}/passbook.csv';
};

export type ExportPassbookCsvErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ExportPassbookCsvError = ExportPassbookCsvErrors[keyof ExportPassbookCsvErrors];

export type ExportPassbookCsvResponses = {
    /**
     * Successful Response
     */
    200: Blob | File;
};

export type ExportPassbookCsvResponse = ExportPassbookCsvResponses[keyof ExportPassbookCsvResponses];

export type ExportPassbookPdfData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Language
         */
        language?: 'en' | 'hi';
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
        /**
         * From
         */
        from?: string | null;
        /**
         * To
         */
        to?: string | null;
    };
    url: '/orgs/{orgId}/passbook.pdf';
};

export type ExportPassbookPdfErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ExportPassbookPdfError = ExportPassbookPdfErrors[keyof ExportPassbookPdfErrors];

export type ExportPassbookPdfResponses = {
    /**
     * Successful Response
     */
    200: Blob | File;
};

export type ExportPassbookPdfResponse = ExportPassbookPdfResponses[keyof ExportPassbookPdfResponses];

export type ExportAnnualStatementData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Language
         */
        language?: 'en' | 'hi';
        /**
         * From
         */
        from: string;
        /**
         * To
         */
        to: string;
    };
    url: '/orgs/{orgId}/reports/annual-statement.pdf';
};

export type ExportAnnualStatementErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ExportAnnualStatementError = ExportAnnualStatementErrors[keyof ExportAnnualStatementErrors];

export type ExportAnnualStatementResponses = {
    /**
     * Successful Response
     */
    200: Blob | File;
};

export type ExportAnnualStatementResponse = ExportAnnualStatementResponses[keyof ExportAnnualStatementResponses];

export type PreviewMemberImportData = {
    body: BodyPreviewMemberImport;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/member-imports/preview';
};

export type PreviewMemberImportErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type PreviewMemberImportError = PreviewMemberImportErrors[keyof PreviewMemberImportErrors];

export type PreviewMemberImportResponses = {
    /**
     * Successful Response
     */
    200: MemberImportPreview;
};

export type PreviewMemberImportResponse = PreviewMemberImportResponses[keyof PreviewMemberImportResponses];

export type ImportMembersData = {
    body: BodyImportMembers;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query: {
        /**
         * Asofdate
         */
        asOfDate: string;
        arrearsCategory?: DueCategory;
        /**
         * Fingerprint
         */
        fingerprint?: string | null;
    };
    url: '/orgs/{orgId}/member-imports';
};

export type ImportMembersErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ImportMembersError = ImportMembersErrors[keyof ImportMembersErrors];

export type ImportMembersResponses = {
    /**
     * Successful Response
     */
    200: ImportTotals;
};

export type ImportMembersResponse = ImportMembersResponses[keyof ImportMembersResponses];

export type GetMemberImportProgressData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/member-imports/progress';
};

export type GetMemberImportProgressErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetMemberImportProgressError = GetMemberImportProgressErrors[keyof GetMemberImportProgressErrors];

export type GetMemberImportProgressResponses = {
    /**
     * Successful Response
     */
    200: ImportProgress;
};

export type GetMemberImportProgressResponse = GetMemberImportProgressResponses[keyof GetMemberImportProgressResponses];

export type DownloadMemberTemplateData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Language
         */
        language?: 'en' | 'hi';
    };
    url: '/orgs/{orgId}/member-imports/template.csv';
};

export type DownloadMemberTemplateErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type DownloadMemberTemplateError = DownloadMemberTemplateErrors[keyof DownloadMemberTemplateErrors];

export type DownloadMemberTemplateResponses = {
    /**
     * Successful Response
     */
    200: string;
};

export type DownloadMemberTemplateResponse = DownloadMemberTemplateResponses[keyof DownloadMemberTemplateResponses];

export type ParseStatementData = {
    body: {
        file: Blob | File;
    };
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/bank-statement/parse';
};

export type ParseStatementErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ParseStatementError = ParseStatementErrors[keyof ParseStatementErrors];

export type ParseStatementResponses = {
    /**
     * Successful Response
     */
    200: ParsedStatement;
};

export type ParseStatementResponse = ParseStatementResponses[keyof ParseStatementResponses];

export type MatchStatementData = {
    body: Statement;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/bank-statement/match';
};

export type MatchStatementErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type MatchStatementError = MatchStatementErrors[keyof MatchStatementErrors];

export type MatchStatementResponses = {
    /**
     * Successful Response
     */
    200: MatchReport;
};

export type MatchStatementResponse = MatchStatementResponses[keyof MatchStatementResponses];

export type VerifyMatchesData = {
    body: MatchVerification;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/bank-statement/verify';
};

export type VerifyMatchesErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type VerifyMatchesError = VerifyMatchesErrors[keyof VerifyMatchesErrors];

export type VerifyMatchesResponses = {
    /**
     * Successful Response
     */
    200: MatchVerificationResult;
};

export type VerifyMatchesResponse = VerifyMatchesResponses[keyof VerifyMatchesResponses];

export type RecordCreditData = {
    body: CreditRecording;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/bank-statement/record';
};

export type RecordCreditErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type RecordCreditError = RecordCreditErrors[keyof RecordCreditErrors];

export type RecordCreditResponses = {
    /**
     * Successful Response
     */
    200: MatchOutcome;
};

export type RecordCreditResponse = RecordCreditResponses[keyof RecordCreditResponses];

export type ConfirmCreditData = {
    body: CreditConfirmation;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/bank-statement/confirm';
};

export type ConfirmCreditErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ConfirmCreditError = ConfirmCreditErrors[keyof ConfirmCreditErrors];

export type ConfirmCreditResponses = {
    /**
     * Successful Response
     */
    200: MatchOutcome;
};

export type ConfirmCreditResponse = ConfirmCreditResponses[keyof ConfirmCreditResponses];

export type ListLoansData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * State
         */
        state?: 'pending' | 'active' | 'overdue' | 'ended' | null;
    };
    url: '/orgs/{orgId}/loans';
};

export type ListLoansErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListLoansError = ListLoansErrors[keyof ListLoansErrors];

export type ListLoansResponses = {
    /**
     * Successful Response
     */
    200: PageLoanSummary;
};

export type ListLoansResponse = ListLoansResponses[keyof ListLoansResponses];

export type CreateLoanData = {
    body: LoanCreate;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/loans';
};

export type CreateLoanErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CreateLoanError = CreateLoanErrors[keyof CreateLoanErrors];

export type CreateLoanResponses = {
    /**
     * Successful Response
     */
    201: LoanDetail;
};

export type CreateLoanResponse = CreateLoanResponses[keyof CreateLoanResponses];

export type PreviewLoanData = {
    body: LoanDraft;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/loans/preview';
};

export type PreviewLoanErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type PreviewLoanError = PreviewLoanErrors[keyof PreviewLoanErrors];

export type PreviewLoanResponses = {
    /**
     * Successful Response
     */
    200: LoanPreview;
};

export type PreviewLoanResponse = PreviewLoanResponses[keyof PreviewLoanResponses];

export type GetLoanTotalsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Memberuserid
         */
        memberUserId?: string | null;
    };
    url: '/orgs/{orgId}/loans/totals';
};

export type GetLoanTotalsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetLoanTotalsError = GetLoanTotalsErrors[keyof GetLoanTotalsErrors];

export type GetLoanTotalsResponses = {
    /**
     * Successful Response
     */
    200: LoanTotals;
};

export type GetLoanTotalsResponse = GetLoanTotalsResponses[keyof GetLoanTotalsResponses];

export type GetBorrowerStandingData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/loans/borrowers/{id}';
};

export type GetBorrowerStandingErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetBorrowerStandingError = GetBorrowerStandingErrors[keyof GetBorrowerStandingErrors];

export type GetBorrowerStandingResponses = {
    /**
     * Successful Response
     */
    200: BorrowerStanding;
};

export type GetBorrowerStandingResponse = GetBorrowerStandingResponses[keyof GetBorrowerStandingResponses];

export type GetLoanData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/loans/{id}';
};

export type GetLoanErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetLoanError = GetLoanErrors[keyof GetLoanErrors];

export type GetLoanResponses = {
    /**
     * Successful Response
     */
    200: LoanDetail;
};

export type GetLoanResponse = GetLoanResponses[keyof GetLoanResponses];

export type ApproveLoanData = {
    body: LoanApproval;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/loans/{id}/approve';
};

export type ApproveLoanErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ApproveLoanError = ApproveLoanErrors[keyof ApproveLoanErrors];

export type ApproveLoanResponses = {
    /**
     * Successful Response
     */
    200: LoanDetail;
};

export type ApproveLoanResponse = ApproveLoanResponses[keyof ApproveLoanResponses];

export type RejectLoanData = {
    body: LoanRejection;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/loans/{id}/reject';
};

export type RejectLoanErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type RejectLoanError = RejectLoanErrors[keyof RejectLoanErrors];

export type RejectLoanResponses = {
    /**
     * Successful Response
     */
    200: LoanDetail;
};

export type RejectLoanResponse = RejectLoanResponses[keyof RejectLoanResponses];

export type AcceptLoanData = {
    body: LoanDecision;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/loans/{id}/accept';
};

export type AcceptLoanErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type AcceptLoanError = AcceptLoanErrors[keyof AcceptLoanErrors];

export type AcceptLoanResponses = {
    /**
     * Successful Response
     */
    200: LoanDetail;
};

export type AcceptLoanResponse = AcceptLoanResponses[keyof AcceptLoanResponses];

export type CancelLoanData = {
    body: LoanCancellation;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/loans/{id}/cancel';
};

export type CancelLoanErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CancelLoanError = CancelLoanErrors[keyof CancelLoanErrors];

export type CancelLoanResponses = {
    /**
     * Successful Response
     */
    200: LoanDetail;
};

export type CancelLoanResponse = CancelLoanResponses[keyof CancelLoanResponses];

export type PreviewLoanPrepaymentData = {
    body: PrepaymentDraft;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/loans/{id}/prepayments/preview';
};

export type PreviewLoanPrepaymentErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type PreviewLoanPrepaymentError = PreviewLoanPrepaymentErrors[keyof PreviewLoanPrepaymentErrors];

export type PreviewLoanPrepaymentResponses = {
    /**
     * Successful Response
     */
    200: PrepaymentPreview;
};

export type PreviewLoanPrepaymentResponse = PreviewLoanPrepaymentResponses[keyof PreviewLoanPrepaymentResponses];

export type PrepayLoanData = {
    body: PrepaymentCreate;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/loans/{id}/prepayments';
};

export type PrepayLoanErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type PrepayLoanError = PrepayLoanErrors[keyof PrepayLoanErrors];

export type PrepayLoanResponses = {
    /**
     * Successful Response
     */
    201: LoanDetail;
};

export type PrepayLoanResponse = PrepayLoanResponses[keyof PrepayLoanResponses];

export type CancelLoanPrepaymentData = {
    body: PrepaymentCancellation;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/loans/{id}/prepayments/cancel';
};

export type CancelLoanPrepaymentErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CancelLoanPrepaymentError = CancelLoanPrepaymentErrors[keyof CancelLoanPrepaymentErrors];

export type CancelLoanPrepaymentResponses = {
    /**
     * Successful Response
     */
    200: LoanDetail;
};

export type CancelLoanPrepaymentResponse = CancelLoanPrepaymentResponses[keyof CancelLoanPrepaymentResponses];

export type WriteOffLoanData = {
    body: LoanWriteOff;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/loans/{id}/write-off';
};

export type WriteOffLoanErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type WriteOffLoanError = WriteOffLoanErrors[keyof WriteOffLoanErrors];

export type WriteOffLoanResponses = {
    /**
     * Successful Response
     */
    200: LoanDetail;
};

export type WriteOffLoanResponse = WriteOffLoanResponses[keyof WriteOffLoanResponses];

export type ListChitsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Status
         */
        status?: ChitStatus | null;
    };
    url: '/orgs/{orgId}/chits';
};

export type ListChitsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListChitsError = ListChitsErrors[keyof ListChitsErrors];

export type ListChitsResponses = {
    /**
     * Successful Response
     */
    200: PageChitSummary;
};

export type ListChitsResponse = ListChitsResponses[keyof ListChitsResponses];

export type CreateChitData = {
    body: ChitCreate;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chits';
};

export type CreateChitErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CreateChitError = CreateChitErrors[keyof CreateChitErrors];

export type CreateChitResponses = {
    /**
     * Successful Response
     */
    201: ChitDetail;
};

export type CreateChitResponse = CreateChitResponses[keyof CreateChitResponses];

export type PreviewChitData = {
    body: ChitTerms;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chits/preview';
};

export type PreviewChitErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type PreviewChitError = PreviewChitErrors[keyof PreviewChitErrors];

export type PreviewChitResponses = {
    /**
     * Successful Response
     */
    200: ChitPreview;
};

export type PreviewChitResponse = PreviewChitResponses[keyof PreviewChitResponses];

export type DiscardChitData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chits/{id}';
};

export type DiscardChitErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type DiscardChitError = DiscardChitErrors[keyof DiscardChitErrors];

export type DiscardChitResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DiscardChitResponse = DiscardChitResponses[keyof DiscardChitResponses];

export type GetChitData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chits/{id}';
};

export type GetChitErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetChitError = GetChitErrors[keyof GetChitErrors];

export type GetChitResponses = {
    /**
     * Successful Response
     */
    200: ChitDetail;
};

export type GetChitResponse = GetChitResponses[keyof GetChitResponses];

export type UpdateChitData = {
    body: ChitUpdate;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chits/{id}';
};

export type UpdateChitErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type UpdateChitError = UpdateChitErrors[keyof UpdateChitErrors];

export type UpdateChitResponses = {
    /**
     * Successful Response
     */
    200: ChitDetail;
};

export type UpdateChitResponse = UpdateChitResponses[keyof UpdateChitResponses];

export type AssignChitTicketsData = {
    body: ChitAssignment;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chits/{id}/tickets';
};

export type AssignChitTicketsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type AssignChitTicketsError = AssignChitTicketsErrors[keyof AssignChitTicketsErrors];

export type AssignChitTicketsResponses = {
    /**
     * Successful Response
     */
    200: ChitDetail;
};

export type AssignChitTicketsResponse = AssignChitTicketsResponses[keyof AssignChitTicketsResponses];

export type StartChitData = {
    body: ChitStart;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chits/{id}/start';
};

export type StartChitErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type StartChitError = StartChitErrors[keyof StartChitErrors];

export type StartChitResponses = {
    /**
     * Successful Response
     */
    200: ChitDetail;
};

export type StartChitResponse = StartChitResponses[keyof StartChitResponses];

export type FinishChitData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chits/{id}/finish';
};

export type FinishChitErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type FinishChitError = FinishChitErrors[keyof FinishChitErrors];

export type FinishChitResponses = {
    /**
     * Successful Response
     */
    200: ChitDetail;
};

export type FinishChitResponse = FinishChitResponses[keyof FinishChitResponses];

export type PreviewChitAuctionData = {
    body: ChitBid;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chits/{id}/auctions/preview';
};

export type PreviewChitAuctionErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type PreviewChitAuctionError = PreviewChitAuctionErrors[keyof PreviewChitAuctionErrors];

export type PreviewChitAuctionResponses = {
    /**
     * Successful Response
     */
    200: ChitAuctionPreview;
};

export type PreviewChitAuctionResponse = PreviewChitAuctionResponses[keyof PreviewChitAuctionResponses];

export type RecordChitAuctionData = {
    body: ChitAuctionCreate;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chits/{id}/auctions';
};

export type RecordChitAuctionErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type RecordChitAuctionError = RecordChitAuctionErrors[keyof RecordChitAuctionErrors];

export type RecordChitAuctionResponses = {
    /**
     * Successful Response
     */
    201: ChitDetail;
};

export type RecordChitAuctionResponse = RecordChitAuctionResponses[keyof RecordChitAuctionResponses];

export type CorrectChitAuctionData = {
    body: ChitAuctionCorrection;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chit-auctions/{id}/correct';
};

export type CorrectChitAuctionErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CorrectChitAuctionError = CorrectChitAuctionErrors[keyof CorrectChitAuctionErrors];

export type CorrectChitAuctionResponses = {
    /**
     * Successful Response
     */
    200: ChitDetail;
};

export type CorrectChitAuctionResponse = CorrectChitAuctionResponses[keyof CorrectChitAuctionResponses];

export type GetChitTicketData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chit-tickets/{id}';
};

export type GetChitTicketErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetChitTicketError = GetChitTicketErrors[keyof GetChitTicketErrors];

export type GetChitTicketResponses = {
    /**
     * Successful Response
     */
    200: ChitTicketDetail;
};

export type GetChitTicketResponse = GetChitTicketResponses[keyof GetChitTicketResponses];

export type TransferChitTicketData = {
    body: ChitTransfer;
    path: {
        /**
         * Id
         */
        id: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/chit-tickets/{id}/transfer';
};

export type TransferChitTicketErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type TransferChitTicketError = TransferChitTicketErrors[keyof TransferChitTicketErrors];

export type TransferChitTicketResponses = {
    /**
     * Successful Response
     */
    200: ChitTicketDetail;
};

export type TransferChitTicketResponse = TransferChitTicketResponses[keyof TransferChitTicketResponses];

export type ListContractsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/contracts';
};

export type ListContractsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListContractsError = ListContractsErrors[keyof ListContractsErrors];

export type ListContractsResponses = {
    /**
     * Successful Response
     */
    200: ContractList;
};

export type ListContractsResponse = ListContractsResponses[keyof ListContractsResponses];

export type GetOrganizationSettingsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/settings';
};

export type GetOrganizationSettingsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetOrganizationSettingsError = GetOrganizationSettingsErrors[keyof GetOrganizationSettingsErrors];

export type GetOrganizationSettingsResponses = {
    /**
     * Successful Response
     */
    200: OrganizationSettings;
};

export type GetOrganizationSettingsResponse = GetOrganizationSettingsResponses[keyof GetOrganizationSettingsResponses];

export type UpdateOrganizationSettingsData = {
    body: SettingsUpdate;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/settings';
};

export type UpdateOrganizationSettingsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type UpdateOrganizationSettingsError = UpdateOrganizationSettingsErrors[keyof UpdateOrganizationSettingsErrors];

export type UpdateOrganizationSettingsResponses = {
    /**
     * Successful Response
     */
    200: OrganizationSettings;
};

export type UpdateOrganizationSettingsResponse = UpdateOrganizationSettingsResponses[keyof UpdateOrganizationSettingsResponses];

export type RegenerateJoinCodeData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/join-code';
};

export type RegenerateJoinCodeErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type RegenerateJoinCodeError = RegenerateJoinCodeErrors[keyof RegenerateJoinCodeErrors];

export type RegenerateJoinCodeResponses = {
    /**
     * Successful Response
     */
    200: OrganizationSettings;
};

export type RegenerateJoinCodeResponse = RegenerateJoinCodeResponses[keyof RegenerateJoinCodeResponses];

export type GetPlanData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/plan';
};

export type GetPlanErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetPlanError = GetPlanErrors[keyof GetPlanErrors];

export type GetPlanResponses = {
    /**
     * Successful Response
     */
    200: PlanStatus;
};

export type GetPlanResponse = GetPlanResponses[keyof GetPlanResponses];

export type RedeemPlanReceiptData = {
    body: PlanReceipt;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/plan';
};

export type RedeemPlanReceiptErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type RedeemPlanReceiptError = RedeemPlanReceiptErrors[keyof RedeemPlanReceiptErrors];

export type RedeemPlanReceiptResponses = {
    /**
     * Successful Response
     */
    200: PlanStatus;
};

export type RedeemPlanReceiptResponse = RedeemPlanReceiptResponses[keyof RedeemPlanReceiptResponses];

export type ListOwnTicketsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Status
         */
        status?: TicketStatus | null;
    };
    url: '/me/tickets';
};

export type ListOwnTicketsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListOwnTicketsError = ListOwnTicketsErrors[keyof ListOwnTicketsErrors];

export type ListOwnTicketsResponses = {
    /**
     * Successful Response
     */
    200: PageTicketSummary;
};

export type ListOwnTicketsResponse = ListOwnTicketsResponses[keyof ListOwnTicketsResponses];

export type CreateTicketData = {
    body: TicketCreate;
    path?: never;
    query?: never;
    url: '/me/tickets';
};

export type CreateTicketErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CreateTicketError = CreateTicketErrors[keyof CreateTicketErrors];

export type CreateTicketResponses = {
    /**
     * Successful Response
     */
    201: TicketDetail;
};

export type CreateTicketResponse = CreateTicketResponses[keyof CreateTicketResponses];

export type GetOwnTicketData = {
    body?: never;
    path: {
        /**
         * Ticketid
         */
        ticketId: string;
    };
    query?: never;
    url: '/me/tickets/{ticketId}';
};

export type GetOwnTicketErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetOwnTicketError = GetOwnTicketErrors[keyof GetOwnTicketErrors];

export type GetOwnTicketResponses = {
    /**
     * Successful Response
     */
    200: TicketDetail;
};

export type GetOwnTicketResponse = GetOwnTicketResponses[keyof GetOwnTicketResponses];

export type ReplyToOwnTicketData = {
    body: TicketReplyCreate;
    path: {
        /**
         * Ticketid
         */
        ticketId: string;
    };
    query?: never;
    url: '/me/tickets/{ticketId}/replies';
};

export type ReplyToOwnTicketErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ReplyToOwnTicketError = ReplyToOwnTicketErrors[keyof ReplyToOwnTicketErrors];

export type ReplyToOwnTicketResponses = {
    /**
     * Successful Response
     */
    201: TicketDetail;
};

export type ReplyToOwnTicketResponse = ReplyToOwnTicketResponses[keyof ReplyToOwnTicketResponses];

export type CloseOwnTicketData = {
    body?: never;
    path: {
        /**
         * Ticketid
         */
        ticketId: string;
    };
    query?: never;
    url: '/me/tickets/{ticketId}/close';
};

export type CloseOwnTicketErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CloseOwnTicketError = CloseOwnTicketErrors[keyof CloseOwnTicketErrors];

export type CloseOwnTicketResponses = {
    /**
     * Successful Response
     */
    200: TicketDetail;
};

export type CloseOwnTicketResponse = CloseOwnTicketResponses[keyof CloseOwnTicketResponses];

export type ListInboxTicketsData = {
    body?: never;
    path: {
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Status
         */
        status?: TicketStatus | null;
    };
    url: '/orgs/{orgId}/tickets';
};

export type ListInboxTicketsErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ListInboxTicketsError = ListInboxTicketsErrors[keyof ListInboxTicketsErrors];

export type ListInboxTicketsResponses = {
    /**
     * Successful Response
     */
    200: PageTicketSummary;
};

export type ListInboxTicketsResponse = ListInboxTicketsResponses[keyof ListInboxTicketsResponses];

export type GetInboxTicketData = {
    body?: never;
    path: {
        /**
         * Ticketid
         */
        ticketId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/tickets/{ticketId}';
};

export type GetInboxTicketErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetInboxTicketError = GetInboxTicketErrors[keyof GetInboxTicketErrors];

export type GetInboxTicketResponses = {
    /**
     * Successful Response
     */
    200: TicketDetail;
};

export type GetInboxTicketResponse = GetInboxTicketResponses[keyof GetInboxTicketResponses];

export type ReplyToInboxTicketData = {
    body: TicketReplyCreate;
    path: {
        /**
         * Ticketid
         */
        ticketId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/tickets/{ticketId}/replies';
};

export type ReplyToInboxTicketErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type ReplyToInboxTicketError = ReplyToInboxTicketErrors[keyof ReplyToInboxTicketErrors];

export type ReplyToInboxTicketResponses = {
    /**
     * Successful Response
     */
    201: TicketDetail;
};

export type ReplyToInboxTicketResponse = ReplyToInboxTicketResponses[keyof ReplyToInboxTicketResponses];

export type CloseInboxTicketData = {
    body?: never;
    path: {
        /**
         * Ticketid
         */
        ticketId: string;
        /**
         * Orgid
         */
        orgId: string;
    };
    query?: never;
    url: '/orgs/{orgId}/tickets/{ticketId}/close';
};

export type CloseInboxTicketErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CloseInboxTicketError = CloseInboxTicketErrors[keyof CloseInboxTicketErrors];

export type CloseInboxTicketResponses = {
    /**
     * Successful Response
     */
    200: TicketDetail;
};

export type CloseInboxTicketResponse = CloseInboxTicketResponses[keyof CloseInboxTicketResponses];

export type CancelAccountDeletionData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/deletion';
};

export type CancelAccountDeletionErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type CancelAccountDeletionError = CancelAccountDeletionErrors[keyof CancelAccountDeletionErrors];

export type CancelAccountDeletionResponses = {
    /**
     * Successful Response
     */
    200: AccountDeletion;
};

export type CancelAccountDeletionResponse = CancelAccountDeletionResponses[keyof CancelAccountDeletionResponses];

export type GetAccountDeletionData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/deletion';
};

export type GetAccountDeletionErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type GetAccountDeletionError = GetAccountDeletionErrors[keyof GetAccountDeletionErrors];

export type GetAccountDeletionResponses = {
    /**
     * Successful Response
     */
    200: AccountDeletion;
};

export type GetAccountDeletionResponse = GetAccountDeletionResponses[keyof GetAccountDeletionResponses];

export type RequestAccountDeletionData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/deletion';
};

export type RequestAccountDeletionErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type RequestAccountDeletionError = RequestAccountDeletionErrors[keyof RequestAccountDeletionErrors];

export type RequestAccountDeletionResponses = {
    /**
     * Successful Response
     */
    200: AccountDeletion;
};

export type RequestAccountDeletionResponse = RequestAccountDeletionResponses[keyof RequestAccountDeletionResponses];

export type UploadMediaData = {
    body: BodyUploadMedia;
    path?: never;
    query?: {
        /**
         * Orgid
         */
        orgId?: string | null;
    };
    url: '/media';
};

export type UploadMediaErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type UploadMediaError = UploadMediaErrors[keyof UploadMediaErrors];

export type UploadMediaResponses = {
    /**
     * Successful Response
     */
    201: UploadedImage;
};

export type UploadMediaResponse = UploadMediaResponses[keyof UploadMediaResponses];

export type DownloadMediaData = {
    body?: never;
    path: {
        /**
         * Key
         */
        key: string;
        /**
         * Variant
         */
        variant: 'full' | 'thumbnail';
    };
    query: {
        /**
         * Expires
         */
        expires: number;
        /**
         * Signature
         */
        signature: string;
    };
    url: '/media/{key}/{variant}';
};

export type DownloadMediaErrors = {
    /**
     * Refusal
     */
    '4XX': ErrorResponse;
};

export type DownloadMediaError = DownloadMediaErrors[keyof DownloadMediaErrors];

export type DownloadMediaResponses = {
    /**
     * Successful Response
     */
    200: unknown;
};
