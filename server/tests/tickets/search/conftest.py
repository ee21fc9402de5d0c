import pytest

from counterdesk.tickets.search import matching


@pytest.fixture(params=[300, 0], ids=["scan", "index"])
def _search_strategy(request, monkeypatch):
    """Run the test once through the scan of the newest tickets, and once through the indexes."""
    monkeypatch.setattr(matching, "SCANNED_TICKET_COUNT", request.param)
