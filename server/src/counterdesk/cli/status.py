import asyncio

import typer

from counterdesk.cli.output import JsonOption, print_json, print_rows
from counterdesk.cli.runtime import create_command_app
from counterdesk.cli.status_report import collect_status
from counterdesk.core.settings import ReleaseSettings

app = create_command_app()


@app.command("status")
def get_status(as_json: JsonOption = False) -> None:
    """Check each service, and report what needs attention. Exits with 1 if a check fails."""
    report = asyncio.run(collect_status(ReleaseSettings()))
    if as_json:
        print_json(report.model_dump())
    else:
        print_rows([(name, check.state, check.detail) for name, check in report.services.items()])
        for warning in report.warnings:
            typer.echo(f"Warning: {warning}")
    if any(check.state == "failed" for check in report.services.values()):
        raise typer.Exit(1)
