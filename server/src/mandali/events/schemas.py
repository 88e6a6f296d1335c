from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from mandali.core.pagination import Page, PageQuery
from mandali.core.schemas import ApiModel, Instant, Name, Note, Reason, limit_text
from mandali.events.models import EventStatus

MAX_MARK_COUNT = 2000

EventView = Literal["today", "upcoming", "history", "requests"]


class EventContent(ApiModel):
    title: Name
    description: Annotated[str, limit_text(2000)] | None = None
    place: Annotated[str, limit_text(200)] | None = None
    starts_at: Instant
    ends_at: Instant

    @field_validator("ends_at")
    @classmethod
    def check_end_time(cls, ends_at: datetime, info: ValidationInfo) -> datetime:
        if "starts_at" in info.data and ends_at <= info.data["starts_at"]:
            raise ValueError("endsAt must be later than startsAt")
        return ends_at


class EventCreate(EventContent):
    """An admin's event is scheduled; a member's is requested."""

    id: UUID


class EventEdit(EventContent):
    """Replaces the content. `updatedAt` is when the edit was made, and `status` is what the editor saw."""

    updated_at: Instant
    status: EventStatus


class EventRejection(ApiModel):
    reason: Reason


class EventCancellation(ApiModel):
    reason: Note | None = None


class EventReply(ApiModel):
    """`updatedAt` is when the member chose to join or leave; it defaults to the server's time."""

    updated_at: Instant | None = None


class AttendanceMark(ApiModel):
    """A null `attended` clears the mark."""

    user_id: UUID
    attended: bool | None


class AttendanceUpdate(ApiModel):
    """Members who are not in `marks` keep their mark."""

    updated_at: Instant
    marks: list[AttendanceMark] = Field(min_length=1, max_length=MAX_MARK_COUNT)

    @field_validator("marks")
    @classmethod
    def check_unique_members(cls, marks: list[AttendanceMark]) -> list[AttendanceMark]:
        if len({mark.user_id for mark in marks}) < len(marks):
            raise ValueError("marks must name each userId once")
        return marks


class EventQuery(PageQuery):
    """Without `view`, the list has every event that the caller may read, latest first."""

    view: EventView | None = None


class EventSummary(ApiModel):
    """`joined` and `attended` are the caller's own. `goingNames` has the first three members who joined."""

    id: UUID
    title: str
    description: str | None
    place: str | None
    starts_at: datetime
    ends_at: datetime
    status: EventStatus
    created_by: UUID
    created_by_name: str
    decided_by: UUID | None
    reason: str | None
    updated_at: datetime
    going_count: int
    going_names: list[str]
    attended_count: int
    joined: bool
    attended: bool | None


class Attendee(ApiModel):
    user_id: UUID
    name: str
    joined: bool
    attended: bool | None
    marked_at: datetime | None


class EventDetail(EventSummary):
    """`attendees` has every member who joined or was marked, by name."""

    attendees: list[Attendee]


class AttendanceResult(EventDetail):
    """`supersededUserIds` names the members whose mark was not applied, because a newer one differs."""

    superseded_user_ids: list[UUID]


class ParticipationEntry(ApiModel):
    event_id: UUID
    title: str
    starts_at: datetime
    joined: bool
    attended: bool | None


class Participation(Page[ParticipationEntry]):
    """The member was present at `attendedCount` of the `markedCount` events at which they were marked."""

    attended_count: int
    marked_count: int
