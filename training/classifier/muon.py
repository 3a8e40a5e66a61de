"""Muon (Jordan et al., 2024), scaled to AdamW's update size (Liu et al., 2025).

`torch.optim.Muon` accepts only 2-D parameters and iterates in bfloat16, which most CPUs emulate.
"""

from collections.abc import Iterable

import torch
from torch import Tensor

NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 5
ADAMW_UPDATE_RMS = 0.2
MOMENTUM = 0.95


def is_pointwise_kernel(parameter: Tensor) -> bool:
    return parameter.shape[2:] == (1, 1)


def orthogonalise(matrix: Tensor) -> Tensor:
    """Return `matrix` with its singular values moved close to 1."""
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalise(matrix.T).T
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-12)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        polynomial = torch.addmm(gram, gram, gram, beta=cubic, alpha=quintic)
        matrix = torch.addmm(matrix, polynomial, matrix, beta=linear)
    return matrix


class Muon:
    """Orthogonalised Nesterov momentum with decoupled weight decay, for convolution kernels.

    The velocities are in shared memory, so forked workers accumulate one momentum.
    """

    def __init__(self, kernels: Iterable[Tensor], weight_decay: float) -> None:
        self.velocities = [(kernel, torch.zeros_like(kernel)) for kernel in kernels]
        for _, velocity in self.velocities:
            velocity.share_memory_()  # type: ignore[no-untyped-call]
        self.weight_decay = weight_decay

    @torch.no_grad()
    def step(self, learning_rate: float) -> None:
        for kernel, velocity in self.velocities:
            assert kernel.grad is not None
            velocity.mul_(MOMENTUM).add_(kernel.grad)
            update = orthogonalise(kernel.grad.add(velocity, alpha=MOMENTUM).flatten(1))
            step_size = learning_rate * ADAMW_UPDATE_RMS * max(update.shape) ** 0.5
            kernel.mul_(1 - learning_rate * self.weight_decay)
            kernel.sub_(update.reshape(kernel.shape), alpha=step_size)
