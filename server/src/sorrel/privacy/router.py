from fastapi import APIRouter

from sorrel.accounts.dependencies import CurrentPatient
from sorrel.chat.publisher import PublisherDependency
from sorrel.context import ContextDependency
from sorrel.privacy import service
from sorrel.privacy.schemas import AccountExport

router = APIRouter(tags=["privacy"])


@router.get("/account/export")
async def export_account(context: ContextDependency, patient: CurrentPatient) -> AccountExport:
    return await service.export_account(context, patient.account_id)


@router.delete("/account", status_code=204)
async def delete_account(
    context: ContextDependency, publisher: PublisherDependency, patient: CurrentPatient
) -> None:
    """Deletes the account, its chat and its backup, and disconnects all its devices."""
    for thread_id in await service.delete_account(context, patient.account_id):
        await publisher.publish_removal(thread_id)
