"""Decides which existing member a row describes. One shared value is never proof: then the admin decides."""

from collections import Counter, defaultdict
from collections.abc import Hashable, Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import chain, islice
from uuid import UUID

from mandali.core.errors import NotFoundError
from mandali.imports.members.known_members import KnownMember
from mandali.imports.members.rows import MemberRow, RowValues, get_name_key

MAX_CANDIDATE_COUNT = 5
# Bounds the work per row when thousands of members share a name or a phone.
MAX_SCANNED_COUNT = 20


@dataclass(slots=True)
class Match:
    """Without `member` and `candidates`, the row is a new member. `is_repeat` marks a row that was imported before."""

    row: MemberRow
    member: KnownMember | None = None
    candidates: list[KnownMember] = field(default_factory=list)
    is_repeat: bool = False
    is_decided: bool = False


class MemberIndex:
    def __init__(self, entries: Iterable[tuple[Hashable, KnownMember]]) -> None:
        self._members: defaultdict[Hashable, list[KnownMember]] = defaultdict(list)
        for key, member in entries:
            self._members[key].append(member)

    def find_members(self, *keys: Hashable) -> list[KnownMember]:
        """Return each member once, in the order of `keys`."""
        members = chain.from_iterable(islice(self._members.get(key, ()), MAX_SCANNED_COUNT) for key in keys)
        return list(dict.fromkeys(members))


def identify_rows(
    rows: Sequence[MemberRow], members: Sequence[KnownMember], answers: dict[int, UUID | None]
) -> list[Match]:
    """An earlier import outranks `answers`, so that a repeated request cannot add a member twice."""
    members_by_id = {member.user_id: member for member in members}
    if unknown_ids := {user_id for user_id in answers.values() if user_id} - members_by_id.keys():
        raise NotFoundError("Member", min(unknown_ids))
    imported_members = {values.identity: member for member in members for values in member.imported_rows}
    matches = [Match(row) for row in rows]
    for match in matches:
        if member := imported_members.get(match.row.values.identity):
            match.member, match.is_repeat, match.is_decided = member, True, True
        elif match.row.number in answers:
            user_id = answers[match.row.number]
            match.member, match.is_decided = members_by_id[user_id] if user_id else None, True

    if open_matches := [match for match in matches if not match.is_decided]:
        _match_by_two_values(open_matches, _list_unmatched_members(members, matches))
        _suggest_candidates(matches, members)
    return matches


def _list_unmatched_members(members: Sequence[KnownMember], matches: Sequence[Match]) -> list[KnownMember]:
    matched_members = {match.member for match in matches}
    return [member for member in members if member not in matched_members]


def _match_by_two_values(matches: Sequence[Match], members: Sequence[KnownMember]) -> None:
    index = MemberIndex((key, member) for member in members for key in _list_proof_keys(member))
    matches_by_member: defaultdict[KnownMember, list[Match]] = defaultdict(list)
    for match in matches:
        values = match.row.values
        keys = (values.name_key, values.phone), (values.name_key, values.member_number), values.erase_person()
        found_members = index.find_members(*keys)
        if len(found_members) == 1 and not _has_other_phone(found_members[0], values):
            matches_by_member[found_members[0]].append(match)
    name_counts = Counter(match.row.values.name_key for match in matches)
    for member, (match, *other_matches) in matches_by_member.items():
        values = match.row.values
        # Among namesakes, a number that the app gave can equal the register's by chance.
        is_certain = name_counts[values.name_key] == 1 or member.imported_numbers or values.phone in member.phones
        if is_certain and not other_matches:
            match.member = member


def _suggest_candidates(matches: Sequence[Match], members: Sequence[KnownMember]) -> None:
    unmatched_members = _list_unmatched_members(members, matches)
    is_reimport = any(match.is_repeat for match in matches)
    index = MemberIndex((key, member) for member in unmatched_members for key in _list_hint_keys(member, is_reimport))
    # A row with the name and phone of a member whom another row has matched is more likely a copy than a namesake.
    copy_index = MemberIndex(
        ((name_key, phone), member)
        for member in members
        for name_key in _list_name_keys(member)
        for phone in member.phones
    )
    for match in matches:
        if match.member or match.is_decided:
            continue
        values = match.row.values
        name_key = values.name_key or ""
        candidates = [
            *copy_index.find_members((name_key, values.phone)),
            *index.find_members(("name", name_key), ("phone", values.phone), ("imported", values.member_number)),
            *index.find_members(("short_name", name_key), *(("name", key) for key in _shorten_name_key(name_key))),
            *(
                member
                for member in index.find_members(("number", values.member_number))
                if not _has_other_phone(member, values)
            ),
            *index.find_members(_get_history_key(values)),
        ]
        match.candidates = list(dict.fromkeys(candidates))[:MAX_CANDIDATE_COUNT]


def _list_proof_keys(member: KnownMember) -> Iterator[Hashable]:
    for name_key in _list_name_keys(member):
        for value in (*member.phones, *(member.imported_numbers or [member.member_number])):
            yield name_key, value
    if member.is_deleted:
        yield from (values for values in member.imported_rows if values.member_number)


def _list_hint_keys(member: KnownMember, is_reimport: bool) -> Iterator[Hashable]:
    yield "number", member.member_number
    yield from (("imported", number) for number in member.imported_numbers)
    yield from (("phone", phone) for phone in member.phones)
    for name_key in _list_name_keys(member):
        yield "name", name_key
        yield from (("short_name", key) for key in _shorten_name_key(name_key))
    # The amounts are the only trace of a deleted member, or of a respelled row that has no number or phone.
    if member.is_deleted or is_reimport:
        yield from map(_get_history_key, member.imported_rows)


def _list_name_keys(member: KnownMember) -> set[str]:
    names = () if member.is_deleted else (member.name, member.account_name)
    keys = (*map(get_name_key, names), *(values.name_key for values in member.imported_rows))
    return {key for key in keys if key}


def _shorten_name_key(name_key: str) -> list[str]:
    """Omit each word in turn: "Asha Jadhav" may be written as "Asha", or as "Asha Ramesh Jadhav"."""
    words = name_key.split()
    return [" ".join(words[:index] + words[index + 1 :]) for index in range(len(words))]


def _get_history_key(values: RowValues) -> Hashable:
    return "history", values.joined_on, values.savings_paise, values.arrears_paise


def _has_other_phone(member: KnownMember, values: RowValues) -> bool:
    return bool(values.phone and member.phones and values.phone not in member.phones)
