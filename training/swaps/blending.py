"""Synthesise a face swap from a real face. Lengths are fractions of the face's side."""

from random import Random
from typing import cast

import cv2
import numpy as np
from numpy.typing import NDArray

from classifier.preprocessing import Pixels
from swaps.face_cache import CachedFace
from swaps.geometry import Points, get_face_square

type Mask = NDArray[np.float32]

# Masks, warps and lighting are smooth, so they are computed on a grid of this side.
GRID_SIDE = 48
WARP_LANDMARK_STEP = 3
WARP_RADIUS = 0.06
# The face's side in the output of a 128 px one-shot swapper is about 90 px.
GENERATED_FACE_SIDES = (60, 115)
MAXIMUM_RESAMPLING_SCALE = 0.7


def resize_square[Array: (Pixels, Mask)](array: Array, side: int, interpolation: int) -> Array:
    return cast(Array, cv2.resize(array, (side, side), interpolation=interpolation))


def draw_smooth_field(side: int, deviation: float, random: Random) -> Points:
    """Return a random displacement in pixels for each pixel of a square."""
    coarse = np.random.default_rng(random.getrandbits(32)).normal(0, deviation, (6, 6, 2))
    return resize_square(coarse.astype(np.float32), side, cv2.INTER_CUBIC)


def draw_mask(face: CachedFace, random: Random, allows_square: bool) -> Mask:
    """Return a feathered mask of the face's hull, or of the square that a swapper pastes."""
    side = len(face.pixels)
    landmarks = face.landmarks * np.float32(2 * GRID_SIDE / side)
    square = get_face_square(landmarks)
    matrix = square.get_matrix()
    if allows_square and random.random() < 0.55:
        corners = np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]]) * random.uniform(0.85, 1.15)
        outline = (corners - [0, 0.08]) @ matrix[:, :2].T + matrix[:, 2]
    else:
        local = (landmarks - matrix[:, 2]) @ np.linalg.inv(matrix[:, :2]).T
        local[:, 1] = np.maximum(local[:, 1], random.uniform(-1.05, -0.55))  # Cuts the forehead.
        local *= [random.uniform(0.75, 1), random.uniform(0.82, 1.02)]
        outline = local @ matrix[:, :2].T + matrix[:, 2]
    mask = np.zeros((2 * GRID_SIDE, 2 * GRID_SIDE), np.float32)
    cv2.fillConvexPoly(mask, cv2.convexHull(outline.round().astype(np.int32)), [1])
    feathered = cv2.GaussianBlur(mask, (0, 0), square.side * random.uniform(0.012, 0.06))
    return resize_square(cast(Mask, feathered), side, cv2.INTER_LINEAR)


def paste_face(face: CachedFace, replacement: Pixels, mask: Mask) -> Pixels:
    return cast(Pixels, cv2.blendLinear(replacement, face.pixels, mask, 1 - mask))


def remap_pixels(pixels: Pixels, coordinates: Points) -> Pixels:
    x, y = cv2.split(coordinates)
    return cast(Pixels, cv2.remap(pixels, x, y, cv2.INTER_CUBIC, None, cv2.BORDER_REPLICATE))


def get_pixel_coordinates(side: int) -> Points:
    axis = np.arange(side, dtype=np.float32)
    return np.dstack(np.meshgrid(axis, axis))


def deform_face(face: CachedFace, random: Random) -> Pixels:
    """Shift, scale and bend the face slightly, as a change of identity does."""
    side, square = len(face.pixels), get_face_square(face.landmarks)
    field = draw_smooth_field(side, square.side * random.uniform(0.003, 0.018), random)
    scale = random.uniform(0.96, 1.04)
    offset = [centre * (1 - scale) for centre in (square.x, square.y)]
    coordinates = get_pixel_coordinates(side) * scale + field + np.array(offset, np.float32)
    return remap_pixels(face.pixels, coordinates)


def warp_donor(face: CachedFace, donor: CachedFace, random: Random) -> Pixels:
    """Return `donor` with the landmarks and the coarse lighting of `face`."""
    side, face_side = len(face.pixels), get_face_square(face.landmarks).side
    points = face.landmarks[::WARP_LANDMARK_STEP]
    scale = min(1, 1.2 * face_side / get_face_square(donor.landmarks).side)
    donor_pixels = resize_square(donor.pixels, round(scale * len(donor.pixels)), cv2.INTER_AREA)
    donor_points = donor.landmarks[::WARP_LANDMARK_STEP] * scale

    affine = np.linalg.lstsq(np.insert(points, 2, 1, axis=1), donor_points)[0]
    residuals = donor_points - points @ affine[:2] - affine[2]
    grid = ((get_pixel_coordinates(GRID_SIDE) + 0.5) * side / GRID_SIDE).reshape(-1, 2)
    distances = (grid**2).sum(1)[:, None] - 2 * grid @ points.T + (points**2).sum(1)
    weights = np.exp(np.maximum(-30, -distances / (2 * (WARP_RADIUS * face_side) ** 2)))
    sources = grid @ affine[:2] + affine[2] + weights @ residuals / (weights.sum(1)[:, None] + 1e-3)
    coordinates = sources.reshape(GRID_SIDE, GRID_SIDE, 2).astype(np.float32)
    warped = remap_pixels(donor_pixels, resize_square(coordinates, side, cv2.INTER_LINEAR) - 0.5)

    deviation = random.uniform(0.025, 0.12) * face_side * GRID_SIDE / side
    target_light, donor_light = (
        cv2.GaussianBlur(resize_square(pixels, GRID_SIDE, cv2.INTER_AREA) + 4.0, (0, 0), deviation)
        for pixels in (face.pixels, warped)
    )
    gain = resize_square((target_light / donor_light).astype(np.float32), side, cv2.INTER_LINEAR)
    return cast(Pixels, cv2.multiply(warped, gain, dtype=cv2.CV_8U))


def shift_colours(pixels: Pixels, strength: float, random: Random) -> Pixels:
    """Change the contrast, brightness, saturation and tint by up to about `strength`."""
    contrast, saturation = (1 + random.uniform(-strength, strength) for _ in range(2))
    mixing = contrast * (saturation * np.eye(3) + (1 - saturation) / 3)
    brightness = 110 * (1 - contrast) + 100 * random.uniform(-strength, strength)
    offsets = [brightness + 40 * random.uniform(-strength, strength) for _ in range(3)]
    return cast(Pixels, cv2.transform(pixels, np.column_stack([mixing, offsets])))


def sharpen_pixels(pixels: Pixels, amount: float) -> Pixels:
    blurred = cv2.GaussianBlur(pixels, (0, 0), 1)
    return cast(Pixels, cv2.addWeighted(pixels, 1 + amount, blurred, -amount, 0))


def imitate_decoder(pixels: Pixels, scale: float, random: Random) -> Pixels:
    """Pass `pixels` through `scale` times their resolution, with a network's clean rendering."""
    side = len(pixels)
    reduction = random.choice([cv2.INTER_AREA, cv2.INTER_AREA, cv2.INTER_LINEAR])
    reduced = resize_square(pixels, round(side * scale), reduction)
    if random.random() < 0.6:
        reduced = cast(Pixels, cv2.bilateralFilter(reduced, 5, random.uniform(8, 35), 1.5))
    if random.random() < 0.5:
        reduced = sharpen_pixels(reduced, random.uniform(0.2, 1))
    enlargement = random.choice([cv2.INTER_LINEAR, cv2.INTER_LINEAR, cv2.INTER_CUBIC])
    return resize_square(reduced, side, enlargement)


def blend_with_self(face: CachedFace, random: Random) -> Pixels:
    """A self-blended image (Shiohara and Yamasaki, 2022)."""
    replacement = shift_colours(deform_face(face, random), random.uniform(0.06, 0.2), random)
    draw = random.random()
    if draw < 0.55:
        replacement = imitate_decoder(replacement, random.uniform(0.3, 0.7), random)
    elif draw < 0.75:
        replacement = sharpen_pixels(replacement, random.uniform(0.5, 1.5))
    mask = draw_mask(face, random, allows_square=False)
    return paste_face(face, replacement, mask * random.choice([0.6, 0.8, 1, 1, 1]))


def imitate_one_shot_swap(face: CachedFace, donor: CachedFace, random: Random) -> Pixels:
    """Paste an enlarged low-resolution face whose colours match the target's."""
    scale = random.uniform(*GENERATED_FACE_SIDES) / get_face_square(face.landmarks).side
    replacement = deform_face(face, random)
    # On a small face resampling alone leaves no trace, so the identity has to change.
    if scale > MAXIMUM_RESAMPLING_SCALE or random.random() < 0.4:
        inner_mask = draw_mask(face, random, allows_square=False) * random.uniform(0.6, 1)
        replacement = paste_face(face, warp_donor(face, donor, random), inner_mask)
    replacement = imitate_decoder(replacement, min(scale, 0.9), random)
    replacement = shift_colours(replacement, 0.03, random)
    return paste_face(face, replacement, draw_mask(face, random, allows_square=True))


def imitate_restored_swap(face: CachedFace, donor: CachedFace, random: Random) -> Pixels:
    """Paste a generated face at full resolution, as a swapper with a face restorer does."""
    replacement = shift_colours(warp_donor(face, donor, random), 0.04, random)
    if random.random() < 0.4:
        replacement = imitate_decoder(replacement, 1, random)
    return paste_face(face, replacement, draw_mask(face, random, allows_square=False))


def smooth_skin(face: CachedFace, random: Random) -> CachedFace:
    """Apply a beauty filter, which is not a swap: it keeps the edges of the eyes and mouth."""
    smoothed = cast(Pixels, cv2.bilateralFilter(face.pixels, 7, random.uniform(10, 35), 3))
    mask = draw_mask(face, random, allows_square=False) * random.uniform(0.5, 0.9)
    return CachedFace(paste_face(face, smoothed, mask), face.landmarks)
