"""Draw one square crop of an image under a condition. No function here sees the label.

The crop is cut before it is resized and compressed, which saves most of the cost. Its origin is
a multiple of TILE_ALIGNMENT, so codec block grids fall where they do at inference.
"""

from dataclasses import dataclass
from random import Random
from string import ascii_letters
from typing import cast

import cv2
import numpy as np
from PIL import Image

from classifier.codecs import LOSSLESS, Encoding, compress_h264, compress_jpeg, compress_webp
from classifier.preprocessing import (
    CROP_FRACTION,
    MAXIMUM_SHORT_SIDE,
    TILE_ALIGNMENT,
    Pixels,
    resize_bilinear,
)

CONDITION_PROBABILITIES = {
    "original": 0.3,
    "web": 0.3,
    "social": 0.21,
    "screen": 0.15,
    "h264": 0.04,
}
# The app reads these from the screen, so they end scaled to its width.
DISPLAYED_CONDITIONS = ("screen", "h264", "clip")
MINIMUM_SHORT_SIDE = 224
SCREEN_WIDTH = 1080
RESIZE_FILTERS = (
    Image.Resampling.LANCZOS,
    Image.Resampling.LANCZOS,
    Image.Resampling.BICUBIC,
    Image.Resampling.BILINEAR,
    None,  # Android's bilinear filter, which does not antialias.
)


@dataclass(frozen=True)
class DegradedCrop:
    """`encoding` is the last one applied; `short_side` is that of the whole degraded image."""

    pixels: Pixels
    encoding: Encoding
    short_side: int


def cut_random_crop(pixels: Pixels, random: Random) -> Pixels:
    height, width = pixels.shape[:2]
    side = round(CROP_FRACTION * min(height, width))
    top = random.randrange(0, height - side + 1, TILE_ALIGNMENT)
    left = random.randrange(0, width - side + 1, TILE_ALIGNMENT)
    return pixels[top : top + side, left : left + side]


def resize_crop(crop: Pixels, short_side: float, random: Random) -> Pixels:
    """Scale `crop` as if its image were resized to `short_side`, with a random filter."""
    side = round(CROP_FRACTION * min(max(short_side, MINIMUM_SHORT_SIDE), MAXIMUM_SHORT_SIDE))
    resize_filter = random.choice(RESIZE_FILTERS)
    if resize_filter is None:
        return resize_bilinear(crop, side, side)
    return np.asarray(Image.fromarray(crop).resize((side, side), resize_filter))


def retouch_crop(crop: Pixels, random: Random) -> Pixels:
    """Occasionally sharpen, smooth or caption, as photo editors and phone cameras do."""
    draw = random.random()
    if draw < 0.12:
        amount = random.uniform(0.3, 1.2)
        blurred = cv2.GaussianBlur(crop, (0, 0), random.uniform(0.6, 1.5))
        return cast(Pixels, cv2.addWeighted(crop, 1 + amount, blurred, -amount, 0))
    if draw < 0.2:
        return cast(Pixels, cv2.bilateralFilter(crop, 5, random.uniform(8, 30), 2))
    if draw < 0.26:
        side = len(crop)
        text = "".join(random.choices(ascii_letters + " " * 10, k=20))
        origin = (random.randrange(side // 3), random.randrange(side))
        colour = random.choice([(255, 255, 255), (0, 0, 0), (255, 220, 0)])
        font, scale = cv2.FONT_HERSHEY_DUPLEX, side * random.uniform(0.001, 0.003)
        captioned = cv2.putText(crop.copy(), text, origin, font, scale, colour, 2, cv2.LINE_AA)
        return cast(Pixels, captioned)
    return crop


def degrade_for_web(crop: Pixels, short_side: int, random: Random) -> tuple[Pixels, Encoding]:
    """Resize, retouch and re-encode as a website or an image editor might."""
    draw = random.random()
    is_reduced = draw < 0.55
    if is_reduced:
        crop = resize_crop(crop, short_side * random.uniform(0.4, 0.9), random)
    elif draw < 0.67:
        crop = resize_crop(crop, min(1200, short_side * random.uniform(1.1, 1.8)), random)
    crop = retouch_crop(crop, random)
    if is_reduced and random.random() < 0.4:
        return crop, LOSSLESS
    if random.random() < 0.45:
        return compress_webp(crop, random.randint(65, 92)), Encoding("webp")
    quality = round(random.triangular(45, 98, 90))
    subsampling = random.choice(["4:2:0", "4:2:0", "4:4:4"])
    return compress_jpeg(crop, quality, subsampling), Encoding("jpeg", quality)


def draw_crop(
    pixels: Pixels, encoding: Encoding, condition: str, random: Random, jitter: float
) -> DegradedCrop:
    """Return a random crop under `condition`; `original` leaves the pixels unchanged.

    `jitter` is the probability that the nominal size and quality of a condition vary.
    """
    crop = cut_random_crop(pixels, random)
    short_side = min(pixels.shape[:2])
    is_jittered = random.random() < jitter
    size_factor = random.uniform(0.7, 1.4) if is_jittered else 1
    quality_offset = random.randint(-25, 12) if is_jittered else 0
    screen_short_side = short_side * SCREEN_WIDTH * min(size_factor, 1) / pixels.shape[1]
    if condition == "web":
        crop, encoding = degrade_for_web(crop, short_side, random)
    elif condition == "social":
        encoding = Encoding("jpeg", 75 + quality_offset)
        crop = resize_crop(crop, min(512 * size_factor, 0.9 * short_side), random)
        crop = compress_jpeg(crop, encoding.quality)
    elif condition == "screen":
        encoding = Encoding("screen", 80 + quality_offset)
        crop = compress_jpeg(crop, encoding.quality)
    elif condition == "h264":
        encoding = Encoding("h264")
        crop = resize_crop(crop, min(random.choice([360, 480, 720]), short_side), random)
        crop = compress_h264(crop, random.randint(22, 34))
    if condition in DISPLAYED_CONDITIONS:
        crop = resize_crop(crop, screen_short_side, random)
    return DegradedCrop(crop, encoding, round(len(crop) / CROP_FRACTION))
