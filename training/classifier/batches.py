"""Balanced, augmented training batches from the sample cache."""

import time
from collections.abc import Callable, Iterator

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from classifier.balancing import compute_sample_weights
from classifier.cache import TILE_COUNT, SampleCache
from classifier.preprocessing import CONTENT_SIDE, Pixels

BATCH_SIZE = 32
TRAINING_TILE_COUNT = 3
SCALED_TILE_PROBABILITY = 0.5
TRAINING_CONTENT_SIDE = 128
CONTENT_CELLS_PER_SIDE = 4
CUTMIX_PROBABILITY = 0.6
SHARD_RELOAD_SECONDS = 90
LUMA_COEFFICIENTS = np.array([0.299, 0.587, 0.114])


def jitter_colour(pixels: Pixels, random: Generator) -> Pixels:
    """Vary saturation, contrast, brightness and white balance, so that grading is a weak cue."""
    saturation = 0 if random.random() < 0.05 else random.uniform(0.7, 1.3)
    contrast = random.uniform(0.8, 1.15)
    matrix = saturation * np.eye(3) + (1 - saturation) * LUMA_COEFFICIENTS
    matrix *= contrast * random.uniform(0.96, 1.04, (3, 1))
    offset = np.full((3, 1), 128 * (1 - contrast) + random.uniform(-15, 15))
    return np.asarray(cv2.transform(pixels, np.hstack([matrix, offset])), np.uint8)


def draw_content(cache: SampleCache, index: int, random: Generator) -> Pixels:
    top, left = random.integers(CONTENT_SIDE - TRAINING_CONTENT_SIDE + 1, size=2)
    content = cache.read_view("content", index)[top:, left:]
    content = content[:TRAINING_CONTENT_SIDE, :TRAINING_CONTENT_SIDE]
    return jitter_colour(content, random) if random.random() < 0.6 else content


def draw_tiles(cache: SampleCache, index: int, random: Generator) -> Pixels:
    view_name = "scaled_tiles" if random.random() < SCALED_TILE_PROBABILITY else "tiles"
    tile_indices = random.choice(TILE_COUNT, TRAINING_TILE_COUNT, replace=False)
    return cache.read_view(view_name, index)[tile_indices]


def apply_cutmix(content: Tensor, labels: Tensor, random: Generator) -> tuple[Tensor, Tensor]:
    """Give some images the right or bottom half of another, and return a label per feature cell.

    Each cell must then be scored on local evidence, not on the subject of the whole picture.
    """
    cell_labels = labels[:, None, None].repeat(1, CONTENT_CELLS_PER_SIDE, CONTENT_CELLS_PER_SIDE)
    is_mixed = random.random(len(labels)) < CUTMIX_PROBABILITY
    donors = np.where(is_mixed, random.permutation(len(labels)), np.arange(len(labels)))
    axis = int(random.integers(1, 3))
    content, cell_labels = (
        torch.cat([values.chunk(2, axis)[0], values[donors].chunk(2, axis)[1]], axis)
        for values in (content, cell_labels)
    )
    return content, cell_labels.flatten(1)


VIEW_READERS: dict[str, Callable[[SampleCache, int, Generator], Pixels]] = {
    "content": draw_content,
    "tiles": draw_tiles,
}


def generate_batches(
    cache: SampleCache, branch_name: str, random: Generator
) -> Iterator[tuple[Tensor, Tensor]]:
    """Yield (inputs, labels per cell or tile), half AI, including shards added meanwhile."""
    draw_view = VIEW_READERS[branch_name]
    labels = torch.tensor([0.0, 1.0]).repeat_interleave(BATCH_SIZE // 2)
    while True:
        cache.load_new_shards()
        weights = compute_sample_weights(cache.samples)
        is_ai = np.array([sample["label"] == "ai" for sample in cache.samples])
        distributions = [np.cumsum(2 * weights * mask) for mask in (~is_ai, is_ai)]
        reload_time = time.monotonic() + SHARD_RELOAD_SECONDS
        while time.monotonic() < reload_time:
            indices = np.concatenate(
                [np.searchsorted(cdf, random.random(BATCH_SIZE // 2)) for cdf in distributions]
            )
            views = [draw_view(cache, index, random) for index in indices]
            views = [view[..., ::-1, :] if random.random() < 0.5 else view for view in views]
            inputs = torch.from_numpy(np.ascontiguousarray(views))
            if branch_name == "content":
                yield apply_cutmix(inputs, labels, random)
            else:
                yield inputs, labels[:, None].expand(-1, TRAINING_TILE_COUNT)
