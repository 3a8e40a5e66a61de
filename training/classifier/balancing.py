"""Sampling weights under which size, encoding and content kind say little about the label."""

import re
import zlib
from bisect import bisect
from collections import Counter
from collections.abc import Hashable, Sequence

import numpy as np
from numpy.typing import NDArray

from classifier.cache import Sample

CONTENT_FACTORS = {"photo": 1.5, "face": 0.9, "mixed": 1.0, "art": 0.6, "graphic": 0.5}
LEGACY_GENERATORS = re.compile(r"sd1|sd2|stable diffusion|stylegan|deepfloyd|kandinsky")
MODERN_GENERATORS = re.compile(
    r"banana|gpt|flux|midjourney|seedream|grok|dall-e|qwen|z-image|wan|ideogram|imagen|recraft|v0"
)
# Beyond this count, more files of one source add little variety.
MAXIMUM_WEIGHTED_FILE_COUNT = 400
MIXED_PHOTO_PERCENTAGE = 65
SIZE_BIN_EDGES = (300, 420, 560, 700, 900, 1150)
QUALITY_BIN_EDGES = (1, 70, 79, 87, 93)
RAKING_ITERATION_COUNT = 12
MAXIMUM_RAKING_FACTOR = 6


def compute_source_weight(file_count: int, generator: str, content: str) -> float:
    """Return a source's total weight: damped in size, higher for photos and modern generators."""
    generator_factor = 1.0
    if LEGACY_GENERATORS.search(generator):
        generator_factor = 0.45
    elif MODERN_GENERATORS.search(generator):
        generator_factor = 1.5
    size_factor = float(np.sqrt(min(file_count, MAXIMUM_WEIGHTED_FILE_COUNT)))
    return size_factor * CONTENT_FACTORS[content] * generator_factor


def get_content_kind(sample: Sample) -> str:
    """Return photo, face or artwork. The files of a `mixed` source are apportioned."""
    if sample["content"] == "mixed":
        is_photo = zlib.crc32(sample["path"].encode()) % 100 < MIXED_PHOTO_PERCENTAGE
        return "photo" if is_photo else "artwork"
    return "artwork" if sample["content"] in ("art", "graphic") else sample["content"]


def get_strata(sample: Sample) -> tuple[Hashable, ...]:
    """Return the sample's cell in each partition within which the classes are balanced."""
    return (
        (sample["condition"], bisect(SIZE_BIN_EDGES, sample["stored_short_side"])),
        (sample["codec"], bisect(SIZE_BIN_EDGES, sample["short_side"])),
        (sample["condition"], sample["codec"], bisect(QUALITY_BIN_EDGES, sample["quality"])),
        get_content_kind(sample),
    )


def compute_sample_weights(samples: Sequence[Sample]) -> NDArray[np.float64]:
    """Return weights that sum to 0.5 per class, balanced per stratum by bounded raking."""
    sample_counts = Counter(sample["source"] for sample in samples)
    file_counts = Counter(source for source, _ in {(s["source"], s["path"]) for s in samples})
    descriptions = {s["source"]: (s["generator"], s["content"]) for s in samples}
    source_weights = {
        source: compute_source_weight(file_counts[source], *description) / sample_counts[source]
        for source, description in descriptions.items()
    }
    labels = np.array([sample["label"] == "ai" for sample in samples], np.int64)
    prior = np.array([source_weights[sample["source"]] for sample in samples])
    prior /= 2 * np.bincount(labels, prior)[labels]

    partitions = []
    for cells in zip(*map(get_strata, samples), strict=True):
        cell_indices = {cell: index for index, cell in enumerate(dict.fromkeys(cells))}
        partitions.append(np.array([cell_indices[cell] for cell in cells]))
    weights = prior
    for partition in partitions * RAKING_ITERATION_COUNT:
        totals = np.full((partition.max() + 1, 2), 1e-9)
        np.add.at(totals, (partition, labels), weights)
        weights = weights * np.sqrt(totals[partition, 1 - labels] / totals[partition, labels])
        weights /= 2 * np.bincount(labels, weights)[labels]
        weights = weights.clip(prior / MAXIMUM_RAKING_FACTOR**2, prior * MAXIMUM_RAKING_FACTOR)
    return weights / (2 * np.bincount(labels, weights)[labels])
