"""Score cached samples with a branch."""

from itertools import batched

import numpy as np
import torch
from numpy.typing import NDArray

from classifier.cache import SampleCache
from classifier.model import Branch

SCORING_BATCH_SIZE = 4


@torch.inference_mode()
def score_cache(branch: Branch, cache: SampleCache, view_name: str) -> NDArray[np.float32]:
    """Return one logit per sample of `cache`."""
    branch.eval()
    logits = [
        branch(torch.from_numpy(np.stack([cache.read_view(view_name, i) for i in indices])))[0]
        for indices in batched(range(len(cache.samples)), SCORING_BATCH_SIZE)
    ]
    return torch.cat(logits).numpy()
