"""The demo photo of a card terminal."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageFont, ImageOps

PHOTO_SIZE = (1200, 900)
# Leaves out the corners that the rotation empties.
VISIBLE_BOX = (40, 0, 1160, 840)
KEY_ROWS = ("123", "456", "789", "X0>")
KEY_COLORS = {"X": "#C0392B", ">": "#27965A"}


def draw_counter() -> Image.Image:
    grain = Image.effect_noise((12, 300), 40).resize(PHOTO_SIZE, Image.Resampling.BICUBIC)
    return ImageOps.colorize(grain, "#7A4E2B", "#DDB583").convert("RGBA")


def draw_terminal() -> Image.Image:
    terminal = Image.new("RGBA", PHOTO_SIZE)
    canvas = ImageDraw.Draw(terminal)

    def draw_text(center: tuple[int, int], text: str, size: int, color: str) -> None:
        canvas.text(center, text, color, ImageFont.load_default(size), anchor="mm")

    canvas.rounded_rectangle((350, 50, 850, 980), 56, "#24282D", "#454B52", 5)
    draw_text((600, 92), "PayLane P400", 24, "#9AA3AB")
    canvas.rounded_rectangle((392, 125, 808, 490), 14, "#EEF4F7")
    canvas.ellipse((555, 160, 645, 250), "#D63A2A")
    draw_text((600, 205), "!", 64, "white")
    draw_text((600, 305), "DECLINED", 60, "#D63A2A")
    draw_text((600, 380), "Host unreachable", 38, "#1A1A1A")
    draw_text((600, 432), "Error 91", 38, "#1A1A1A")
    for row_index, labels in enumerate(KEY_ROWS):
        for column_index, label in enumerate(labels):
            left, top = 396 + column_index * 141, 530 + row_index * 92
            key_color = KEY_COLORS.get(label, "#3B4148")
            canvas.rounded_rectangle((left, top, left + 126, top + 74), 16, key_color)
            draw_text((left + 63, top + 37), label, 38, "white")
    return terminal.rotate(-7, Image.Resampling.BICUBIC)


def draw_terminal_photo() -> bytes:
    terminal = draw_terminal()
    photo = draw_counter()
    shadow_mask = terminal.getchannel("A").filter(ImageFilter.GaussianBlur(28))
    photo.paste("#2B1A0C", (22, 16), shadow_mask)
    photo.alpha_composite(terminal)

    output = BytesIO()
    photo.convert("RGB").crop(VISIBLE_BOX).save(output, "JPEG", quality=85)
    return output.getvalue()
