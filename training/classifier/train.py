"""Train one branch for a fixed wall-clock duration.

Single-threaded workers update shared parameters without locks (Hogwild), which keeps its
throughput on a busy machine where OpenMP barriers do not. The parent process averages the weights
and writes `<run>/<branch>.pt`.
"""

import argparse
import time
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, multiprocessing
from torch.nn.functional import binary_cross_entropy_with_logits
from torch.optim import Adam
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn, update_bn

from classifier.batches import BATCH_SIZE, generate_batches
from classifier.cache import SampleCache
from classifier.mobilenet import freeze_wide_statistics
from classifier.model import BRANCH_TYPES, Branch
from classifier.muon import Muon, is_pointwise_kernel
from classifier.pretrained import load_pretrained

WARMUP_STEP_COUNT = 20
CONSTANT_RATE_FRACTION = 0.3
LABEL_SMOOTHING = 0.04
WEIGHT_DECAY = 0.05
AUXILIARY_LOSS_WEIGHTS = {"content": 0.6, "tiles": 0.5}
FROZEN_BLOCK_COUNTS = {"content": 4, "tiles": 0}
STATISTICS_BATCH_COUNT = 12
LOG_INTERVAL_STEPS = 50
AVERAGING_INTERVAL_SECONDS = 10
AVERAGING_DURATION_FRACTION = 0.04


@dataclass(frozen=True)
class Schedule:
    start_time: float
    duration_seconds: float
    peak_learning_rate: float

    def get_progress(self) -> float:
        return (time.time() - self.start_time) / self.duration_seconds


def compute_rate_factor(step_index: int, progress: float) -> float:
    """Warm up by steps, hold, then decay linearly to 0 at `progress` 1."""
    warmup = min(1, (step_index + 1) / WARMUP_STEP_COUNT)
    return warmup * min(1, max(0, 1 - progress) / (1 - CONSTANT_RATE_FRACTION))


def compute_loss(outputs: tuple[Tensor, Tensor], labels: Tensor, auxiliary_weight: float) -> Tensor:
    """`labels` has the shape of the auxiliary logits: one per cell or tile."""
    logits, auxiliary_logits = outputs
    targets = labels * (1 - LABEL_SMOOTHING) + LABEL_SMOOTHING / 2
    auxiliary_loss = binary_cross_entropy_with_logits(auxiliary_logits, targets)
    loss = binary_cross_entropy_with_logits(logits, targets.mean(dim=1))
    return loss.lerp(auxiliary_loss, auxiliary_weight)


def build_optimisers(branch: Branch, worker_count: int) -> tuple[Muon, Adam]:
    """Return Muon for the pointwise kernels and Adam for the other trainable parameters."""
    parameters = [parameter for parameter in branch.parameters() if parameter.requires_grad]
    kernels = [parameter for parameter in parameters if is_pointwise_kernel(parameter)]
    others = [parameter for parameter in parameters if not is_pointwise_kernel(parameter)]
    # Adam's state is per worker, and each worker takes one step in `worker_count`.
    betas = (0.9**worker_count, 0.99)
    return Muon(kernels, WEIGHT_DECAY), Adam(others, betas=betas, fused=True)


def run_worker(
    branch: Branch,
    branch_name: str,
    optimisers: tuple[Muon, Adam],
    cache_directory: Path,
    schedule: Schedule,
) -> None:
    torch.set_flush_denormal(True)
    muon, adam = optimisers
    batches = generate_batches(SampleCache(cache_directory), branch_name, np.random.default_rng())
    losses = []
    for step_index, (inputs, labels) in enumerate(batches):
        progress = schedule.get_progress()
        if progress >= 1:
            break
        loss = compute_loss(branch(inputs), labels, AUXILIARY_LOSS_WEIGHTS[branch_name])
        branch.zero_grad()
        torch.autograd.backward(loss)
        learning_rate = schedule.peak_learning_rate * compute_rate_factor(step_index, progress)
        adam.param_groups[0]["lr"] = learning_rate
        adam.step()
        muon.step(learning_rate)
        losses.append(loss.item())
        if len(losses) % LOG_INTERVAL_STEPS == 0:
            print(
                f"progress={progress:.3f} samples={len(losses) * BATCH_SIZE} "
                f"loss={np.mean(losses[-LOG_INTERVAL_STEPS:]):.4f} "
                f"cpu_seconds={time.process_time():.0f}",
                flush=True,
            )


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("run_directory", type=Path)
    parser.add_argument("branch", choices=list(BRANCH_TYPES))
    initial_weights = parser.add_mutually_exclusive_group(required=True)
    initial_weights.add_argument("--pretrained", type=Path, help="unpacked nsfwjs package")
    initial_weights.add_argument("--resume", type=Path, help="directory that holds <branch>.pt")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--learning-rate", type=float, default=1e-3)
    parser.add_argument("--worker-count", type=int, default=1)
    return parser.parse_args()


def prepare_branch(arguments: argparse.Namespace, cache_directory: Path) -> Branch:
    """Return the branch with its initial weights, in shared memory and ready to train."""
    branch = BRANCH_TYPES[arguments.branch]()
    branch.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    if arguments.resume:
        branch.load_state_dict(torch.load(arguments.resume / f"{arguments.branch}.pt"))
    else:
        load_pretrained(branch.backbone, arguments.pretrained)
        # The published statistics are quantised to 8 bits and describe other inputs.
        cache = SampleCache(cache_directory)
        batches = generate_batches(cache, arguments.branch, np.random.default_rng())
        update_bn(islice(batches, STATISTICS_BATCH_COUNT), branch)
    freeze_wide_statistics(branch.backbone)
    for block in islice(branch.backbone, FROZEN_BLOCK_COUNTS[arguments.branch]):
        block.eval().requires_grad_(False)
    return branch.share_memory()


def main() -> None:
    arguments = parse_arguments()
    torch.set_num_threads(1)
    cache_directory = arguments.data_directory / "cache/train"
    branch = prepare_branch(arguments, cache_directory)
    file_name = f"{arguments.branch}.pt"
    schedule = Schedule(time.time(), arguments.minutes * 60, arguments.learning_rate)
    optimisers = build_optimisers(branch, arguments.worker_count)
    worker_arguments = (branch, arguments.branch, optimisers, cache_directory, schedule)
    workers = [
        multiprocessing.get_context("fork").Process(target=run_worker, args=worker_arguments)
        for _ in range(arguments.worker_count)
    ]
    for worker in workers:
        worker.start()

    averaging_seconds = AVERAGING_DURATION_FRACTION * schedule.duration_seconds
    decay = float(np.exp(-AVERAGING_INTERVAL_SECONDS / averaging_seconds))
    update_average = get_ema_multi_avg_fn(decay)  # type: ignore[no-untyped-call]
    average = AveragedModel(branch, multi_avg_fn=update_average, use_buffers=True)
    arguments.run_directory.mkdir(parents=True, exist_ok=True)
    partial_path = arguments.run_directory / f"{file_name}.partial"
    while any(worker.is_alive() for worker in workers):
        time.sleep(AVERAGING_INTERVAL_SECONDS)
        average.update_parameters(branch)
        torch.save(average.module.state_dict(), partial_path)
        partial_path.rename(arguments.run_directory / file_name)
    if any(worker.exitcode for worker in workers):
        raise SystemExit(f"worker exit codes: {[worker.exitcode for worker in workers]}")


if __name__ == "__main__":
    main()
