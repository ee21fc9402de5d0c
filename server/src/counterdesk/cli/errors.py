"""Describing the errors that an operator can fix."""

from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import ArgumentError, DBAPIError

from counterdesk.core.errors import DomainError

SCHEMA_OUTDATED_MESSAGE = "the database schema is not up to date; run `counterdesk migrate`"


def describe_operator_error(error: Exception) -> str | None:
    """Return None for a fault in this program, which keeps its traceback."""
    if isinstance(error, DomainError):
        return error.detail
    if isinstance(error, ValidationError) and error.title.endswith("Settings"):
        return describe_invalid_settings(error)
    if isinstance(error, DBAPIError):
        return describe_database_error(error)
    if isinstance(error, ArgumentError):
        return f"DATABASE_URL: {error}"
    if isinstance(error, UnicodeEncodeError):
        return "an argument is not valid UTF-8"
    return None


def describe_invalid_settings(error: ValidationError) -> str:
    missing_names, problems = [], []
    for item in error.errors():
        name = str(item["loc"][0]).upper() if item["loc"] else "settings"
        if item["type"] == "missing":
            missing_names.append(name)
        elif item["type"] == "too_short":
            problems.append(f"{name}: must be {item['ctx']['min_length']} characters or more")
        else:
            problems.append(f"{name}: {item['msg'].removeprefix('Value error, ')}")
    if missing_names:
        problems.insert(0, f"set {', '.join(missing_names)} in the environment")
    return "; ".join(problems)


def describe_database_error(error: DBAPIError) -> str:
    if isinstance(error.orig, UndefinedTable):
        return SCHEMA_OUTDATED_MESSAGE
    return f"PostgreSQL (DATABASE_URL): {str(error.orig).splitlines()[0]}"
