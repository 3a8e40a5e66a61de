"""Initialise a backbone from the MobileNetV2 in Infinite Red's `nsfwjs` 4.4.0 package (MIT)."""

import base64
import math
import re
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

MODEL_DIRECTORY = "dist/models/mobilenet_v2"
WEIGHT_ENTRY = re.compile(
    r'\{name:"([^"]+)",shape:\[([\d,]+)\],dtype:"float32",quantization:\{min:([^,]+),scale:([^,]+),'
)
EXTRA_CHANNEL_SCALE = 0.1


def read_keras_weights(package_directory: Path) -> dict[str, Tensor]:
    """Return the dequantised tensors of the TF.js manifest, by Keras name."""
    directory = package_directory / MODEL_DIRECTORY
    shard_literals = (directory / "group1-shard1of1.min.js").read_text().split('"')
    shard = np.frombuffer(base64.b64decode(max(shard_literals, key=len)), np.uint8)
    entries = WEIGHT_ENTRY.findall((directory / "model.min.js").read_text())
    weights, offset = {}, 0
    for name, shape_text, minimum, scale in entries:
        shape = [int(side) for side in shape_text.split(",")]
        values = shard[offset : offset + math.prod(shape)].reshape(shape)
        weights[name] = torch.tensor(values * float(scale) + float(minimum), dtype=torch.float32)
        offset += values.size
    if offset != shard.size:
        raise ValueError(f"manifest describes {offset} bytes, but the shard has {shard.size}")
    return weights


def list_layer_names() -> list[tuple[str, str]]:
    """Return the Keras (convolution, batch normalisation) names in forward order."""
    names = ["expanded_conv_depthwise", "expanded_conv_project"]
    for block_index in range(1, 17):
        names += [f"block_{block_index}_{layer}" for layer in ("expand", "depthwise", "project")]
    return [("Conv1", "bn_Conv1"), *((name, f"{name}_BN") for name in names)]


@torch.no_grad()
def load_pretrained(backbone: nn.Module, package_directory: Path) -> None:
    """Copy the weights in place. Input channels beyond RGB get small random weights."""
    weights = read_keras_weights(package_directory)
    convolutions = [module for module in backbone.modules() if isinstance(module, nn.Conv2d)]
    norms = [module for module in backbone.modules() if isinstance(module, nn.BatchNorm2d)]
    layers = zip(convolutions, norms, list_layer_names(), strict=False)
    for convolution, norm, (convolution_name, norm_name) in layers:
        if convolution.groups > 1:
            kernel = weights[f"{convolution_name}/depthwise_kernel"].permute(2, 3, 0, 1)
        else:
            kernel = weights[f"{convolution_name}/kernel"].permute(3, 2, 0, 1)
        convolution.weight.normal_(std=EXTRA_CHANNEL_SCALE * float(kernel.std()))
        convolution.weight[:, : kernel.shape[1]] = kernel
        state = {
            "weight": weights[f"{norm_name}/gamma"],
            "bias": weights[f"{norm_name}/beta"],
            "running_mean": weights[f"{norm_name}/moving_mean"],
            "running_var": weights[f"{norm_name}/moving_variance"],
        }
        norm.load_state_dict(state, strict=False)
