from pathlib import Path

import numpy as np
from PIL import ExifTags, Image

from classifier.preprocessing import extract_five_crops, get_tile_origins, read_pixels


def test_tile_origins_are_aligned_and_inside_the_crop() -> None:
    assert get_tile_origins(crop_origin=194, crop_side=312) == [208, 320, 432]


def test_last_crop_is_at_the_bottom_right() -> None:
    pixels = np.zeros((500, 700, 3), np.uint8)
    pixels[200:, 400:] = 255
    content, _, _ = extract_five_crops(pixels)
    assert content.min(axis=(1, 2, 3)).tolist() == [0, 0, 0, 0, 255]


def test_transparent_pixels_become_white(tmp_path: Path) -> None:
    Image.new("RGBA", (8, 8)).save(tmp_path / "image.png")
    assert read_pixels(tmp_path / "image.png").min() == 255


def test_exif_orientation_is_applied(tmp_path: Path) -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    Image.new("RGB", (16, 8)).save(tmp_path / "image.jpg", exif=exif)
    assert read_pixels(tmp_path / "image.jpg").shape == (16, 8, 3)


def test_large_image_is_halved_with_floor(tmp_path: Path) -> None:
    Image.new("RGB", (1601, 1537)).save(tmp_path / "image.jpg")
    assert read_pixels(tmp_path / "image.jpg").shape == (768, 800, 3)
