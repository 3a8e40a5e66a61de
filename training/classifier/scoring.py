"""Score cached samples with a branch."""

from itertools import batched

import numpy as np
import torch
from numpy.typing import NDArray

from classifier.cache import SampleCache
from classifier.model import Branch, ContentBranch

SCORING_BATCH_SIZE = 4


@torch.inference_mode()
def score_cache(branch: Branch, cache: SampleCache) -> NDArray[np.float32]:
    """Return one logit per sample of `cache`."""
    branch.eval()
    read_view = cache.read_content if isinstance(branch, ContentBranch) else cache.read_tiles
    logits = [
        branch(torch.from_numpy(np.stack([read_view(index) for index in indices])))[0]
        for indices in batched(range(len(cache.samples)), SCORING_BATCH_SIZE)
    ]
    return torch.cat(logits).numpy()
