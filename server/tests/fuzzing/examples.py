"""The size of a fuzzing run. Inputs are derived from a fixed seed, so a failure repeats."""

import os

from hypothesis import HealthCheck, settings

DEFAULT_EXAMPLE_COUNT = 5
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", DEFAULT_EXAMPLE_COUNT))

fuzz_settings = settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    database=None,
    deadline=None,
    # Examples share their test's accounts and threads.
    suppress_health_check=list(HealthCheck),
)
