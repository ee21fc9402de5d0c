"""The `counterdesk` command."""

import importlib
from typing import Any

import typer
from typer.core import TyperGroup

from counterdesk.cli.output import JSON_OPTION_NAME, exit_with_error

# Each command is the `app` of the module counterdesk.cli.<command>.
COMMAND_SUMMARIES = {
    "migrate": "Create or upgrade the database schema.",
    "serve": "Run the API.",
    "worker": "Run the worker that sends mail, webhooks and pushes.",
    "status": "Check each service, and report what needs attention.",
    "store": "Create and change stores.",
    "staff": "Invite staff and control their access.",
}


class RootCommand(TyperGroup):
    """Imports only the command that runs, for a fast start, and reports errors in one line."""

    def parse_args(self, ctx: Any, args: list[str]) -> list[str]:
        # --json is an option of each command, and operators also write it before the command.
        if JSON_OPTION_NAME in args and "--" not in args:
            args = [*(arg for arg in args if arg != JSON_OPTION_NAME), JSON_OPTION_NAME]
        return super().parse_args(ctx, args)

    def resolve_command(self, ctx: Any, args: list[str]) -> tuple[str | None, Any, list[str]]:
        name, _, remaining_args = super().resolve_command(ctx, args)
        module = importlib.import_module(f"counterdesk.cli.{name}")
        return name, typer.main.get_command(module.app), remaining_args

    def invoke(self, ctx: Any) -> Any:
        try:
            return super().invoke(ctx)
        except typer.TyperException as error:
            exit_with_error(error.format_message(), error.exit_code)
        except Exception as error:
            from counterdesk.cli.errors import describe_operator_error

            description = describe_operator_error(error)
            if description is None:
                raise
            exit_with_error(description)


app = typer.Typer(
    cls=RootCommand,
    help="Operate a Counterdesk server. Settings are read from the environment.",
    no_args_is_help=True,
    add_completion=False,
    rich_markup_mode=None,
    pretty_exceptions_enable=False,
)
for command_name, summary in COMMAND_SUMMARIES.items():
    app.add_typer(typer.Typer(), name=command_name, help=summary)
