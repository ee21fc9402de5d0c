from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_queries(context):
    """Yield the list of SQL statements that the application runs inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(context.engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(context.engine.sync_engine, "before_cursor_execute", record_statement)
