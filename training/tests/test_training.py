import pytest
import torch

from classifier.hogwild import compute_rate_factor
from classifier.muon import orthogonalise


def test_learning_rate_reaches_zero_at_the_deadline_whatever_the_step_count() -> None:
    assert compute_rate_factor(step_index=100, progress=1) == pytest.approx(0)


def test_orthogonalise_moves_singular_values_close_to_one() -> None:
    matrix = torch.diag(torch.tensor([10.0, 1.0, 0.1]))
    assert torch.linalg.svdvals(orthogonalise(matrix)).tolist() == pytest.approx([1] * 3, abs=0.35)
