"""The model's input contract. The app's TypeScript preprocessing must match this module."""

from pathlib import Path
from typing import cast

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

type Pixels = NDArray[np.uint8]

MAXIMUM_SHORT_SIDE = 1536
CROP_FRACTION = 0.6
CONTENT_SIDE = 160
SCALED_SIDE = 320
TILE_SIDE = 64
TILE_ALIGNMENT = 16
TILE_GRID_SIDE = 3


def resize_bilinear(pixels: Pixels, width: int, height: int) -> Pixels:
    """Resize without antialiasing. INTER_LINEAR rounds some pixels down, which the app does not."""
    return cast(Pixels, cv2.resize(pixels, (width, height), interpolation=cv2.INTER_LINEAR_EXACT))


def halve_to_limit(pixels: Pixels, short_side_limit: int) -> Pixels:
    """Halve both sides while the short side exceeds `short_side_limit`."""
    while min(pixels.shape[:2]) > short_side_limit:
        pixels = resize_bilinear(pixels, pixels.shape[1] // 2, pixels.shape[0] // 2)
    return pixels


def read_pixels(path: Path) -> Pixels:
    """Decode to upright RGB, with alpha composited on white and MAXIMUM_SHORT_SIDE applied."""
    with Image.open(path) as file:
        ImageOps.exif_transpose(file, in_place=True)
        image: Image.Image = file
        if image.has_transparency_data:
            background = Image.new("RGBA", image.size, "white")
            image = Image.alpha_composite(background, image.convert("RGBA"))
        pixels = np.asarray(image if image.mode == "RGB" else image.convert("RGB"))
    return halve_to_limit(pixels, MAXIMUM_SHORT_SIDE)


def resize_in_steps(pixels: Pixels, width: int, height: int) -> Pixels:
    """Resize as the app does: bilinear steps that reduce a side by at most half."""
    while pixels.shape[:2] != (height, width):
        next_height, next_width = (side // 2 for side in pixels.shape[:2])
        pixels = resize_bilinear(pixels, max(width, next_width), max(height, next_height))
    return pixels


def scale_crop(crop: Pixels, side: int) -> Pixels:
    return resize_in_steps(crop, side, side)


def get_tile_origins(crop_origin: int, crop_side: int) -> list[int]:
    """Return the aligned tile origins along one axis, in image coordinates."""
    first = -(-crop_origin // TILE_ALIGNMENT)
    last = (crop_origin + crop_side - TILE_SIDE) // TILE_ALIGNMENT
    return [
        (first + (last - first) * index // (TILE_GRID_SIDE - 1)) * TILE_ALIGNMENT
        for index in range(TILE_GRID_SIDE)
    ]


def cut_tile_grid(pixels: Pixels, left: int, top: int, side: int) -> Pixels:
    """Return the tiles of the square at (`left`, `top`), row by row."""
    return np.array(
        [
            pixels[y : y + TILE_SIDE, x : x + TILE_SIDE]
            for y in get_tile_origins(top, side)
            for x in get_tile_origins(left, side)
        ]
    )


def extract_five_crops(pixels: Pixels) -> tuple[Pixels, Pixels, Pixels]:
    """Return the graph's inputs for top left, top right, centre, bottom left, bottom right."""
    height, width = pixels.shape[:2]
    side = round(CROP_FRACTION * min(height, width))
    right, bottom = width - side, height - side
    origins = [(0, 0), (right, 0), (right // 2, bottom // 2), (0, bottom), (right, bottom)]
    crops = [pixels[top : top + side, left : left + side] for left, top in origins]
    content = [scale_crop(crop, CONTENT_SIDE) for crop in crops]
    tiles = [cut_tile_grid(pixels, left, top, side) for left, top in origins]
    scaled_tiles = [cut_tile_grid(scale_crop(c, SCALED_SIDE), 0, 0, SCALED_SIDE) for c in crops]
    return np.array(content), np.array(tiles), np.array(scaled_tiles)
