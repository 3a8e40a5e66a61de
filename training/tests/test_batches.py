import numpy as np
import pytest
import torch
from torch.nn.functional import avg_pool2d

from classifier.batches import CONTENT_CELLS_PER_SIDE, TRAINING_CONTENT_SIDE, apply_cutmix


@pytest.mark.parametrize("seed", range(4))
def test_cutmix_labels_each_cell_as_the_image_that_it_came_from(seed: int) -> None:
    labels = torch.tensor([0.0, 1.0] * 8)
    content = labels[:, None, None, None].repeat(1, TRAINING_CONTENT_SIDE, TRAINING_CONTENT_SIDE, 3)

    mixed, cell_labels = apply_cutmix(content, labels, np.random.default_rng(seed))

    cell_means = avg_pool2d(mixed[..., 0], TRAINING_CONTENT_SIDE // CONTENT_CELLS_PER_SIDE)
    assert not torch.equal(mixed, content)
    assert torch.equal(cell_labels, cell_means.flatten(1))
