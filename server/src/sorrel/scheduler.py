"""Periodic jobs. Every process runs every job, so each must be idempotent."""

from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from sorrel.accounts.jobs import delete_expired_sessions, expire_codes, reset_lockouts
from sorrel.backups.jobs import delete_orphaned_files
from sorrel.context import Context
from sorrel.rate_limits.jobs import delete_expired_counters

JOBS = (expire_codes, reset_lockouts, delete_expired_sessions, delete_expired_counters)


def create_scheduler(context: Context) -> AsyncIOScheduler:
    # By default, a job that starts more than one second late is skipped.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(
            job, "interval", seconds=context.settings.job_interval_seconds, args=[context]
        )
    scheduler.add_job(
        delete_orphaned_files,
        "interval",
        seconds=context.settings.backup_cleanup_interval_seconds,
        args=[context],
    )
    return scheduler
