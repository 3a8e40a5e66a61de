"""Train a network for a fixed wall-clock duration.

Single-threaded workers update shared parameters without locks (Hogwild), which keeps its
throughput on a busy machine where OpenMP barriers do not. The parent process averages the weights
and writes the checkpoint.
"""

import time
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, multiprocessing, nn
from torch.optim import Adam
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from classifier.checkpoint import save_checkpoint
from classifier.muon import Muon, is_pointwise_kernel

WARMUP_STEP_COUNT = 20
CONSTANT_RATE_FRACTION = 0.3
WEIGHT_DECAY = 0.05
LOG_INTERVAL_STEPS = 100
AVERAGING_INTERVAL_SECONDS = 10
AVERAGING_DURATION_FRACTION = 0.04


@dataclass(frozen=True)
class Schedule:
    duration_seconds: float
    peak_learning_rate: float
    start_time: float = field(default_factory=time.time)

    def get_progress(self) -> float:
        return (time.time() - self.start_time) / self.duration_seconds


# Called once in each worker. It yields the loss of one batch after another.
type LossGenerator = Callable[[], Iterator[Tensor]]


def compute_rate_factor(step_index: int, progress: float) -> float:
    """Warm up by steps, hold, then decay linearly to 0 at `progress` 1."""
    warmup = min(1, (step_index + 1) / WARMUP_STEP_COUNT)
    return warmup * min(1, max(0, 1 - progress) / (1 - CONSTANT_RATE_FRACTION))


def build_optimisers(network: nn.Module, worker_count: int) -> tuple[Muon, Adam]:
    """Return Muon for the pointwise kernels and Adam for the other trainable parameters."""
    parameters = [parameter for parameter in network.parameters() if parameter.requires_grad]
    kernels = [parameter for parameter in parameters if is_pointwise_kernel(parameter)]
    others = [parameter for parameter in parameters if not is_pointwise_kernel(parameter)]
    # Adam's state is per worker, and each worker takes one step in `worker_count`.
    betas = (0.9**worker_count, 0.99)
    return Muon(kernels, WEIGHT_DECAY), Adam(others, betas=betas, fused=True)


def run_worker(
    network: nn.Module,
    generate_losses: LossGenerator,
    optimisers: tuple[Muon, Adam],
    schedule: Schedule,
) -> None:
    torch.set_flush_denormal(True)
    muon, adam = optimisers
    losses = []
    for step_index, loss in enumerate(generate_losses()):
        progress = schedule.get_progress()
        if progress >= 1:
            break
        network.zero_grad()
        torch.autograd.backward(loss)
        learning_rate = schedule.peak_learning_rate * compute_rate_factor(step_index, progress)
        adam.param_groups[0]["lr"] = learning_rate
        adam.step()
        muon.step(learning_rate)
        losses.append(loss.item())
        if len(losses) % LOG_INTERVAL_STEPS == 0:
            print(
                f"progress={progress:.3f} steps={len(losses)} "
                f"loss={np.mean(losses[-LOG_INTERVAL_STEPS:]):.4f} "
                f"cpu_seconds={time.process_time():.0f}",
                flush=True,
            )


def train_network(
    network: nn.Module,
    generate_losses: LossGenerator,
    schedule: Schedule,
    worker_count: int,
    checkpoint_path: Path,
) -> None:
    """Minimise the losses of `network`, and keep its averaged weights in `checkpoint_path`."""
    network.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    network.share_memory()
    arguments = (network, generate_losses, build_optimisers(network, worker_count), schedule)
    workers = [
        multiprocessing.get_context("fork").Process(target=run_worker, args=arguments)
        for _ in range(worker_count)
    ]
    for worker in workers:
        worker.start()

    averaging_seconds = AVERAGING_DURATION_FRACTION * schedule.duration_seconds
    decay = float(np.exp(-AVERAGING_INTERVAL_SECONDS / averaging_seconds))
    update_average = get_ema_multi_avg_fn(decay)  # type: ignore[no-untyped-call]
    average = AveragedModel(network, multi_avg_fn=update_average, use_buffers=True)
    while any(worker.is_alive() for worker in workers):
        time.sleep(AVERAGING_INTERVAL_SECONDS)
        average.update_parameters(network)
        save_checkpoint(average.module, checkpoint_path)
    if any(worker.exitcode for worker in workers):
        raise SystemExit(f"worker exit codes: {[worker.exitcode for worker in workers]}")
