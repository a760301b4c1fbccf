import json
import shlex
from collections.abc import Callable

import pytest

from dev.databases import create_database_if_missing
from sorrel.cli import create_parser, run_command
from sorrel.context import Context
from sorrel.settings import Settings
from tests.conftest import create_test_settings
from tests.support.clients import Json, Patient
from tests.support.driver import PATIENT_EMAIL

ADD_COMMAND = "add-clinician --email ada@example.com --name 'Dr Test One' --registration-number 12"

RunCli = Callable[[str], list[Json]]


@pytest.fixture
def run_cli(context: Context, capsys: pytest.CaptureFixture[str]) -> RunCli:
    def run_command_line(command_line: str) -> list[Json]:
        arguments = create_parser("sorrel").parse_args(shlex.split(command_line))
        run_command(arguments, lambda: context.settings)
        return [json.loads(line) for line in capsys.readouterr().out.splitlines()]

    return run_command_line


def test_added_clinician_is_listed(run_cli: RunCli) -> None:
    run_cli(ADD_COMMAND)

    [clinician] = run_cli("list-clinicians")

    assert (clinician["displayName"], clinician["registrationNumber"]) == ("Dr Test One", "12")


def test_existing_email_is_refused(run_cli: RunCli) -> None:
    run_cli(ADD_COMMAND)

    with pytest.raises(SystemExit, match="already exists"):
        run_cli(ADD_COMMAND)


def test_blank_name_is_refused(run_cli: RunCli) -> None:
    with pytest.raises(SystemExit, match=r"Invalid arguments\. name"):
        run_cli("add-clinician --email ada@example.com --name ' ' --registration-number 12")


def test_clinician_is_disabled_by_id(run_cli: RunCli) -> None:
    [added] = run_cli(ADD_COMMAND)

    [disabled] = run_cli(f"disable-clinician --id {added['id']}")

    assert disabled["disabledAt"] is not None


def test_patient_cannot_be_disabled(run_cli: RunCli, patient: Patient) -> None:
    with pytest.raises(SystemExit, match="No clinician"):
        run_cli(f"disable-clinician --email {PATIENT_EMAIL}")


def test_account_changes_are_in_the_audit_log(run_cli: RunCli) -> None:
    run_cli(ADD_COMMAND)
    run_cli("disable-clinician --email ADA@example.com")
    run_cli("enable-clinician --email ada@example.com")

    actions = [entry["action"] for entry in run_cli("list-audit-events")]

    assert actions == ["clinician_added", "clinician_disabled", "clinician_enabled"]


@pytest.mark.parametrize("name", ["TOKEN_SECRET", "EMAIL_HASH_SECRET", "MESSAGE_SECRET"])
def test_server_refuses_to_start_without_a_secret(
    monkeypatch: pytest.MonkeyPatch, name: str
) -> None:
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        run_command(create_parser("sorrel").parse_args(["serve"]), Settings)


def test_server_refuses_to_start_without_a_backup_directory(
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.delenv("BACKUP_DIRECTORY", raising=False)

    with pytest.raises(SystemExit, match="BACKUP_DIRECTORY: Field required"):
        run_command(create_parser("sorrel").parse_args(["serve"]), Settings)


def test_server_refuses_a_short_secret(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("TOKEN_SECRET", "x" * 31)

    with pytest.raises(SystemExit, match=r"TOKEN_SECRET: .* at least 32"):
        run_command(create_parser("sorrel").parse_args(["serve"]), Settings)


def test_server_refuses_to_start_on_an_unmigrated_database(unused_database_url: str) -> None:
    create_database_if_missing(unused_database_url)
    settings = create_test_settings(unused_database_url)

    with pytest.raises(SystemExit, match=r"revision none.*sorrel migrate"):
        run_command(create_parser("sorrel").parse_args(["serve"]), lambda: settings)


def test_server_refuses_to_start_without_postgresql(refusing_port: int) -> None:
    settings = create_test_settings(f"postgresql://127.0.0.1:{refusing_port}/sorrel")

    with pytest.raises(SystemExit, match="PostgreSQL is unavailable"):
        run_command(create_parser("sorrel").parse_args(["serve"]), lambda: settings)
