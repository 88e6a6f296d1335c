import pytest

pytest.register_assert_rewrite("faults.workload", "tests.helpers")
