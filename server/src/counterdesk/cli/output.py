"""Printing results as tables or JSON, and errors as one line."""

import json
from collections.abc import Mapping, Sequence
from typing import Annotated, NoReturn

import typer

Record = Mapping[str, object]
JSON_OPTION_NAME = "--json"
JsonOption = Annotated[bool, typer.Option(JSON_OPTION_NAME, help="Print JSON instead of a table.")]


def exit_with_error(message: str, exit_code: int = 1) -> NoReturn:
    typer.echo(f"Error: {' '.join(message.split())}", err=True)
    raise typer.Exit(exit_code)


def format_value(value: object) -> str:
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, list):
        return ", ".join(value) or "-"
    return "-" if value is None else str(value)


def print_rows(rows: Sequence[Sequence[object]]) -> None:
    cells = [[format_value(value) for value in row] for row in rows]
    widths = [max(map(len, column)) for column in zip(*cells, strict=True)]
    for row in cells:
        typer.echo("  ".join(map(str.ljust, row, widths)).rstrip())


def print_json(value: object) -> None:
    typer.echo(json.dumps(value, indent=2, default=str))


def print_record(record: Record, *, as_json: bool, hint: str | None = None) -> None:
    if as_json:
        print_json(record)
        return
    print_rows(list(record.items()))
    if hint:
        typer.echo(f"\n{hint}")


def print_records(records: Sequence[Record], *, as_json: bool, empty_hint: str) -> None:
    if as_json:
        print_json(records)
    elif records:
        print_rows([list(records[0]), *(list(record.values()) for record in records)])
    else:
        typer.echo(empty_hint)
