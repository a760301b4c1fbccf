"""The operator's command line: `sorrel COMMAND`."""

import argparse
import asyncio
import logging
import sys
from collections.abc import Callable, Sequence
from contextlib import suppress
from datetime import timedelta

from pydantic import ValidationError

from sorrel.api_model import ApiModel
from sorrel.app import create_app
from sorrel.audit.service import list_entries_since
from sorrel.clinicians import service as clinicians
from sorrel.clinicians.schemas import ClinicianSelector, NewClinician
from sorrel.context import Context, open_context
from sorrel.database import DATABASE_UNAVAILABLE_ERRORS
from sorrel.migration import SchemaMismatchError, check_schema_revision, migrate_database
from sorrel.serving import configure_garbage_collection, configure_logging, create_uvicorn_server
from sorrel.settings import Settings, describe_invalid_settings

logger = logging.getLogger(__name__)

MAX_AUDIT_DAYS = 36_500


def parse_day_count(text: str) -> int:
    if not text.isdecimal() or not 1 <= int(text) <= MAX_AUDIT_DAYS:
        raise argparse.ArgumentTypeError(f"expected an integer from 1 to {MAX_AUDIT_DAYS}")
    return int(text)


def create_parser(program_name: str) -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog=program_name)
    commands = parser.add_subparsers(dest="command", required=True)

    serve = commands.add_parser("serve", help="run one server process")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)

    commands.add_parser("migrate", help="apply the database migrations")

    add = commands.add_parser("add-clinician", help="create a clinician's account")
    add.add_argument("--email", required=True)
    add.add_argument("--name", required=True, help="shown to patients with each reply")
    add.add_argument("--registration-number", required=True)

    for name, description in [
        ("disable-clinician", "end a clinician's sessions and refuse new ones"),
        ("enable-clinician", "let a disabled clinician sign in again"),
    ]:
        selector = commands.add_parser(name, help=description).add_mutually_exclusive_group(
            required=True
        )
        selector.add_argument("--email")
        selector.add_argument("--id", help="as printed by list-clinicians")

    commands.add_parser("list-clinicians", help="print all clinicians")

    audit = commands.add_parser("list-audit-events", help="print the audit log")
    audit.add_argument("--days", type=parse_day_count, default=7, help="default: 7")
    return parser


async def run_data_command(context: Context, arguments: argparse.Namespace) -> Sequence[ApiModel]:
    values = vars(arguments)
    match arguments.command:
        case "add-clinician":
            return [await clinicians.add_clinician(context, NewClinician.model_validate(values))]
        case "disable-clinician":
            selector = ClinicianSelector.model_validate(values)
            return [await clinicians.disable_clinician(context, selector)]
        case "enable-clinician":
            selector = ClinicianSelector.model_validate(values)
            return [await clinicians.enable_clinician(context, selector)]
        case "list-clinicians":
            return await clinicians.list_clinicians(context)
        case "list-audit-events":
            return await list_entries_since(context, context.clock() - timedelta(arguments.days))
    raise ValueError(f"Unknown command {arguments.command}")


async def print_command_result(settings: Settings, arguments: argparse.Namespace) -> None:
    async with open_context(settings) as context:
        for record in await run_data_command(context, arguments):
            print(record.model_dump_json())


def run_server(settings: Settings, host: str, port: int) -> None:
    if not settings.console_directory.is_dir():
        logger.warning("The console is not served: %s is missing.", settings.console_directory)
    configure_garbage_collection()
    logger.info("Starting on %s:%d.", host, port)
    with suppress(KeyboardInterrupt):
        create_uvicorn_server(create_app(settings), host, port).run()


def dispatch_command(settings: Settings, arguments: argparse.Namespace) -> None:
    if arguments.command == "migrate":
        migrate_database(settings.database_url)
        return
    asyncio.run(check_schema_revision(settings))
    if arguments.command == "serve":
        run_server(settings, arguments.host, arguments.port)
    else:
        asyncio.run(print_command_result(settings, arguments))


def run_command(arguments: argparse.Namespace, load_settings: Callable[[], Settings]) -> None:
    """Run the command, or exit with status 1 and one line that names the cause."""
    configure_logging()
    try:
        settings = load_settings()
    except ValidationError as error:
        sys.exit(f"Invalid settings. {describe_invalid_settings(error)}")

    try:
        dispatch_command(settings, arguments)
    except ValidationError as error:
        problems = [f"{item['loc'][0]}: {item['msg']}" for item in error.errors()]
        sys.exit(f"Invalid arguments. {'; '.join(problems)}")
    except (clinicians.ClinicianError, SchemaMismatchError) as error:
        sys.exit(str(error))
    except DATABASE_UNAVAILABLE_ERRORS as error:
        sys.exit(f"PostgreSQL is unavailable: {str(error).splitlines()[0]}")


def main() -> None:
    run_command(create_parser("sorrel").parse_args(), Settings)
