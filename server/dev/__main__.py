"""Starts the development API: `python -m dev`."""

import argparse
import asyncio
import contextlib
import shutil
import socket
import sys

import psycopg
from pydantic import ValidationError
from sqlalchemy.exc import ArgumentError, DBAPIError

from dev.databases import create_database_if_missing, drop_database, get_database_url
from dev.sample_data import TEST_CLINICIAN, TEST_PATIENT_EMAIL
from dev.seeding import seed_database
from dev.settings import (
    CONSOLE_PORT,
    INBOX_PORT,
    PREVIEW_PORT,
    SMTP_PORT,
    create_development_settings,
    get_backup_directory,
)
from sorrel.app import create_app
from sorrel.migration import migrate_database
from sorrel.serving import configure_logging, create_uvicorn_server
from sorrel.settings import Settings, describe_invalid_settings


class StartupError(Exception):
    pass


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Start the development API.")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--database", help="database name, replacing the one in DATABASE_URL")
    parser.add_argument(
        "--reset-database", action="store_true", help="drop the database and its backups first"
    )
    parser.add_argument("--smtp-port", type=int, default=SMTP_PORT)
    parser.add_argument("--allowed-origins", help="comma-separated browser origins")
    parser.add_argument("--no-sample-threads", action="store_true", help="seed only the clinician")
    parser.add_argument(
        "--sign-in-limit", type=int, help="hourly limit of sign-in requests per email and client"
    )
    return parser.parse_args()


def create_settings(arguments: argparse.Namespace) -> Settings:
    options = {
        "smtp_port": arguments.smtp_port,
        "allowed_origins": arguments.allowed_origins,
        "code_requests_per_email_per_hour": arguments.sign_in_limit,
        "code_requests_per_client_per_hour": arguments.sign_in_limit,
        "code_attempts_per_client_per_hour": arguments.sign_in_limit,
    }
    overrides = {name: value for name, value in options.items() if value is not None}
    try:
        return create_development_settings(get_database_url(arguments.database), **overrides)
    except ValidationError as error:
        raise StartupError(describe_invalid_settings(error)) from error
    except (ArgumentError, ValueError) as error:
        raise StartupError("DATABASE_URL is not a postgresql:// URL") from error


def bind_socket(host: str, port: int) -> socket.socket:
    try:
        listening_socket = socket.create_server((host, port))
    except (OSError, OverflowError) as error:
        raise StartupError(f"cannot listen on {host}:{port} ({error})") from error
    # asyncio disables Nagle's algorithm only on connections to a socket that it created itself.
    listening_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listening_socket


def prepare_database(database_url: str, *, should_reset: bool) -> None:
    try:
        if should_reset:
            drop_database(database_url)
            shutil.rmtree(get_backup_directory(database_url), ignore_errors=True)
        create_database_if_missing(database_url)
        migrate_database(database_url)
    except (psycopg.Error, DBAPIError, ValueError) as error:
        reason = str(error).splitlines()[0]
        raise StartupError(
            f"PostgreSQL is not usable; start it or set DATABASE_URL ({reason})"
        ) from error


def print_addresses(host: str, port: int) -> None:
    print(
        f"API      http://{host}:{port}",
        f"Preview  http://localhost:{PREVIEW_PORT}",
        f"Console  http://localhost:{CONSOLE_PORT}",
        f"Inbox    http://127.0.0.1:{INBOX_PORT} (sign-in codes arrive here)",
        f"Test clinician  {TEST_CLINICIAN.email}",
        f"Test patient    {TEST_PATIENT_EMAIL}, or any other address",
        sep="\n",
        flush=True,
    )


def main() -> None:
    arguments = parse_arguments()
    configure_logging()
    try:
        settings = create_settings(arguments)
        # Binding first keeps a second instance from resetting the database of a running one.
        listening_socket = bind_socket(arguments.host, arguments.port)
        prepare_database(settings.database_url, should_reset=arguments.reset_database)
    except StartupError as error:
        sys.exit(f"The API cannot start: {' '.join(str(error).split())}")
    asyncio.run(seed_database(settings, has_sample_threads=not arguments.no_sample_threads))
    print_addresses(arguments.host, listening_socket.getsockname()[1])
    server = create_uvicorn_server(create_app(settings), arguments.host, arguments.port)
    with contextlib.suppress(KeyboardInterrupt):
        server.run(sockets=[listening_socket])


if __name__ == "__main__":
    main()
