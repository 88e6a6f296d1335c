"""At least one valid request for every operation, with a `Ref` in every input that takes an id."""

import pytest

from tests.access.samples import (
    accounts,
    bank_matching,
    cashbook,
    chits,
    documents,
    dues,
    events,
    loans,
    member_import,
    members,
    organizations,
    payments,
    reports,
    schedules,
    support,
)

MODULES = [
    accounts,
    organizations,
    members,
    payments,
    dues,
    events,
    support,
    schedules,
    cashbook,
    reports,
    documents,
    member_import,
    bank_matching,
    loans,
    chits,
]
SAMPLES = [sample for module in MODULES for sample in module.SAMPLES]
FIRST_SAMPLES = {sample.operation_id: sample for sample in reversed(SAMPLES)}


def parametrize_samples(*accesses, samples=SAMPLES):
    selected_samples = [sample for sample in samples if sample.access in accesses]
    return pytest.mark.parametrize("sample", selected_samples, ids=lambda sample: sample.operation_id)
