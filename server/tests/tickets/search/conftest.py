import pytest

from counterdesk.tickets.search import matching


@pytest.fixture(params=[100, 2, 0], ids=["scan", "repeated_scan", "index"])
def _search_strategy(request, monkeypatch):
    """Run the test through each way in which matching can find tickets."""
    monkeypatch.setattr(matching, "FIRST_SCAN_SIZE", request.param)
