"""At least one valid request for every operation, with a `Ref` in every input that takes an id."""

import pytest

from tests.access.calls import Access, Ref, Sample
from tests.helpers.factory import PASSWORD

PUBLIC, USER, MEMBER, ADMIN = Access

ORG, OWNER, PEER, NEW_ID = Ref("org"), Ref("owner"), Ref("peer"), Ref("new_id")
PAST, FUTURE = "2024-11-08T11:00:00+05:30", "2090-11-08T11:00:00+05:30"
REASON = {"reason": "Entered twice"}
AMOUNT = {"id": NEW_ID, "amountPaise": 100_00}
PAYMENT = {"direction": "to_org", "memberUserId": OWNER, "amountPaise": 100_00, "paidAt": PAST}
TRANSFER = PAYMENT | {"direction": "to_member", "counterpartyUserId": PEER, "imageKey": Ref("proof")}
PAYOUT = PAYMENT | {"direction": "from_org", "method": "cash", "dueId": Ref("payout_due")}
PAYMENT_EDIT = {"updatedAt": FUTURE, "status": "submitted"}
EVENT = {"title": "Monthly meeting", "startsAt": FUTURE, "endsAt": "2090-11-08T12:00:00+05:30"}
TICKET = {"id": NEW_ID, "recipient": "admins", "orgId": ORG, "subject": "Receipt", "message": "It is missing."}
REPLY = {"id": NEW_ID, "message": "It is there now."}
LOGIN = {"phone": Ref("phone"), "purpose": "login"}
OF_OWNER = {"memberUserId": OWNER}
TICKET_PATH = {"ticketId": Ref("ticket")}


def build_id_path(kind):
    return {"id": Ref(kind)}


def build_user_path(kind):
    return {"userId": Ref(kind)}


SAMPLES = [
    Sample("request_code", PUBLIC, LOGIN | {"password": PASSWORD}),
    Sample("verify_code", PUBLIC, LOGIN | {"code": "000000", "deviceId": "device", "appVersion": "1.0.0"}),
    Sample(
        "download_media",
        PUBLIC,
        path={"key": Ref("proof"), "variant": "full"},
        query={"expires": 1, "signature": "0" * 64},
    ),
    Sample("update_password", USER, {"currentPassword": PASSWORD, "newPassword": "battery staple"}),
    Sample("log_out", USER),
    Sample("get_profile", USER),
    Sample("edit_profile", USER, {"name": "Meena Pawar", "photoKey": Ref("photo"), "updatedAt": FUTURE}),
    Sample("get_account_deletion", USER),
    Sample("request_account_deletion", USER),
    Sample("cancel_account_deletion", USER),
    Sample("upload_media", USER),
    Sample("upload_media", MEMBER, query={"orgId": ORG}),
    # Organizations
    Sample("list_own_memberships", USER),
    Sample("join_organization", USER, {"joinCode": Ref("join_code")}),
    Sample("create_organization", USER, {"id": NEW_ID, "name": "Sakhi Bachat Gat"}),
    Sample("create_organization", ADMIN, {"name": "Sakhi Bachat Gat", "parentOrgId": ORG}),
    Sample("get_organization", MEMBER),
    Sample("get_directory", MEMBER),
    Sample("get_dashboard", MEMBER),
    Sample("get_organization_settings", ADMIN),
    Sample("update_organization_settings", ADMIN, {"branch": "Sinnar"}),
    Sample("regenerate_join_code", ADMIN),
    Sample("get_plan", ADMIN),
    Sample("redeem_plan_receipt", ADMIN, {"receipt": Ref("receipt")}),
    # Members
    Sample("list_members", ADMIN),
    Sample("add_member", ADMIN, {"id": NEW_ID, "name": "Tara Bai"}),
    Sample("approve_members", ADMIN, {"userIds": [Ref("applicant")]}),
    Sample("get_member", ADMIN, path=build_user_path("owner")),
    Sample("update_member", ADMIN, {"displayName": "Meena Tai"}, build_user_path("owner")),
    Sample("approve_member", ADMIN, {"linkToUserId": Ref("placeholder")}, build_user_path("applicant")),
    Sample("unlink_member", ADMIN, path=build_user_path("linked_member")),
    Sample("reject_member", ADMIN, REASON, build_user_path("applicant")),
    Sample("deactivate_member", ADMIN, path=build_user_path("active_member")),
    Sample("reactivate_member", ADMIN, path=build_user_path("deactivated_member")),
    Sample("promote_member", ADMIN, path=build_user_path("active_member")),
    Sample("demote_member", ADMIN, path=build_user_path("other_admin")),
    # Payments
    Sample("list_payments", MEMBER, query=OF_OWNER),
    Sample("list_payments", MEMBER, query={"counterparty": OWNER}),
    Sample("create_payment", MEMBER, TRANSFER | {"id": NEW_ID}),
    Sample("create_payment", ADMIN, PAYOUT | {"id": NEW_ID}),
    Sample("check_duplicate_payment", MEMBER, TRANSFER | {"id": Ref("payment")}),
    Sample("get_payment", MEMBER, path=build_id_path("payment")),
    Sample("update_payment", MEMBER, TRANSFER | PAYMENT_EDIT, build_id_path("payment")),
    Sample("update_payment", ADMIN, PAYOUT | PAYMENT_EDIT, build_id_path("admin_entry")),
    Sample("verify_payments", ADMIN, {"payments": [{"id": Ref("payment"), "version": 1}]}),
    Sample("verify_payment", ADMIN, {"version": 1}, build_id_path("payment")),
    Sample("reject_payment", ADMIN, REASON | {"version": 1}, build_id_path("payment")),
    Sample("reverse_payment", ADMIN, REASON | {"version": 2}, build_id_path("advance")),
    Sample("list_advances", MEMBER, query=OF_OWNER),
    Sample("update_advance_targets", ADMIN, {"allocationTargets": ["fee"]}, build_id_path("advance")),
    Sample("refund_advance", ADMIN, AMOUNT, build_id_path("advance")),
    # Dues and history
    *(
        Sample("list_dues", MEMBER, query={name: OWNER})
        for name in ("memberUserId", "counterparty", "debtorUserId", "creditorUserId")
    ),
    Sample("create_due", MEMBER, AMOUNT | {"debtorUserId": OWNER, "creditorUserId": PEER}),
    Sample("create_due", ADMIN, AMOUNT | {"debtorUserId": OWNER}),
    Sample("create_due_batch", ADMIN, AMOUNT | {"debtorUserIds": [OWNER]}),
    Sample("get_due", MEMBER, path=build_id_path("due")),
    Sample("waive_due", MEMBER, REASON, build_id_path("due")),
    Sample("create_withdrawal", ADMIN, AMOUNT | {"memberUserId": Ref("saver")}),
    Sample("get_balances", MEMBER, query=OF_OWNER),
    Sample("list_debtors", ADMIN),
    Sample("get_collection_sheet", ADMIN),
    Sample("list_transactions", MEMBER, query=OF_OWNER),
    Sample("get_transaction_totals", MEMBER, query=OF_OWNER),
    Sample("export_transactions", ADMIN, query=OF_OWNER),
    Sample("list_activity", ADMIN, query={"actorUserId": OWNER}),
    # Events
    Sample("list_events", MEMBER),
    Sample("create_event", MEMBER, EVENT | {"id": NEW_ID}),
    Sample("get_event", MEMBER, path=build_id_path("event_request")),
    Sample("edit_event", MEMBER, EVENT | {"updatedAt": FUTURE, "status": "requested"}, build_id_path("event_request")),
    Sample("approve_event", ADMIN, path=build_id_path("event_request")),
    Sample("reject_event", ADMIN, REASON, build_id_path("event_request")),
    Sample("cancel_event", ADMIN, REASON, build_id_path("event")),
    Sample("join_event", MEMBER, path=build_id_path("event")),
    Sample("leave_event", MEMBER, path=build_id_path("event")),
    Sample(
        "mark_attendance",
        ADMIN,
        {"updatedAt": FUTURE, "marks": [{"userId": OWNER, "attended": True}]},
        build_id_path("past_event"),
    ),
    Sample("get_participation", MEMBER, path=build_user_path("owner")),
    # Support
    Sample("create_ticket", USER, TICKET | {"imageKey": Ref("photo")}),
    Sample("list_own_tickets", USER),
    Sample("get_own_ticket", USER, path=TICKET_PATH),
    Sample("reply_to_own_ticket", USER, REPLY, TICKET_PATH),
    Sample("close_own_ticket", USER, path=TICKET_PATH),
    Sample("list_inbox_tickets", ADMIN),
    Sample("get_inbox_ticket", ADMIN, path=TICKET_PATH),
    Sample("reply_to_inbox_ticket", ADMIN, REPLY, TICKET_PATH),
    Sample("close_inbox_ticket", ADMIN, path=TICKET_PATH),
]
FIRST_SAMPLES = {sample.operation_id: sample for sample in reversed(SAMPLES)}


def parametrize_samples(*accesses, samples=SAMPLES):
    selected_samples = [sample for sample in samples if sample.access in accesses]
    return pytest.mark.parametrize("sample", selected_samples, ids=lambda sample: sample.operation_id)
