from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from sorrel.accounts.dependencies import CurrentClinician, CurrentPatient
from sorrel.chat import history, queue, triage
from sorrel.chat.publisher import PublisherDependency
from sorrel.chat.schemas import (
    AssignmentRequest,
    HistoryQuery,
    PatientHistory,
    QueueCounts,
    QueuePage,
    QueueQuery,
    QueueThread,
    ThreadHistory,
    UrgencyRequest,
)
from sorrel.context import ContextDependency

router = APIRouter(prefix="/chat", tags=["chat"])

ThreadId = Annotated[UUID, Path(alias="threadId")]


@router.get("/messages")
async def get_history(
    context: ContextDependency, patient: CurrentPatient, query: Annotated[HistoryQuery, Query()]
) -> PatientHistory:
    """The patient's own messages across all their threads; by default the newest page."""
    return await history.get_patient_history(context, patient.account_id, query)


@router.get("/queue")
async def get_queue(
    context: ContextDependency, _clinician: CurrentClinician, query: Annotated[QueueQuery, Query()]
) -> QueuePage:
    """Open threads: urgent, then priority, then longest waiting. Others: latest update first."""
    return await queue.get_queue_page(context, query)


@router.get("/queue/counts")
async def get_queue_counts(context: ContextDependency, _clinician: CurrentClinician) -> QueueCounts:
    return await queue.count_threads(context)


@router.get("/threads/{threadId}/messages")
async def get_thread_history(
    context: ContextDependency,
    clinician: CurrentClinician,
    thread_id: ThreadId,
    query: Annotated[HistoryQuery, Query()],
) -> ThreadHistory:
    """One thread and a page of its messages. The audit log records the read."""
    return await history.read_thread_history(context, clinician.account_id, thread_id, query)


@router.put("/threads/{threadId}/assignee")
async def assign_thread(
    context: ContextDependency,
    publisher: PublisherDependency,
    clinician: CurrentClinician,
    thread_id: ThreadId,
    body: AssignmentRequest,
) -> QueueThread:
    """Assigns the thread to the caller. Without takeOver, an existing assignee stays."""
    snapshot = await triage.assign_thread(
        context, clinician.account_id, thread_id, take_over=body.take_over
    )
    await publisher.publish_to_clinicians(snapshot)
    return snapshot.clinician_view


@router.delete("/threads/{threadId}/assignee")
async def unassign_thread(
    context: ContextDependency,
    publisher: PublisherDependency,
    clinician: CurrentClinician,
    thread_id: ThreadId,
) -> QueueThread:
    """Releases the thread if the caller is its assignee."""
    snapshot = await triage.unassign_thread(context, clinician.account_id, thread_id)
    await publisher.publish_to_clinicians(snapshot)
    return snapshot.clinician_view


@router.put("/threads/{threadId}/urgency")
async def set_thread_urgency(
    context: ContextDependency,
    publisher: PublisherDependency,
    clinician: CurrentClinician,
    thread_id: ThreadId,
    body: UrgencyRequest,
) -> QueueThread:
    snapshot = await triage.set_urgency(
        context, clinician.account_id, thread_id, is_urgent=body.is_urgent
    )
    await publisher.publish_to_clinicians(snapshot)
    return snapshot.clinician_view
