import pytest

from counterdesk.attachments.rules import normalize_content_type, normalize_file_name


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("Købsordre 1001.PDF", "Købsordre 1001.PDF"),
        ("../../etc/passwd", "passwd"),
        ("C:\\Users\\owner\\scan.pdf", "scan.pdf"),
        ("/scans/today.pdf", "today.pdf"),
        ("Screenshot 10:15.png", "Screenshot 10:15.png"),
        ("line\r\nbreak\x00.txt", "line break.txt"),
        ("photo\u202egnp.exe", "photognp.exe"),
        ("", "attachment.png"),
        ("..", "attachment.png"),
        ("a" * 300 + ".png", "a" * 99 + "….png"),
    ],
)
def test_file_name_is_safe_to_display_and_save(file_name, expected_name):
    assert normalize_file_name(file_name, "image/png") == expected_name


@pytest.mark.parametrize(
    ("content_type", "file_name", "expected_type"),
    [
        ("Text/Plain; charset=utf-8", "log", "text/plain"),
        ("application/octet-stream", "IMG_1.JPG", "image/jpeg"),
        ("image/jpg", "photo", "image/jpeg"),
        ("not a type", "data", "application/octet-stream"),
    ],
)
def test_content_type_is_normalized(content_type, file_name, expected_type):
    assert normalize_content_type(content_type, file_name) == expected_type
