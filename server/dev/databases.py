"""Creation and removal of development and test databases."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///sorrel_dev"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL or the local default, with `database_name` as its database if given."""
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return replace_database_name(database_url, database_name) if database_name else database_url


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("DATABASE_URL names no database")
    return database_name


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=4
    )


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
