from counterdesk.cli.output import JsonOption, print_record
from counterdesk.cli.runtime import create_command_app
from counterdesk.cli.schema import get_head_revision
from counterdesk.core.database import migrate_database
from counterdesk.core.settings import DatabaseSettings

app = create_command_app()


@app.command("migrate")
def migrate_schema(as_json: JsonOption = False) -> None:
    """Create or upgrade the database schema. Safe to repeat."""
    migrate_database(DatabaseSettings().database_url)
    print_record({"revision": get_head_revision()}, as_json=as_json, hint="The schema is current.")
