"""Options that take several values. Typer accepts `--store A --store B`, but not `--store A B`."""

import typer

# The context_settings of a command that calls get_option_values.
ALLOW_EXTRA_ARGUMENTS = {"allow_extra_args": True}


def get_option_values(ctx: typer.Context, values: list[str] | None) -> list[str]:
    """Return the values of the command's one list option, followed by its extra arguments."""
    if ctx.args and not values:
        raise typer.BadParameter(f"unexpected argument {ctx.args[0]!r}; quote a value with spaces")
    return [*(values or []), *ctx.args]
