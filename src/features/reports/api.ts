import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import {
  getArrearsReport,
  getAttendanceReport,
  getBalanceSheet,
  getCollectionsReport,
  getLoansReport,
  getReceiptsAndPaymentsReport,
  listMemberAttendance,
  readData,
} from '../../api';
import type { CalendarDate } from '../../lib/dates';
import { cursorPaging, type Resource } from '../../sync';
import { SAVINGS_RESOURCES } from '../dues';
import type { ReportRange } from './reportDates';

// A change of the organization's time zone moves entries between days.
const BOOK_RESOURCES: Resource[] = [...SAVINGS_RESOURCES, 'loan', 'chit', 'organization'];
const ATTENDANCE_RESOURCES: Resource[] = ['event', 'membership', 'organization'];

export const getCollectionsQuery = (orgId: string, range: ReportRange) =>
  queryOptions({
    queryKey: [orgId, 'collectionsReport', range],
    queryFn: () => readData(getCollectionsReport({ path: { orgId }, query: range })),
    meta: { resources: BOOK_RESOURCES },
  });

export const getArrearsQuery = (orgId: string, date: CalendarDate) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'arrearsReport', date],
    queryFn: ({ pageParam }) => readData(getArrearsReport({ path: { orgId }, query: { date, cursor: pageParam } })),
    meta: { resources: BOOK_RESOURCES },
  });

export const getLoansReportQuery = (orgId: string, date: CalendarDate) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'loansReport', date],
    queryFn: ({ pageParam }) => readData(getLoansReport({ path: { orgId }, query: { date, cursor: pageParam } })),
    meta: { resources: BOOK_RESOURCES },
  });

export const getReceiptsQuery = (orgId: string, range: ReportRange) =>
  queryOptions({
    queryKey: [orgId, 'receiptsReport', range],
    queryFn: () => readData(getReceiptsAndPaymentsReport({ path: { orgId }, query: range })),
    meta: { resources: BOOK_RESOURCES },
  });

export const getBalanceSheetQuery = (orgId: string, date: CalendarDate) =>
  queryOptions({
    queryKey: [orgId, 'balanceSheet', date],
    queryFn: () => readData(getBalanceSheet({ path: { orgId }, query: { date } })),
    meta: { resources: BOOK_RESOURCES },
  });

export const getAttendanceQuery = (orgId: string, range: ReportRange) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'attendanceReport', range],
    queryFn: ({ pageParam }) =>
      readData(getAttendanceReport({ path: { orgId }, query: { ...range, cursor: pageParam } })),
    meta: { resources: ATTENDANCE_RESOURCES },
  });

export const getMemberAttendanceQuery = (orgId: string, range: ReportRange) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'memberAttendance', range],
    queryFn: ({ pageParam }) =>
      readData(listMemberAttendance({ path: { orgId }, query: { ...range, cursor: pageParam } })),
    meta: { resources: ATTENDANCE_RESOURCES },
  });
