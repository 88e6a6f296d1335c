// @ts-nocheck

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import { client } from './client.gen';
import type { ApproveEventData, ApproveEventErrors, ApproveEventResponses, ApproveMemberData, ApproveMemberErrors, ApproveMemberResponses, CancelEventData, CancelEventErrors, CancelEventResponses, CreateDueData, CreateDueErrors, CreateDueResponses, CreateEventData, CreateEventErrors, CreateEventResponses, CreateOrganizationData, CreateOrganizationErrors, CreateOrganizationResponses, CreatePaymentData, CreatePaymentErrors, CreatePaymentResponses, DownloadMediaData, DownloadMediaErrors, DownloadMediaResponses, EditEventData, EditEventErrors, EditEventResponses, GetDashboardData, GetDashboardErrors, GetDashboardResponses, GetDirectoryData, GetDirectoryErrors, GetDirectoryResponses, GetEventData, GetEventErrors, GetEventResponses, GetOrganizationData, GetOrganizationErrors, GetOrganizationResponses, GetParticipationData, GetParticipationErrors, GetParticipationResponses, GetPaymentData, GetPaymentErrors, GetPaymentResponses, GetProfileData, GetProfileErrors, GetProfileResponses, JoinEventData, JoinEventErrors, JoinEventResponses, JoinOrganizationData, JoinOrganizationErrors, JoinOrganizationResponses, LeaveEventData, LeaveEventErrors, LeaveEventResponses, ListDuesData, ListDuesErrors, ListDuesResponses, ListEventsData, ListEventsErrors, ListEventsResponses, ListOwnMembershipsData, ListOwnMembershipsErrors, ListOwnMembershipsResponses, ListPaymentsData, ListPaymentsErrors, ListPaymentsResponses, LogOutData, LogOutErrors, LogOutResponses, MarkAttendanceData, MarkAttendanceErrors, MarkAttendanceResponses, RejectEventData, RejectEventErrors, RejectEventResponses, RejectPaymentData, RejectPaymentErrors, RejectPaymentResponses, RequestCodeData, RequestCodeErrors, RequestCodeResponses, UploadMediaData, UploadMediaErrors, UploadMediaResponses, VerifyCodeData, VerifyCodeErrors, VerifyCodeResponses, VerifyPaymentData, VerifyPaymentErrors, VerifyPaymentResponses } from './types.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * Request Code
 */
export const requestCode = <ThrowOnError extends boolean = true>(options: Options<RequestCodeData, ThrowOnError>) => (options.client ?? client).post<RequestCodeResponses, RequestCodeErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/code',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Verify Code
 */
export const verifyCode = <ThrowOnError extends boolean = true>(options: Options<VerifyCodeData, ThrowOnError>) => (options.client ?? client).post<VerifyCodeResponses, VerifyCodeErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Log Out
 */
export const logOut = <ThrowOnError extends boolean = true>(options?: Options<LogOutData, ThrowOnError>) => (options?.client ?? client).post<LogOutResponses, LogOutErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/auth/logout',
    ...options
});

/**
 * Get Profile
 */
export const getProfile = <ThrowOnError extends boolean = true>(options?: Options<GetProfileData, ThrowOnError>) => (options?.client ?? client).get<GetProfileResponses, GetProfileErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

/**
 * List Own Memberships
 */
export const listOwnMemberships = <ThrowOnError extends boolean = true>(options?: Options<ListOwnMembershipsData, ThrowOnError>) => (options?.client ?? client).get<ListOwnMembershipsResponses, ListOwnMembershipsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/memberships',
    ...options
});

/**
 * Join Organization
 */
export const joinOrganization = <ThrowOnError extends boolean = true>(options: Options<JoinOrganizationData, ThrowOnError>) => (options.client ?? client).post<JoinOrganizationResponses, JoinOrganizationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/memberships',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Organization
 */
export const createOrganization = <ThrowOnError extends boolean = true>(options: Options<CreateOrganizationData, ThrowOnError>) => (options.client ?? client).post<CreateOrganizationResponses, CreateOrganizationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Organization
 */
export const getOrganization = <ThrowOnError extends boolean = true>(options: Options<GetOrganizationData, ThrowOnError>) => (options.client ?? client).get<GetOrganizationResponses, GetOrganizationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}',
    ...options
});

/**
 * Get Directory
 */
export const getDirectory = <ThrowOnError extends boolean = true>(options: Options<GetDirectoryData, ThrowOnError>) => (options.client ?? client).get<GetDirectoryResponses, GetDirectoryErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/directory',
    ...options
});

/**
 * Get Dashboard
 */
export const getDashboard = <ThrowOnError extends boolean = true>(options: Options<GetDashboardData, ThrowOnError>) => (options.client ?? client).get<GetDashboardResponses, GetDashboardErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/dashboard',
    ...options
});

/**
 * List Payments
 */
export const listPayments = <ThrowOnError extends boolean = true>(options: Options<ListPaymentsData, ThrowOnError>) => (options.client ?? client).get<ListPaymentsResponses, ListPaymentsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments',
    ...options
});

/**
 * Create Payment
 */
export const createPayment = <ThrowOnError extends boolean = true>(options: Options<CreatePaymentData, ThrowOnError>) => (options.client ?? client).post<CreatePaymentResponses, CreatePaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Payment
 */
export const getPayment = <ThrowOnError extends boolean = true>(options: Options<GetPaymentData, ThrowOnError>) => (options.client ?? client).get<GetPaymentResponses, GetPaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments/{id}',
    ...options
});

/**
 * Verify Payment
 */
export const verifyPayment = <ThrowOnError extends boolean = true>(options: Options<VerifyPaymentData, ThrowOnError>) => (options.client ?? client).post<VerifyPaymentResponses, VerifyPaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments/{id}/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Reject Payment
 */
export const rejectPayment = <ThrowOnError extends boolean = true>(options: Options<RejectPaymentData, ThrowOnError>) => (options.client ?? client).post<RejectPaymentResponses, RejectPaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments/{id}/reject',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Dues
 */
export const listDues = <ThrowOnError extends boolean = true>(options: Options<ListDuesData, ThrowOnError>) => (options.client ?? client).get<ListDuesResponses, ListDuesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/dues',
    ...options
});

/**
 * Create Due
 */
export const createDue = <ThrowOnError extends boolean = true>(options: Options<CreateDueData, ThrowOnError>) => (options.client ?? client).post<CreateDueResponses, CreateDueErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/dues',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Approve Member
 */
export const approveMember = <ThrowOnError extends boolean = true>(options: Options<ApproveMemberData, ThrowOnError>) => (options.client ?? client).post<ApproveMemberResponses, ApproveMemberErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/{userId}/approve',
    ...options
});

/**
 * List Events
 */
export const listEvents = <ThrowOnError extends boolean = true>(options: Options<ListEventsData, ThrowOnError>) => (options.client ?? client).get<ListEventsResponses, ListEventsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events',
    ...options
});

/**
 * Create Event
 */
export const createEvent = <ThrowOnError extends boolean = true>(options: Options<CreateEventData, ThrowOnError>) => (options.client ?? client).post<CreateEventResponses, CreateEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Event
 */
export const getEvent = <ThrowOnError extends boolean = true>(options: Options<GetEventData, ThrowOnError>) => (options.client ?? client).get<GetEventResponses, GetEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}',
    ...options
});

/**
 * Edit Event
 */
export const editEvent = <ThrowOnError extends boolean = true>(options: Options<EditEventData, ThrowOnError>) => (options.client ?? client).put<EditEventResponses, EditEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Approve Event
 */
export const approveEvent = <ThrowOnError extends boolean = true>(options: Options<ApproveEventData, ThrowOnError>) => (options.client ?? client).post<ApproveEventResponses, ApproveEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}/approve',
    ...options
});

/**
 * Reject Event
 */
export const rejectEvent = <ThrowOnError extends boolean = true>(options: Options<RejectEventData, ThrowOnError>) => (options.client ?? client).post<RejectEventResponses, RejectEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}/reject',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Cancel Event
 */
export const cancelEvent = <ThrowOnError extends boolean = true>(options: Options<CancelEventData, ThrowOnError>) => (options.client ?? client).post<CancelEventResponses, CancelEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}/cancel',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Join Event
 */
export const joinEvent = <ThrowOnError extends boolean = true>(options: Options<JoinEventData, ThrowOnError>) => (options.client ?? client).post<JoinEventResponses, JoinEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}/join',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Leave Event
 */
export const leaveEvent = <ThrowOnError extends boolean = true>(options: Options<LeaveEventData, ThrowOnError>) => (options.client ?? client).post<LeaveEventResponses, LeaveEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}/leave',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Mark Attendance
 */
export const markAttendance = <ThrowOnError extends boolean = true>(options: Options<MarkAttendanceData, ThrowOnError>) => (options.client ?? client).post<MarkAttendanceResponses, MarkAttendanceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}/attendance',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Participation
 */
export const getParticipation = <ThrowOnError extends boolean = true>(options: Options<GetParticipationData, ThrowOnError>) => (options.client ?? client).get<GetParticipationResponses, GetParticipationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/{userId}/participation',
    ...options
});

/**
 * Upload Media
 */
export const uploadMedia = <ThrowOnError extends boolean = true>(options: Options<UploadMediaData, ThrowOnError>) => (options.client ?? client).post<UploadMediaResponses, UploadMediaErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/media',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Download Media
 */
export const downloadMedia = <ThrowOnError extends boolean = true>(options: Options<DownloadMediaData, ThrowOnError>) => (options.client ?? client).get<DownloadMediaResponses, DownloadMediaErrors, ThrowOnError>({
    responseType: 'blob',
    url: '/media/{key}/{variant}',
    ...options
});
