from counterdesk.core.outbox import handle_next_entry


async def drain_outbox(context, kind, handler):
    while await handle_next_entry(context, kind, handler):
        pass
