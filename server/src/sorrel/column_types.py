"""Column types that several tables share."""

from enum import StrEnum

from sqlalchemy import Column, Enum


def create_enum_column(enum_type: type[StrEnum]) -> Column[str]:
    """Store the members' values as text, so that a new member needs no migration."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=False)
